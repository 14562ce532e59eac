import { type ReactNode, use, useEffect } from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppLockedContext } from "./AppLockedContext";
import { AppText } from "./AppText";
import { Button } from "./Button";

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Keeps the snackbar clear of the header's buttons.
const HEADER_HEIGHT = 68;

interface SnackbarProps {
  text: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

/** Sits at the top of the screen, where the keyboard cannot cover it. */
export function Snackbar({
  text,
  action,
  onDismiss,
}: SnackbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  const isLocked = use(AppLockedContext);
  useEffect(() => {
    // The lock hides the message, so its duration starts at the unlock.
    if (isLocked) return;
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isLocked, onDismiss]);

  return (
    <Portal>
      <View
        role="alert"
        aria-live="polite"
        style={[
          styles.snackbar,
          !action && styles.passive,
          { top: insets.top + HEADER_HEIGHT },
        ]}
      >
        <AppText color="onInverseSurface" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Button
            variant="inverse"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    alignItems: "center",
    borderRadius: RADIUS.input,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 12px ${colors.scrim}40`,
  },
  passive: { pointerEvents: "none" },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
