import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/common/theme/useTheme";

/** The app icon: two colons, drawn as four squares. */
export function AppMark(): ReactNode {
  const styles = useStyles();
  const colon = (
    <View style={styles.colon}>
      <View style={styles.square} />
      <View style={styles.square} />
    </View>
  );
  return (
    <View style={styles.tile}>
      {colon}
      {colon}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: 32,
    height: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
  colon: { gap: 4 },
  square: {
    width: 6,
    height: 6,
    borderRadius: 2,
    backgroundColor: colors.onPrimary,
  },
}));
