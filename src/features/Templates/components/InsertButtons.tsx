import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";

import { Chip } from "@/common/components/Chip";
import type { IconName } from "@/common/components/Icon";
import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";

import type { TokenSegment } from "../domain/segments";
import { ChipRow } from "./ChipRow";

/** The `keyboardOffset` that keeps the caret clear of the docked buttons. */
export const INSERT_BAR_CLEARANCE = 112;

const BUTTONS: { type: TokenSegment["type"]; icon: IconName }[] = [
  { type: "date", icon: "calendar-blank-outline" },
  { type: "time", icon: "clock-outline" },
  { type: "variable", icon: "variable" },
  { type: "trigger", icon: "lightning-bolt-outline" },
  { type: "prompt", icon: "form-textbox" },
  { type: "cursor", icon: "cursor-text" },
];

interface InsertButtonsProps {
  /** Draws the buttons as a bar on top of the keyboard. */
  docked: boolean;
  onPress: (type: TokenSegment["type"]) => void;
}

export function InsertButtons({
  docked,
  onPress,
}: InsertButtonsProps): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  const isPremium = useIsPremium();
  const chips = BUTTONS.map(({ type, icon }) => (
    <Chip
      key={type}
      icon={icon}
      label={t(`tokens.${type}`)}
      trailingIcon={type === "prompt" && !isPremium ? "lock" : undefined}
      onPress={() => onPress(type)}
    />
  ));
  if (!docked) return <ChipRow>{chips}</ChipRow>;
  return (
    <Portal>
      <KeyboardStickyView testID="insert-bar" style={styles.bar}>
        <ChipRow scrollable>{chips}</ChipRow>
      </KeyboardStickyView>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.background,
  },
}));
