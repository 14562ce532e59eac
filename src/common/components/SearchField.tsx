import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import {
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from "@/common/theme/metrics";
import { createStylesHook, useColors } from "@/common/theme/useTheme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={t("clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.cardOutline,
    backgroundColor: colors.inputBackground,
  },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
