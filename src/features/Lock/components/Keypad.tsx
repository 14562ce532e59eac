import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Icon } from "@/common/components/Icon";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  keySize: number;
  disabled: boolean;
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
  /** Adds the fingerprint key. */
  onBiometricsPress?: () => void;
}

export function Keypad({
  keySize,
  disabled,
  onDigitPress,
  onDeletePress,
  onBiometricsPress,
}: KeypadProps): ReactNode {
  const { t } = useTranslation("lock");
  const styles = useStyles();
  const keyBounds = { width: keySize, height: keySize };
  const keyProps = {
    borderless: true,
    role: "button",
    disabled,
    style: [styles.key, keyBounds],
  } as const;

  const renderDigitKey = (digit: string): ReactNode => (
    <TouchableRipple
      key={digit}
      {...keyProps}
      style={[styles.key, styles.digitKey, keyBounds]}
      onPress={() => onDigitPress(digit)}
    >
      <AppText maxFontSizeMultiplier={1.4} style={styles.digit}>
        {digit}
      </AppText>
    </TouchableRipple>
  );

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {onBiometricsPress ? (
          <TouchableRipple
            {...keyProps}
            aria-label={t("keypad.biometrics")}
            onPress={onBiometricsPress}
          >
            <Icon name="fingerprint" size={30} color="primary" />
          </TouchableRipple>
        ) : (
          <View style={keyBounds} />
        )}
        {renderDigitKey("0")}
        <TouchableRipple
          {...keyProps}
          aria-label={t("keypad.delete")}
          onPress={onDeletePress}
        >
          <Icon name="backspace-outline" size={26} />
        </TouchableRipple>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: { gap: SPACING.md },
  disabled: { opacity: 0.4 },
  row: { flexDirection: "row", gap: SPACING.xl },
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  digitKey: {
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  digit: { fontSize: 28, lineHeight: 36 },
}));
