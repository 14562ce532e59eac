import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { DevControls } from "./DevControls";
import { HostApp } from "./HostApp";

export function DevPanel({ showApp }: { showApp: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.columns}>
      <View testID="host" style={styles.column}>
        <HostApp showApp={showApp} />
      </View>
      <ScrollView testID="dev-controls" style={styles.column}>
        <DevControls showApp={showApp} />
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: {
    height: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
  },
  column: {
    flexGrow: 1,
    flexBasis: 340,
    height: "100%",
    backgroundColor: colors.background,
  },
}));
