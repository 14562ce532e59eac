import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Set it, true or false, on a chip that is one of several options. */
  selected?: boolean;
}

/** Drawn 36 dp high inside a 48 dp touch target, so rows need no vertical gap. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const iconColor = selected ? "onPrimary" : "primary";
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={iconColor} />}
        <AppText
          variant="label"
          color={selected ? "onPrimary" : "text"}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={iconColor} />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 280,
    paddingVertical: SPACING.xs,
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
