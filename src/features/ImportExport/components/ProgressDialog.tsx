import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StoreApi, useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { ProgressBar } from "@/common/components/ProgressBar";

export interface ImportJob {
  controller: AbortController;
  /** From 0 to 1. A store, so that progress does not render the list again. */
  progress: StoreApi<number>;
}

export function ProgressDialog({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation(["importExport", "common"]);
  const fraction = useStore(job.progress);
  return (
    <Dialog
      title={t("preview.progress")}
      // A stray tap outside the dialog must not cancel a long import.
      onDismiss={() => undefined}
      actions={
        <Button
          variant="text"
          label={t("common:cancel")}
          onPress={() => job.controller.abort()}
        />
      }
    >
      <AppText color="secondaryText">{t("preview.progressMessage")}</AppText>
      <ProgressBar label={t("preview.progress")} fraction={fraction} />
    </Dialog>
  );
}
