import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { SPACING } from "@/common/theme/metrics";

import { AppMark } from "./AppMark";

interface OnboardingHeaderProps {
  /** Null on the first step, which shows the app's name instead. */
  onBack: (() => void) | null;
  onSkip: () => void;
}

export function OnboardingHeader({
  onBack,
  onSkip,
}: OnboardingHeaderProps): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton
          icon="arrow-left"
          color="text"
          label={t("common:back")}
          onPress={onBack}
        />
      ) : (
        <View style={styles.brand}>
          <AppMark />
          <AppText variant="title" maxFontSizeMultiplier={1.2}>
            {t("common:appName")}
          </AppText>
        </View>
      )}
      <Button variant="text" label={t("skip")} onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.md,
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.md,
  },
});
