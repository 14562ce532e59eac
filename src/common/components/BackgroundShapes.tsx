import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStylesHook } from "@/common/theme/useTheme";

export function BackgroundShapes(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.shape, styles.topShape]} />
      <View style={[styles.shape, styles.bottomShape]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { overflow: "hidden", pointerEvents: "none" },
  shape: {
    position: "absolute",
    width: 320,
    height: 150,
    borderRadius: 75,
    backgroundColor: colors.backgroundShape,
  },
  topShape: { top: -36, right: -100, transform: [{ rotate: "10deg" }] },
  bottomShape: { top: "74%", left: -130, transform: [{ rotate: "-6deg" }] },
}));
