import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { ConfirmDialog } from "@/common/components/ConfirmDialog";
import { Notice } from "@/common/components/Notice";
import { SPACING } from "@/common/theme/metrics";

import type { BackupSummary } from "../domain/storedBackup";
import { SNAPSHOT_RETENTION_DAYS } from "../services/snapshots";
import { useFormatDateTime } from "../services/useFormatDateTime";

interface RestoreDialogProps {
  summary: BackupSummary;
  onAnswer: (confirmed: boolean) => void;
}

export function RestoreDialog({
  summary,
  onAnswer,
}: RestoreDialogProps): ReactNode {
  const { t, i18n } = useTranslation("backup");
  const formatDateTime = useFormatDateTime();
  const counts = [
    ["triggers", summary.triggerCount],
    ["files", summary.fileCount],
    ["variables", summary.variableCount],
    ["notes", summary.noteCount],
  ] as const;

  return (
    <ConfirmDialog
      title={t("restore.confirmTitle")}
      confirmLabel={t("restore.action")}
      onAnswer={onAnswer}
    >
      <AppText variant="strong">{formatDateTime(summary.createdAt)}</AppText>
      <View style={styles.tiles}>
        {counts.map(([name, count]) => (
          <Card key={name} accessible style={styles.tile}>
            <AppText variant="title" color="primary">
              {count.toLocaleString(i18n.language)}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(`restore.${name}`, { count })}
            </AppText>
          </Card>
        ))}
      </View>
      {summary.missingFileCount > 0 && (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          text={t("restore.missingFiles", { count: summary.missingFileCount })}
        />
      )}
      <AppText color="secondaryText">
        {t("restore.confirmMessage", { days: SNAPSHOT_RETENTION_DAYS })}
      </AppText>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    alignItems: "center",
    padding: SPACING.sm,
  },
});
