import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/common/theme/metrics";

import { AppText } from "./AppText";
import { Screen } from "./Screen";

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Replaces the title row, such as with a selection bar. */
  header?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  header,
  children,
}: TabScreenProps): ReactNode {
  return (
    <Screen decorated edges={["top", "left", "right"]}>
      <View style={styles.header}>
        {header ?? (
          <>
            <AppText
              role="heading"
              variant="display"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
          </>
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.md },
});
