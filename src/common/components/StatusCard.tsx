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
      <View style={styles.status}>
        <Icon name={icon} size={28} color="onGradient" />
        <View style={styles.labels}>
          <AppText variant="strong" color="onGradient">
            {title}
          </AppText>
          <AppText variant="secondary" color="onGradient">
            {description}
          </AppText>
        </View>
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
  // Its natural width moves the action below it when both do not fit on a line.
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  labels: { flexShrink: 1 },
  action: { marginLeft: "auto", paddingHorizontal: SPACING.lg },
});
