import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/common/components/Screen";
import { Skeleton } from "@/common/components/Skeleton";
import { SPACING } from "@/common/theme/metrics";

export function LoadingScreen(): ReactNode {
  return (
    <Screen decorated>
      <View style={styles.content}>
        <Skeleton rowCount={5} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: 120 },
});
