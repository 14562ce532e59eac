import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { TYPOGRAPHY } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";
import { useColors } from "@/common/theme/useTheme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({
  variant = "body",
  color = "text",
  style,
  "aria-live": liveRegion,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      // Unlike `View`, React Native's `Text` does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
