import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/common/components/AppText";
import { FormDialog } from "@/common/components/FormDialog";
import { TextField } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";

import {
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from "../domain/recoveryCode";
import { classifyFailure } from "../services/classifyFailure";
import type { CurrentCode } from "../services/cloudAccount";
import { usePrompt } from "../services/usePrompt";
import { SaveCodeDialog } from "./SaveCodeDialog";

interface EnterCodeDialogProps {
  onAccepted: () => void;
  onClose: () => void;
}

export function EnterCodeDialog({
  onAccepted,
  onClose,
}: EnterCodeDialogProps): ReactNode {
  const { t } = useTranslation("backup");
  const { backup, feedback, platform } = useServices();
  const [input, setInput] = useState("");
  const [error, setError] = useState<string>();
  const [search, setSearch] = useState<AbortController | null>(null);
  const [switchPrompt, confirmSwitch] = usePrompt<CurrentCode>();
  const code = normalizeRecoveryCode(input);

  const submitCode = async (): Promise<void> => {
    if (search) return;
    if (code.length !== RECOVERY_CODE_LENGTH)
      return setError(t("code.invalid"));
    const controller = new AbortController();
    setSearch(controller);
    setError(undefined);
    try {
      const isAccepted = await backup.account.enterCode(
        code,
        confirmSwitch,
        controller.signal,
      );
      if (!isAccepted) return;
      feedback.showMessage(t("code.accepted"));
      onAccepted();
      onClose();
    } catch (caughtError) {
      const failure = classifyFailure(caughtError, platform.crashReporter);
      if (failure === "wrongCode") setError(t("code.noBackups"));
      else if (failure) setError(t(`failures.${failure}.title`));
    } finally {
      setSearch(null);
    }
  };

  const closeDialog = (): void => {
    search?.abort();
    onClose();
  };

  if (switchPrompt) {
    const { code: currentCode, backupCount } = switchPrompt.details;
    return (
      <SaveCodeDialog
        title={t("code.switchTitle")}
        message={t("code.switchMessage", { count: backupCount })}
        code={currentCode}
        confirmLabel={t("code.switchConfirm")}
        onAnswer={switchPrompt.resolve}
      />
    );
  }
  return (
    <FormDialog
      title={t("restore.code")}
      submitLabel={t("code.find")}
      hasUnsavedChanges={code !== ""}
      onSubmit={() => feedback.runAction(submitCode)}
      onClose={closeDialog}
    >
      <AppText color="secondaryText">{t("code.enterMessage")}</AppText>
      <TextField
        autoFocus
        multiline
        variant="keyword"
        label={t("code.title")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="search"
        defaultValue={input}
        hint={search ? t("code.searching") : undefined}
        error={error}
        counter={`${code.length}/${RECOVERY_CODE_LENGTH}`}
        onChangeText={(text) => {
          setInput(text);
          setError(undefined);
        }}
        onSubmitEditing={() => feedback.runAction(submitCode)}
        style={styles.input}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 80 } });
