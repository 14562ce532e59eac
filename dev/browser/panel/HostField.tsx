import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { FakeField } from "../../fakes/fakeTextExpander";

interface HostFieldProps {
  label: string;
  field: FakeField;
  isPassword?: boolean;
  autoFocus?: boolean;
}

/** Connects a browser input to a `FakeField`, in both directions. */
export function HostField({
  label,
  field,
  isPassword,
  autoFocus,
}: HostFieldProps): ReactNode {
  const { text, caretIndex } = useStore(field.store);
  const inputRef = useRef<TextFieldHandle>(null);
  const getElement = (): HTMLInputElement =>
    inputRef.current as unknown as HTMLInputElement;

  useEffect(() => {
    const element = getElement();
    if (element.selectionEnd !== caretIndex)
      element.setSelectionRange(caretIndex, caretIndex);
  }, [text, caretIndex]);

  const reportInput = (newText: string): void => {
    const previousText = field.store.getState().text;
    const newCaretIndex = getElement().selectionEnd ?? newText.length;
    const endIndex = previousText.length - (newText.length - newCaretIndex);
    let startIndex = 0;
    while (
      startIndex < Math.min(endIndex, newCaretIndex) &&
      previousText[startIndex] === newText[startIndex]
    )
      startIndex += 1;
    field.replaceRange(
      startIndex,
      endIndex,
      newText.slice(startIndex, newCaretIndex),
    );
  };

  return (
    <TextField
      ref={inputRef}
      label={label}
      value={text}
      autoFocus={autoFocus}
      multiline={!isPassword}
      secureTextEntry={isPassword}
      onFocus={field.takeFocus}
      onChangeText={reportInput}
      onSelectionChange={() => {
        const selectionEnd = getElement().selectionEnd ?? 0;
        if (selectionEnd !== field.store.getState().caretIndex)
          field.moveCaret(selectionEnd);
      }}
      style={!isPassword && styles.message}
    />
  );
}

const styles = StyleSheet.create({ message: { minHeight: 110 } });
