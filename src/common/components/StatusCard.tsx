import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { useColors } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface StatusCardProps {
  icon: IconName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

export function StatusCard({
  icon,
  title,
  description,
  action,
}: StatusCardProps): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Icon name={icon} size={28} color="onGradient" />
      <View style={styles.labels}>
        <AppText variant="strong" color="onGradient">
          {title}
        </AppText>
        <AppText variant="secondary" color="onGradient">
          {description}
        </AppText>
      </View>
      {action && (
        <Button variant="onGradient" {...action} style={styles.action} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  labels: { flexGrow: 1, flexBasis: 110 },
  action: { paddingHorizontal: SPACING.lg },
});
