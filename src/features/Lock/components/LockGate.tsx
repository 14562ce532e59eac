import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppLockedContext } from "@/common/components/AppLockedContext";
import { ModalLayer } from "@/common/components/ModalLayer";
import { Screen } from "@/common/components/Screen";

import { LockScreen } from "../screens/LockScreen";
import { useLockSession } from "../services/useLockSession";

/** Hides `children` while the app is locked. They stay mounted and keep their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { status, unlock } = useLockSession();
  const isHidden = status !== "unlocked";

  // The keyboard suggests words from the focused field, and a hidden screen
  // that opens from a share or a link can request focus.
  useEffect(() => {
    if (!isHidden) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, [isHidden]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.fill, styles[status]]}
      >
        <AppLockedContext value={isHidden}>{children}</AppLockedContext>
      </View>
      {isHidden && (
        <View testID="lock-cover" style={StyleSheet.absoluteFill}>
          <Screen decorated>
            {status === "locked" && (
              <ModalLayer>
                <LockScreen onUnlock={unlock} />
              </ModalLayer>
            )}
          </Screen>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unlocked: {},
  // Keeps the layout, so that scroll positions survive a short absence.
  covered: { opacity: 0 },
  // Also keeps a hardware keyboard's focus out of the content.
  locked: { display: "none" },
});
