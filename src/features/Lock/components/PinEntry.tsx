import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { AppText } from "@/common/components/AppText";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../domain/lockRules";
import { Keypad } from "./Keypad";
import { PinDots } from "./PinDots";

const COMPACT_WINDOW_HEIGHT = 760;

interface PinEntryProps {
  icon: IconName;
  title: string;
  pin: string;
  onPinChange: (pin: string) => void;
  /** Omit it while the user chooses the length. */
  pinLength?: number;
  hint?: string;
  /** Replaces `hint` until the user types again. */
  error?: string;
  disabled?: boolean;
  onBiometricsPress?: () => void;
  /** The button below the keypad. */
  footer?: ReactNode;
}

/** A PIN's dots and keypad. It fills its parent, and scrolls when it must. */
export function PinEntry({
  icon,
  title,
  pin,
  onPinChange,
  pinLength,
  hint,
  error,
  disabled = false,
  onBiometricsPress,
  footer,
}: PinEntryProps): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasError = error !== undefined && pin === "";

  const appendDigit = (digit: string): void => {
    if (pin.length < (pinLength ?? MAX_PIN_LENGTH)) onPinChange(pin + digit);
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        <IconTile name={icon} size={isCompact ? 48 : 72} />
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <PinDots
          dotCount={pinLength ?? Math.max(MIN_PIN_LENGTH, pin.length)}
          filledCount={pin.length}
          hasError={hasError}
        />
      </View>
      <View style={styles.message}>
        <AppText
          // A countdown would otherwise be announced every second.
          aria-live={disabled ? "off" : "polite"}
          variant="secondary"
          color={hasError ? "error" : "secondaryText"}
          style={styles.centered}
        >
          {hasError ? error : hint}
        </AppText>
      </View>
      <Keypad
        keySize={isCompact ? 60 : 76}
        disabled={disabled}
        onDigitPress={appendDigit}
        onDeletePress={() => onPinChange(pin.slice(0, -1))}
        onBiometricsPress={onBiometricsPress}
      />
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  header: { alignItems: "center", gap: SPACING.xl, marginBottom: SPACING.sm },
  compactHeader: { gap: SPACING.md, marginBottom: 0 },
  centered: { textAlign: "center" },
  // Reserves two lines, so that a message does not move the keys.
  message: {
    minHeight: 60,
    maxWidth: 300,
    paddingVertical: SPACING.sm,
    justifyContent: "center",
  },
  footer: {
    minWidth: 228,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.lg,
  },
});
