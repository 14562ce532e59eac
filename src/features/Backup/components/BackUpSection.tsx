import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Row } from "@/common/components/Row";
import { Section } from "@/common/components/Section";
import { Sheet } from "@/common/components/Sheet";
import { StatusCard } from "@/common/components/StatusCard";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";
import { SPACING } from "@/common/theme/metrics";

import type { BackupDestination } from "../services/createBackup";
import { useFormatDateTime } from "../services/useFormatDateTime";

const FILE_DESTINATIONS = [
  { destination: "directory", icon: "folder-outline" },
  { destination: "shareSheet", icon: "share-variant-outline" },
] as const;

interface BackUpSectionProps {
  onBackUp: (destination: BackupDestination) => void;
}

/** The time of the last backup, and the ways to make another. */
export function BackUpSection({ onBackUp }: BackUpSectionProps): ReactNode {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const { backup, platform } = useServices();
  const formatDateTime = useFormatDateTime();
  const lastBackupAt = useSetting("lastBackupAt");
  const hasCode = useStore(
    backup.account.store,
    ({ recoveryCode }) => recoveryCode !== null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCloud = platform.apiUrl !== null;
  const startCloudBackup = (): void => onBackUp("cloud");
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  const status =
    lastBackupAt === null
      ? ({
          icon: "shield-alert-outline",
          title: t("status.never"),
          description: t("status.neverDescription"),
        } as const)
      : ({
          icon: "shield-check-outline",
          title: t("status.lastBackup"),
          description: formatDateTime(lastBackupAt),
        } as const);

  return (
    <>
      <StatusCard
        {...status}
        action={{
          label: t("status.backUpNow"),
          onPress: hasCloud ? startCloudBackup : openSheet,
        }}
      />
      <Section title={t("backUp.section")}>
        <Card>
          <Row
            icon="cloud-upload-outline"
            title={t("backUp.cloud")}
            description={t(
              hasCloud ? "backUp.cloudDescription" : "backUp.cloudUnavailable",
            )}
            disabled={!hasCloud}
            onPress={startCloudBackup}
          />
          <Row
            icon="folder-zip-outline"
            title={t("backUp.file")}
            description={t("backUp.fileDescription")}
            onPress={openSheet}
          />
          {hasCode && (
            <Row
              icon="key-outline"
              title={t("code.title")}
              description={t("code.rowDescription")}
              onPress={() => navigation.navigate("RecoveryCode")}
            />
          )}
        </Card>
        {isSheetOpen && (
          <Sheet title={t("backUp.file")} onClose={closeSheet}>
            <View style={styles.notice}>
              <Notice
                tone="warning"
                icon="lock-open-variant-outline"
                text={t("backUp.notEncrypted")}
              />
            </View>
            {FILE_DESTINATIONS.map(({ destination, icon }) => (
              <Row
                key={destination}
                icon={icon}
                title={t(`backUp.${destination}`)}
                onPress={() => {
                  closeSheet();
                  onBackUp(destination);
                }}
              />
            ))}
          </Sheet>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
