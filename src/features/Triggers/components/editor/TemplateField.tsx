import { useIsFocused, useNavigation } from "@react-navigation/native";
import {
  type ReactNode,
  type RefObject,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { SPACING } from "@/common/theme/metrics";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { DateTokenSheet } from "@/features/Templates/components/DateTokenSheet";
import { InsertButtons } from "@/features/Templates/components/InsertButtons";
import { PromptDialog } from "@/features/Templates/components/PromptDialog";
import { VariableSheet } from "@/features/Templates/components/VariableSheet";
import {
  insertToken,
  type TextSelection,
} from "@/features/Templates/domain/insertToken";
import {
  MAX_TEXT_LENGTH,
  type TokenSegment,
} from "@/features/Templates/domain/segments";

import type { TriggerDraft } from "../../domain/models";
import type { EntryError } from "../../domain/validateTrigger";
import { TemplateFeedback } from "./TemplateFeedback";
import { TriggerPickerDialog } from "./TriggerPickerDialog";

interface TemplateFieldProps {
  owner: Pick<TriggerDraft, "id" | "keyword">;
  text: string;
  error: EntryError | null;
  onChangeText: (text: string) => void;
  fieldRef: RefObject<TextFieldHandle | null>;
}

/** The text of an entry, with its insert buttons, warnings and preview. */
export function TemplateField({
  owner,
  text,
  error,
  onChangeText,
  fieldRef,
}: TemplateFieldProps): ReactNode {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isScreenFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const [picker, setPicker] = useState<TokenSegment["type"] | null>(null);
  const selectionRef = useRef<TextSelection | null>(null);
  // Set only after an insertion: a selection that is always controlled makes
  // the caret jump during fast typing on Android.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const deferredText = useDeferredValue(text);

  useEffect(() => {
    if (forcedSelection) fieldRef.current?.focus();
  }, [fieldRef, forcedSelection]);

  const insertAtCaret = (token: TokenSegment): void => {
    const { template, caretIndex } = insertToken(
      text,
      selectionRef.current ?? { start: text.length, end: text.length },
      token,
    );
    selectionRef.current = { start: caretIndex, end: caretIndex };
    onChangeText(template);
    setForcedSelection(selectionRef.current);
    setPicker(null);
  };
  const startInsertion = (type: TokenSegment["type"]): void => {
    if (type === "cursor") insertAtCaret({ type });
    else if (type === "prompt" && !isPremium)
      navigation.navigate("Paywall", { reason: "templates" });
    else setPicker(type);
  };
  const pickerProps = {
    onInsert: insertAtCaret,
    onClose: () => setPicker(null),
  };

  return (
    <View style={styles.container}>
      <TextField
        ref={fieldRef}
        multiline
        variant="code"
        label={t("text.label")}
        placeholder={t("text.placeholder")}
        error={
          error === "textEmpty" || error === "textTooLong"
            ? t(`text.${error}`, { maxLength: MAX_TEXT_LENGTH })
            : undefined
        }
        value={text}
        selection={forcedSelection}
        onChangeText={(nextText) => {
          setForcedSelection(undefined);
          onChangeText(nextText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
        style={styles.input}
      />
      <InsertButtons
        docked={
          isScreenFocused && isFieldFocused && isKeyboardVisible && !picker
        }
        onPress={startInsertion}
      />
      <TemplateFeedback
        id={owner.id}
        keyword={owner.keyword}
        template={deferredText}
      />
      {(picker === "date" || picker === "time") && (
        <DateTokenSheet type={picker} {...pickerProps} />
      )}
      {picker === "variable" && <VariableSheet {...pickerProps} />}
      {picker === "trigger" && (
        <TriggerPickerDialog excludedId={owner.id} {...pickerProps} />
      )}
      {picker === "prompt" && <PromptDialog {...pickerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  input: { minHeight: 140, maxHeight: 300 },
});
