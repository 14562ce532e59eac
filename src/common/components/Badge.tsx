import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: "primary" | "warning";
}

export function Badge({
  label,
  icon,
  tone = "primary",
}: BadgeProps): ReactNode {
  const styles = useStyles();
  const color = tone === "warning" ? "warning" : "onPrimaryContainer";
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  primary: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  label: { flexShrink: 1 },
}));
