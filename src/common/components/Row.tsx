import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { SPACING } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface RowProps extends Pick<
  AccessibilityProps,
  "role" | "aria-checked"
> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  badge?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null draws nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A line of a settings card or a sheet. */
export function Row({
  title,
  description,
  icon,
  leading,
  value,
  valueColor = "secondaryText",
  badge,
  destructive,
  disabled,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={22} />,
  role = "button",
  "aria-checked": checked,
}: RowProps): ReactNode {
  const content = (
    <View style={[styles.row, disabled && styles.disabled]}>
      {leading ??
        (icon && (
          <Icon name={icon} color={destructive ? "error" : "secondaryText"} />
        ))}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <AppText color={destructive ? "error" : "text"} style={styles.title}>
            {title}
          </AppText>
          {value ? (
            <AppText color={valueColor} style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {badge}
        </View>
        {description ? (
          <AppText variant="secondary" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  disabled: { opacity: 0.45 },
  labels: { flex: 1 },
  // `value` and `badge` move below the title when they do not fit beside it.
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
