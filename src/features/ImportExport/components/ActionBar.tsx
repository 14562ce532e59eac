import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

/** Keeps a screen's buttons in view below its list. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardOutline,
  },
}));
