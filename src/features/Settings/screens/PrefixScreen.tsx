import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { ProgressBar } from "@/common/components/ProgressBar";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { useDiscardGuard } from "@/common/navigation/useDiscardGuard";
import { useServices } from "@/common/services/useServices";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import { PrefixConflicts } from "../components/PrefixConflicts";
import { PrefixField } from "../components/PrefixField";
import { PrefixPreview } from "../components/PrefixPreview";
import { planPrefixChange } from "../domain/planPrefixChange";
import { validatePrefix } from "../domain/prefix";
import { changePrefix } from "../services/changePrefix";

export function PrefixScreen(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const services = useServices();
  const library = useLibrary((state) => state);
  const [prefix, setPrefix] = useState(library.prefix);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const isEdited = prefix !== library.prefix;
  const leaveScreen = useDiscardGuard(isEdited);

  // Planning visits every trigger, so the field renders first.
  const previewPrefix = useDeferredValue(
    validatePrefix(prefix) ? library.prefix : prefix,
  );
  const plan = useMemo(
    () =>
      previewPrefix === library.prefix
        ? null
        : planPrefixChange(library, previewPrefix),
    [library, previewPrefix],
  );
  const canSave = previewPrefix === prefix && plan?.status === "ready";

  const savePrefix = async (): Promise<void> => {
    setSavedFraction(0);
    const isChanged = await changePrefix(
      services,
      prefix,
      setSavedFraction,
    ).finally(() => setSavedFraction(null));
    if (!isChanged) return;
    services.feedback.showMessage(t("prefix.saved", { prefix }));
    leaveScreen();
  };

  return (
    <StackScreen
      title={t("prefix.title")}
      actions={
        <Button
          label={t("common:save")}
          disabled={!canSave}
          onPress={() => services.feedback.runAction(savePrefix)}
        />
      }
    >
      <ScrollContent>
        <PrefixField prefix={prefix} onChange={setPrefix} />
        {plan?.status === "blocked" ? (
          <PrefixConflicts conflicts={plan.conflicts} />
        ) : (
          <PrefixPreview library={library} prefix={previewPrefix} />
        )}
      </ScrollContent>
      {savedFraction !== null && (
        <Dialog
          title={t("prefix.saving")}
          // The screen must stay open until the transaction ends.
          onDismiss={() => undefined}
          actions={null}
        >
          <ProgressBar label={t("prefix.saving")} fraction={savedFraction} />
        </Dialog>
      )}
    </StackScreen>
  );
}
