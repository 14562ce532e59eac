import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { FeatureItem } from "@/common/components/FeatureItem";
import { Icon } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { Sheet } from "@/common/components/Sheet";
import { Skeleton } from "@/common/components/Skeleton";
import { formatFileSize } from "@/common/utils/formatFileSize";

import type { StoredBackup } from "../domain/storedBackup";
import type { BackupListState } from "../services/useBackupList";
import { useFormatDateTime } from "../services/useFormatDateTime";

const LOCATION_ICONS = {
  cloud: "cloud-lock-outline",
  snapshot: "history",
} as const;

interface BackupListProps {
  list: BackupListState;
  emptyMessage: string;
  onRestore: (backup: StoredBackup) => void;
  onDelete: (backup: StoredBackup) => void;
}

export function BackupList({
  list: { backups, isLoading, failure, reloadList },
  emptyMessage,
  onRestore,
  onDelete,
}: BackupListProps): ReactNode {
  const { t, i18n } = useTranslation(["backup", "common"]);
  const formatDateTime = useFormatDateTime();
  const [selectedBackup, setSelectedBackup] = useState<StoredBackup | null>(
    null,
  );
  const closeSheet = (): void => setSelectedBackup(null);
  const hasCloudBackups = backups.some(({ location }) => location === "cloud");

  return (
    <Section title={t("list.section")}>
      {isLoading && !hasCloudBackups && <Skeleton rowCount={1} />}
      {failure && (
        <Card padded aria-live="polite">
          <FeatureItem
            icon="cloud-off-outline"
            title={t(`failures.${failure}.title`)}
            description={t("list.failureMessage")}
          />
          <Button
            variant="text"
            icon="refresh"
            label={t("common:retry")}
            onPress={reloadList}
          />
        </Card>
      )}
      {!isLoading && !failure && backups.length === 0 && (
        <Card padded>
          <FeatureItem
            icon="cloud-outline"
            title={t("list.emptyTitle")}
            description={emptyMessage}
          />
        </Card>
      )}
      {backups.length > 0 && (
        <Card>
          {backups.map((backup) => (
            <Row
              key={backup.id}
              leading={<IconTile name={LOCATION_ICONS[backup.location]} />}
              title={formatDateTime(backup.createdAt)}
              description={t(`list.${backup.location}`, {
                size: formatFileSize(backup.sizeBytes, i18n.language),
              })}
              trailing={<Icon name="dots-vertical" size={22} />}
              onPress={() => setSelectedBackup(backup)}
            />
          ))}
        </Card>
      )}
      {selectedBackup && (
        <Sheet
          title={formatDateTime(selectedBackup.createdAt)}
          onClose={closeSheet}
        >
          <Row
            icon="backup-restore"
            title={t("restore.action")}
            trailing={null}
            onPress={() => {
              closeSheet();
              onRestore(selectedBackup);
            }}
          />
          <Row
            destructive
            icon="trash-can-outline"
            title={t("common:delete")}
            trailing={null}
            onPress={() => {
              closeSheet();
              onDelete(selectedBackup);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
