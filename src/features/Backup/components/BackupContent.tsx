import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { StatusCard } from "@/common/components/StatusCard";

import type { BackupSummary } from "../domain/storedBackup";
import { useBackupActions } from "../services/useBackupActions";
import { useBackupList } from "../services/useBackupList";
import { usePrompt } from "../services/usePrompt";
import { BackupList } from "./BackupList";
import { BackUpSection } from "./BackUpSection";
import { ProgressDialog } from "./ProgressDialog";
import { RestoreDialog } from "./RestoreDialog";
import { RestoreSection } from "./RestoreSection";
import { SaveCodeDialog } from "./SaveCodeDialog";

interface BackupContentProps {
  isRestoreOnly: boolean;
  onRestored: () => void;
}

/** The Backup screen of a premium user. */
export function BackupContent({
  isRestoreOnly,
  onRestored,
}: BackupContentProps): ReactNode {
  const { t } = useTranslation("backup");
  const list = useBackupList();
  const [codePrompt, confirmCodeSaved] = usePrompt<string>();
  const [restorePrompt, confirmRestore] = usePrompt<BackupSummary>();
  const actions = useBackupActions({
    confirmCodeSaved,
    confirmRestore,
    onRestored,
    onSettled: list.reloadList,
  });

  return (
    <>
      {isRestoreOnly ? (
        <StatusCard
          icon="backup-restore"
          title={t("status.welcome")}
          description={t("status.welcomeDescription")}
        />
      ) : (
        <BackUpSection onBackUp={actions.startBackup} />
      )}
      <RestoreSection
        onCodeAccepted={list.reloadList}
        onRestoreFile={actions.startFileRestore}
      />
      <BackupList
        list={list}
        emptyMessage={t(
          isRestoreOnly ? "list.emptyRestoreMessage" : "list.emptyMessage",
        )}
        onRestore={actions.startRestore}
        onDelete={actions.startDeletion}
      />

      <ProgressDialog />
      {codePrompt && (
        <SaveCodeDialog
          title={t("code.firstTitle")}
          message={t("code.firstMessage")}
          code={codePrompt.details}
          confirmLabel={t("code.firstConfirm")}
          onAnswer={codePrompt.resolve}
        />
      )}
      {restorePrompt && (
        <RestoreDialog
          summary={restorePrompt.details}
          onAnswer={restorePrompt.resolve}
        />
      )}
      {actions.alert && (
        <Dialog
          title={actions.alert.title}
          onDismiss={actions.closeAlert}
          actions={<Button label={t("gotIt")} onPress={actions.closeAlert} />}
        >
          <AppText color="secondaryText">{actions.alert.message}</AppText>
        </Dialog>
      )}
    </>
  );
}
