import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { ProgressBar } from "@/common/components/ProgressBar";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";

/** Open while a backup or a restore runs. */
export function ProgressDialog(): ReactNode {
  const { t } = useTranslation(["backup", "common"]);
  const { backup, platform } = useServices();
  const progress = useStore(backup.store, (state) => state.progress);
  const isRunning = progress !== null;
  // Once the screen times out the CPU suspends, and a transfer stalls.
  useEffect(
    () => (isRunning ? platform.keepScreenOn() : undefined),
    [isRunning, platform],
  );
  if (!progress) return null;

  const title = t(`stages.${progress.stage}`);
  const percent = Math.round(progress.fraction * 100);
  return (
    <Dialog
      title={title}
      // A stray tap outside must not discard a long transfer.
      onDismiss={() => undefined}
      actions={
        <Button
          variant="text"
          label={t("common:cancel")}
          onPress={backup.cancelOperation}
        />
      }
    >
      <ProgressBar label={title} fraction={progress.fraction} />
      <View style={styles.details}>
        <AppText variant="secondary" color="secondaryText" style={styles.hint}>
          {t("progress.hint")}
        </AppText>
        <AppText variant="label">{t("progress.percent", { percent })}</AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", gap: SPACING.md },
  hint: { flex: 1 },
});
