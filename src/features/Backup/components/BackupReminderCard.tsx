import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { FeatureItem } from "@/common/components/FeatureItem";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import { REMINDER_DELAY_DAYS } from "../services/backupReminder";

export function BackupReminderCard(): ReactNode {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const { backup, feedback, platform } = useServices();
  const isPremium = useIsPremium();
  const hasTriggers = useLibrary(({ triggers }) => triggers.size > 0);
  const dueAt = useStore(backup.reminder.store, (state) => state.dueAt);
  // The service keeps the process alive for days, so check on each return.
  const isDue = useSyncExternalStore(
    platform.appLifecycle.onForegroundChanged,
    () => dueAt !== null && platform.clock.getCurrentTime() >= dueAt,
  );
  if (!isDue || !isPremium || !hasTriggers) return null;

  return (
    <Card padded style={styles.card}>
      <FeatureItem
        icon="cloud-alert-outline"
        title={t("reminder.title")}
        description={t("reminder.message", { days: REMINDER_DELAY_DAYS })}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t("reminder.dismiss")}
          onPress={() => feedback.runAction(backup.reminder.dismissReminder)}
        />
        <Button
          label={t("reminder.action")}
          onPress={() => navigation.navigate("Backup")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
