import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/common/theme/metrics";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface FeatureItemProps {
  icon: IconName;
  title: string;
  description: string;
}

/** One point of an explanatory list. */
export function FeatureItem({
  icon,
  title,
  description,
}: FeatureItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <IconTile name={icon} />
      <View style={styles.labels}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: SPACING.md },
  labels: { flex: 1 },
});
