import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, padded && styles.padded, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
