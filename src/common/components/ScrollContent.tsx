import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SPACING } from "@/common/theme/metrics";

interface ScrollContentProps {
  children: ReactNode;
  /** The distance to keep between the caret and the keyboard. */
  keyboardOffset?: number;
  ref?: ComponentProps<typeof KeyboardAwareScrollView>["ref"];
}

/** A screen's padded, scrolling body, which keeps the focused field visible. */
export function ScrollContent({
  children,
  keyboardOffset = 64,
  ref,
}: ScrollContentProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
