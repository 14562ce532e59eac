import {
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
  useId,
  useState,
} from "react";
import { TextInput, View } from "react-native";

import { RADIUS, SPACING, TYPOGRAPHY } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";
import { createStylesHook, useColors } from "@/common/theme/useTheme";

import { AppText } from "./AppText";

export type TextFieldHandle = ComponentRef<typeof TextInput>;

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  variant?: "body" | "keyword" | "code";
  /** Replaces `hint` and marks the field. */
  error?: string;
  hint?: string;
  counter?: string;
  /** The color behind the field, which the label covers the outline with. */
  background?: ColorName;
}

/** An outlined input whose label always sits on the outline. */
export function TextField({
  label,
  variant = "body",
  error,
  hint,
  counter,
  background = "background",
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = error ? "error" : isFocused ? "primary" : null;
  const supportingText = error ?? hint;

  return (
    <View>
      <AppText
        nativeID={labelId}
        variant="secondary"
        color={accentColor ?? "secondaryText"}
        numberOfLines={1}
        style={[styles.label, { backgroundColor: colors[background] }]}
      >
        {label}
      </AppText>
      <TextInput
        // TalkBack reads an input's `aria-label` only while the input is empty.
        aria-labelledby={labelId}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          TYPOGRAPHY[variant],
          styles.input,
          variant === "keyword" && styles.keyword,
          inputProps.multiline && styles.multiline,
          accentColor && [
            styles.accented,
            { borderColor: colors[accentColor] },
          ],
          style,
        ]}
      />
      {supportingText || counter ? (
        <View style={styles.supportingRow}>
          <AppText
            aria-live="polite"
            variant="secondary"
            color={error ? "error" : "secondaryText"}
            style={styles.supportingText}
          >
            {supportingText}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {counter}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    zIndex: 1,
    alignSelf: "flex-start",
    maxWidth: "90%",
    marginLeft: SPACING.md,
    marginBottom: -9,
    paddingHorizontal: SPACING.xs,
  },
  input: {
    minHeight: 54,
    paddingHorizontal: 15,
    paddingVertical: 15,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.inputOutline,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  accented: { borderWidth: 2, paddingHorizontal: 14, paddingVertical: 14 },
  keyword: { color: colors.primary, fontSize: 18 },
  multiline: { minHeight: 120, textAlignVertical: "top" },
  supportingRow: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  supportingText: { flex: 1 },
}));
