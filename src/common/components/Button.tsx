import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";
import { useColors } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type ButtonVariant = "filled" | "tonal" | "text" | "onGradient" | "inverse";

interface ButtonColors {
  container: ColorName | null;
  content: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { container: "primary", content: "onPrimary" },
  tonal: { container: "primaryContainer", content: "onPrimaryContainer" },
  text: { container: null, content: "primary" },
  inverse: { container: null, content: "inversePrimary" },
  onGradient: { container: "onGradient", content: "gradientStart" },
};

function getButtonColors(
  variant: ButtonVariant,
  destructive: boolean,
): ButtonColors {
  if (!destructive) return VARIANT_COLORS[variant];
  return variant === "text"
    ? { container: null, content: "error" }
    : { container: "error", content: "onError" };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps at large font scales. */
export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  destructive = false,
  disabled = false,
  loading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { container, content } = getButtonColors(variant, destructive);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        container ? { backgroundColor: colors[container] } : styles.textButton,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !loading && <Icon name={icon} size={20} color={content} />}
        <AppText variant="strong" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
  },
  textButton: { paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
