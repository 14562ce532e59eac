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
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
