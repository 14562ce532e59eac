import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/common/components/AppText";
import { TextField } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";

import {
  isValidRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from "../domain/recoveryCode";
import { classifyFailure } from "../services/classifyFailure";
import type { CurrentCode } from "../services/cloudAccount";
import { usePrompt } from "../services/usePrompt";
import { ConfirmDialog } from "./ConfirmDialog";
import { SaveCodeDialog } from "./SaveCodeDialog";

interface EnterCodeDialogProps {
  onAccepted: () => void;
  onClose: () => void;
}

export function EnterCodeDialog({
  onAccepted,
  onClose,
}: EnterCodeDialogProps): ReactNode {
  const { t } = useTranslation(["backup", "common"]);
  const { backup, feedback, platform } = useServices();
  const [input, setInput] = useState("");
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const [switchPrompt, confirmSwitch] = usePrompt<CurrentCode>();
  const code = normalizeRecoveryCode(input);

  const submitCode = async (): Promise<void> => {
    if (!isValidRecoveryCode(code)) return setError(t("code.invalid"));
    setIsChecking(true);
    try {
      if (!(await backup.account.enterCode(code, confirmSwitch))) return;
      feedback.showMessage(t("code.accepted"));
      onAccepted();
      onClose();
    } catch (caughtError) {
      const failure = classifyFailure(caughtError, platform.crashReporter);
      if (failure === "wrongCode") setError(t("code.noBackups"));
      else if (failure) setError(t(`failures.${failure}.title`));
    } finally {
      setIsChecking(false);
    }
  };

  const closeDialog = async (): Promise<void> => {
    const canClose =
      code === "" ||
      (await feedback.requestConfirmation({
        title: t("code.discardTitle"),
        message: t("code.discardMessage"),
        confirmLabel: t("common:discard.confirm"),
        cancelLabel: t("common:discard.cancel"),
        destructive: true,
      }));
    if (canClose) onClose();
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
    <ConfirmDialog
      title={t("restore.code")}
      confirmLabel={t("code.find")}
      isLoading={isChecking}
      onAnswer={(confirmed) =>
        feedback.runAction(confirmed ? submitCode : closeDialog)
      }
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
        value={input}
        error={error}
        counter={`${code.length}/${RECOVERY_CODE_LENGTH}`}
        onChangeText={(text) => {
          setInput(text);
          setError(undefined);
        }}
        onSubmitEditing={() => feedback.runAction(submitCode)}
        style={styles.input}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 80 } });
