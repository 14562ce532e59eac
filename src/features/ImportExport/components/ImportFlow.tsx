import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { ProgressBar } from "@/common/components/ProgressBar";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";
import { FreeLimitError } from "@/features/Premium/domain/freeLimits";

import type { ColumnMapping } from "../domain/sourceFile";
import type { FilePreview } from "../hooks/useFilePreview";
import { useImportChoices } from "../hooks/useImportChoices";
import type { CompletedImport } from "../services/importService";
import { ActionBar } from "./ActionBar";
import { ImportResult } from "./ImportResult";
import { PreviewList } from "./PreviewList";

interface ImportFlowProps {
  preview: FilePreview;
  onChangeColumns: (columns: ColumnMapping) => void;
}

/** Takes a readable file from its preview, through the write, to the result. */
export function ImportFlow({
  preview,
  onChangeColumns,
}: ImportFlowProps): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const { feedback, importer } = useServices();
  const choices = useImportChoices(preview);
  const [controller, setController] = useState<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);
  const [completed, setCompleted] = useState<CompletedImport | null>(null);

  const startImport = (): void =>
    feedback.runAction(async () => {
      const nextController = new AbortController();
      setController(nextController);
      setFraction(0);
      try {
        const result = await importer.importSelection(
          choices.buildSelection(),
          { signal: nextController.signal, onProgress: setFraction },
        );
        setCompleted(result);
        if (!result) feedback.showMessage(t("preview.canceled"));
      } catch (error) {
        if (!(error instanceof FreeLimitError)) throw error;
        choices.openPaywall();
      } finally {
        setController(null);
      }
    });

  const getSubmitLabel = (): string => {
    if (choices.triggerCount > 0)
      return t("preview.submit", { count: choices.triggerCount });
    return preview.variables.length > 0
      ? t("preview.submitVariables")
      : t("preview.nothingToImport");
  };

  if (completed) {
    const totalCount = preview.added.length + preview.conflicts.length;
    return (
      <ImportResult
        completed={completed}
        unselectedCount={totalCount - completed.triggerCount}
        skipped={preview.skipped}
        onUndone={() => setCompleted(null)}
      />
    );
  }

  return (
    <StackScreen title={t("preview.title")}>
      <PreviewList
        preview={preview}
        choices={choices}
        onChangeColumns={onChangeColumns}
      />
      <ActionBar>
        <Button
          label={getSubmitLabel()}
          disabled={choices.triggerCount + preview.variables.length === 0}
          loading={controller !== null}
          onPress={startImport}
        />
      </ActionBar>
      {controller && (
        <Dialog
          title={t("preview.progress")}
          // A stray tap outside the dialog must not cancel a long import.
          onDismiss={() => undefined}
          actions={
            <Button
              variant="text"
              label={t("common:cancel")}
              onPress={() => controller.abort()}
            />
          }
        >
          <AppText color="secondaryText">
            {t("preview.progressMessage")}
          </AppText>
          <ProgressBar label={t("preview.progress")} fraction={fraction} />
        </Dialog>
      )}
    </StackScreen>
  );
}
