import type { ReactNode } from "react";
import { View } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "@/common/theme/useTheme";

import { BackgroundShapes } from "./BackgroundShapes";

interface ScreenProps {
  children: ReactNode;
  /** Draws the background shapes. */
  decorated?: boolean;
  /** The system bars to stay clear of; all by default. */
  edges?: Edge[];
}

export function Screen({ children, decorated, edges }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      {decorated && <BackgroundShapes />}
      <SafeAreaView edges={edges} style={styles.content}>
        <View style={styles.content}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
