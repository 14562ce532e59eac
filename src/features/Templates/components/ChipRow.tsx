import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/common/theme/metrics";

interface ChipRowProps {
  /** Scrolls on one edge-to-edge line instead of wrapping. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ scrollable, children }: ChipRowProps): ReactNode {
  if (!scrollable) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.scrolling}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  scrolling: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
