import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type NoticeTone = "info" | "warning" | "error";

const TONE_COLORS: Record<NoticeTone, ColorName> = {
  info: "onPrimaryContainer",
  warning: "warning",
  error: "error",
};

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: NoticeTone;
  onPress?: () => void;
}

/** An inline banner. With `onPress` it is a button with a chevron. */
export function Notice({
  icon,
  text,
  tone = "info",
  onPress,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  const content = (
    <View aria-live="polite" style={[styles.notice, styles[tone]]}>
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant={onPress ? "strong" : "secondary"}
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
      {onPress && <Icon name="chevron-right" size={22} color={color} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      style={styles.button}
    >
      {content}
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { borderRadius: RADIUS.card },
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  info: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  error: { borderWidth: 1, borderColor: colors.error },
  text: { flex: 1 },
}));
