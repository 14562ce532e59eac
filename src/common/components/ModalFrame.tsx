import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";

import { useBackHandler } from "@/common/navigation/useBackHandler";
import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { useModalLayer } from "./ModalLayer";

interface ModalFrameProps {
  label: string;
  onBack: () => void;
  onScrimPress?: () => void;
  children: ReactNode;
}

/**
 * Centers `children` over a scrim, clear of the keyboard. It draws in a portal,
 * not in its own window, so that the lock screen covers it. `children` have no
 * navigation context, and get their props one commit late: give a text field
 * `defaultValue`, or Android reverts each keystroke to a stale `value`.
 */
export function ModalFrame({
  label,
  onBack,
  onScrimPress,
  children,
}: ModalFrameProps): ReactNode {
  const styles = useStyles();
  useBackHandler(onBack);
  useModalLayer();
  return (
    <Portal>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onScrimPress}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <SafeAreaView style={[styles.layer, styles.centered]}>
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            style={styles.frame}
          >
            {children}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: `${colors.scrim}80` },
  layer: { flex: 1, pointerEvents: "box-none" },
  centered: { justifyContent: "center", padding: SPACING.lg },
  frame: { flexShrink: 1, width: "100%", maxWidth: 480, alignSelf: "center" },
}));
