import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/common/components/Chip";
import { Notice } from "@/common/components/Notice";
import { Section } from "@/common/components/Section";
import { TextField } from "@/common/components/TextField";
import { SPACING } from "@/common/theme/metrics";
import { countCharacters } from "@/common/utils/text";
import { DEFAULT_PREFIX } from "@/features/Triggers/domain/libraryState";

import {
  EXAMPLE_STEM,
  isAlphanumeric,
  MAX_PREFIX_LENGTH,
  validatePrefix,
} from "../domain/prefix";

const SUGGESTED_PREFIXES = [DEFAULT_PREFIX, ";;", "..", "!!"];

interface PrefixFieldProps {
  prefix: string;
  onChange: (prefix: string) => void;
}

export function PrefixField({ prefix, onChange }: PrefixFieldProps): ReactNode {
  const { t } = useTranslation("settings");
  const error = validatePrefix(prefix);
  const limit = { maxLength: MAX_PREFIX_LENGTH };
  return (
    <>
      <TextField
        variant="keyword"
        label={t("prefix.title")}
        hint={t("prefix.hint", limit)}
        error={error ? t(`prefix.errors.${error}`, limit) : undefined}
        counter={`${countCharacters(prefix)}/${MAX_PREFIX_LENGTH}`}
        autoCapitalize="none"
        autoCorrect={false}
        value={prefix}
        onChangeText={onChange}
      />
      <Section title={t("prefix.suggestions")}>
        <View role="radiogroup" style={styles.suggestions}>
          {SUGGESTED_PREFIXES.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion + EXAMPLE_STEM}
              selected={suggestion === prefix}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </View>
      </Section>
      {!error && isAlphanumeric(prefix) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text={t("prefix.letterWarning")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
  },
});
