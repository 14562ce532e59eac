import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { type Step, STEPS } from "../domain/steps";

export function StepIndicator({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation("onboarding");
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("progress", {
        stepNumber: STEPS.indexOf(step) + 1,
        stepCount: STEPS.length,
      })}
      style={styles.dots}
    >
      {STEPS.map((name) => (
        <View key={name} style={[styles.dot, name === step && styles.active]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: "row", alignSelf: "center", gap: 6, padding: 12 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.cardOutline,
  },
  active: { width: 22, backgroundColor: colors.primary },
}));
