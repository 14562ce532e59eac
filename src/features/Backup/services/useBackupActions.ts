import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import { BackupError, hasFailure } from "../domain/backupError";
import type { StoredBackup } from "../domain/storedBackup";
import { classifyFailure } from "./classifyFailure";
import type { BackupDestination } from "./createBackup";
import type { ConfirmRestore, RestoreSource } from "./restoreBackup";
import { useFormatDateTime } from "./useFormatDateTime";

// Providers disagree on a zip's type.
const ZIP_MIME_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "application/octet-stream",
];

interface BackupActionOptions {
  confirmCodeSaved: (code: string) => Promise<boolean>;
  confirmRestore: ConfirmRestore;
  onRestored: () => void;
  /** Also after a failure: an upload can be stored although its response is lost. */
  onSettled: () => void;
}

interface BackupActions {
  /** An outcome that the user has to acknowledge. */
  alert: { title: string; message: string } | null;
  closeAlert: () => void;
  startBackup: (destination: BackupDestination) => void;
  startRestore: (backup: StoredBackup) => void;
  startFileRestore: () => void;
  startDeletion: (backup: StoredBackup) => void;
}

/** The Backup screen's event handlers, with their questions and messages. */
export function useBackupActions(options: BackupActionOptions): BackupActions {
  const { t, i18n } = useTranslation(["backup", "common"]);
  const { backup, feedback, platform } = useServices();
  const formatDateTime = useFormatDateTime();
  const [alert, setAlert] = useState<BackupActions["alert"]>(null);

  const runAction = (action: () => Promise<void>): void => {
    action()
      .catch((error: unknown) => {
        const failure = classifyFailure(error, platform.crashReporter);
        if (failure)
          setAlert(t(`failures.${failure}`, { returnObjects: true }));
      })
      .finally(options.onSettled);
  };

  const createBackup = async (
    destination: BackupDestination,
  ): Promise<void> => {
    const { missingFileCount } = await backup.createBackup(destination);
    if (missingFileCount === 0)
      return feedback.showMessage(t(`backUp.done.${destination}`));
    setAlert({
      title: t("backUp.missingTitle", { count: missingFileCount }),
      message: t("backUp.missingMessage"),
    });
  };

  const createCloudBackup = async (): Promise<void> => {
    try {
      await createBackup("cloud");
    } catch (error) {
      if (!hasFailure(error, "quotaExceeded")) throw error;
      const oldestBackup = (await backup.account.listBackups()).at(-1);
      if (!oldestBackup) throw error;
      const isConfirmed = await feedback.requestConfirmation({
        title: t("failures.quotaExceeded.title"),
        message: t("quota.message", {
          date: formatDateTime(oldestBackup.createdAt),
        }),
        confirmLabel: t("quota.confirm"),
        destructive: true,
      });
      if (!isConfirmed) return;
      await backup.deleteBackup(oldestBackup);
      await createCloudBackup();
    }
  };

  const requireSavedCode = async (): Promise<void> => {
    const { account } = backup;
    if (account.store.getState().isCodeSaved) return;
    if (!(await options.confirmCodeSaved(await account.getOrCreateCode())))
      throw new BackupError("canceled", "the recovery code was not saved");
    await account.markCodeSaved();
  };

  const restoreBackup = async (source: RestoreSource): Promise<void> => {
    const result = await backup.restoreBackup(source, options.confirmRestore);
    // `t` is bound to the language from before the restore.
    feedback.showMessage(
      i18n.t(
        result.isFullyApplied
          ? "backup:restore.done"
          : "backup:restore.partial",
      ),
    );
    options.onRestored();
  };

  return {
    alert,
    closeAlert: () => setAlert(null),
    startBackup: (destination) =>
      runAction(async () => {
        if (destination !== "cloud") return createBackup(destination);
        await requireSavedCode();
        await createCloudBackup();
      }),
    startRestore: (storedBackup) =>
      runAction(() => restoreBackup(storedBackup)),
    startFileRestore: () =>
      runAction(async () => {
        const file = await platform.filePicker.pickFile(ZIP_MIME_TYPES);
        if (file) await restoreBackup({ location: "file", uri: file.uri });
      }),
    startDeletion: (storedBackup) =>
      runAction(async () => {
        const isConfirmed = await feedback.requestConfirmation({
          title: t("list.deleteTitle"),
          message: t("list.deleteMessage", {
            date: formatDateTime(storedBackup.createdAt),
          }),
          confirmLabel: t("common:delete"),
          destructive: true,
        });
        if (!isConfirmed) return;
        await backup.deleteBackup(storedBackup);
        platform.haptics.playEffect("delete");
        feedback.showMessage(t("list.deleted"));
      }),
  };
}
