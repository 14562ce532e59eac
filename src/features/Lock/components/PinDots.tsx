import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  hasError: boolean;
}

export function PinDots({
  dotCount,
  filledCount,
  hasError,
}: PinDotsProps): ReactNode {
  const { t } = useTranslation("lock");
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t("keypad.digitCount", { count: filledCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < filledCount && styles.filled,
            hasError && styles.error,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: "row", gap: SPACING.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
  error: { borderColor: colors.error },
}));
