import { useNavigation } from "@react-navigation/native";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/common/components/Notice";
import { SwitchRow } from "@/common/components/SwitchRow";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { SPACING } from "@/common/theme/metrics";
import { PremiumBadge } from "@/features/Premium/components/PremiumBadge";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";

import {
  isValidRemainingUses,
  MAX_REMAINING_USES,
} from "../../domain/validateTrigger";

function parseUseCount(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

interface UsesSettingProps {
  title: string;
  description?: string;
  /** NaN while the field holds something other than a whole number. */
  remainingUses: number | null;
  onChange: (remainingUses: number | null) => void;
  fieldRef: Ref<TextFieldHandle>;
}

/** The rows of a card that make a trigger or an entry temporary. */
export function UsesSetting({
  title,
  description,
  remainingUses,
  onChange,
  fieldRef,
}: UsesSettingProps): ReactNode {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const [typedText, setTypedText] = useState("1");
  // An expansion can lower the count while the editor is open.
  const text = Object.is(parseUseCount(typedText), remainingUses)
    ? typedText
    : String(remainingUses);
  const openPaywall = (): void =>
    navigation.navigate("Paywall", { reason: "temporary" });

  const toggleLimit = (isLimited: boolean): void => {
    if (!isLimited) {
      setTypedText(text);
      onChange(null);
    } else if (isPremium) onChange(parseUseCount(typedText));
    else openPaywall();
  };

  return (
    <>
      <SwitchRow
        icon="timer-sand"
        title={title}
        description={description}
        badge={<PremiumBadge />}
        checked={remainingUses !== null}
        onChange={toggleLimit}
      />
      {remainingUses !== null && (
        <View style={styles.details}>
          <TextField
            ref={fieldRef}
            selectTextOnFocus
            inputMode="numeric"
            background="surface"
            label={t("uses.count")}
            error={
              isValidRemainingUses(remainingUses)
                ? undefined
                : t("uses.invalid", { maxCount: MAX_REMAINING_USES })
            }
            value={text}
            onChangeText={(nextText) => {
              setTypedText(nextText);
              onChange(parseUseCount(nextText));
            }}
          />
          {!isPremium && (
            <Notice
              tone="warning"
              icon="lock"
              text={t("uses.notCounted")}
              onPress={openPaywall}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
