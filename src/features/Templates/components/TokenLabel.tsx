import type { ReactNode } from "react";
import { Text } from "react-native";

import { createStylesHook } from "@/common/theme/useTheme";

// A nested Text takes no padding on Android, so narrow spaces provide it.
const NARROW_NO_BREAK_SPACE = "\u202f";

/** A highlighted span. Render it inside an `AppText`. */
export function TokenLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text style={styles.label}>
      {NARROW_NO_BREAK_SPACE + label + NARROW_NO_BREAK_SPACE}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    borderRadius: 6,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
