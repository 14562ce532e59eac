import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { MOTION_MS, RADIUS } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

const THUMB_SIZE = 20;

/** The Material 3 switch shape, which Paper lacks. Its row handles the press. */
export function SwitchIndicator({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(checked ? THUMB_SIZE : 0, {
          duration: MOTION_MS.exit,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, checked && styles.checkedThumb, thumbPosition]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    padding: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.cardOutline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.secondaryText,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
