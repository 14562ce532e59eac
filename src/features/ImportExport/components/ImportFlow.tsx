import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore } from "zustand/vanilla";

import { Button } from "@/common/components/Button";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";
import { FreeLimitError } from "@/features/Premium/domain/freeLimits";

import { listOmittedSnippets } from "../domain/buildSelection";
import type { ColumnMapping } from "../domain/sourceFile";
import type { FilePreview } from "../services/previewFile";
import { useImportChoices } from "../services/useImportChoices";
import { ActionBar } from "./ActionBar";
import { type ImportOutcome, ImportResult } from "./ImportResult";
import { PreviewList } from "./PreviewList";
import { type ImportJob, ProgressDialog } from "./ProgressDialog";

interface ImportFlowProps {
  preview: FilePreview;
  onChangeColumns: (columns: ColumnMapping) => void;
}

/** Takes a readable file from its preview, through the write, to the result. */
export function ImportFlow({
  preview,
  onChangeColumns,
}: ImportFlowProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { feedback, importer } = useServices();
  const choices = useImportChoices(preview);
  const [job, setJob] = useState<ImportJob | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const startImport = (): void =>
    feedback.runAction(async () => {
      const controller = new AbortController();
      const progress = createStore(() => 0);
      setJob({ controller, progress });
      try {
        const selection = choices.getSelection();
        const completed = await importer.importSelection(
          choices.getSelection(),
          {
            signal: controller.signal,
            onProgress: (fraction) => progress.setState(fraction),
          },
        );
        if (completed)
          setOutcome({
            ...completed,
            omitted: listOmittedSnippets(preview, selection),
          });
        else feedback.showMessage(t("preview.canceled"));
      } catch (error) {
        if (!(error instanceof FreeLimitError)) throw error;
        choices.openPaywall();
      } finally {
        setJob(null);
      }
    });

  const getSubmitLabel = (): string => {
    if (choices.triggerCount > 0)
      return t("preview.submit", { count: choices.triggerCount });
    return preview.variables.length > 0
      ? t("preview.submitVariables")
      : t("preview.nothingToImport");
  };

  if (outcome)
    return <ImportResult outcome={outcome} onUndone={() => setOutcome(null)} />;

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
          loading={job !== null}
          onPress={startImport}
        />
      </ActionBar>
      {job && <ProgressDialog job={job} />}
    </StackScreen>
  );
}
