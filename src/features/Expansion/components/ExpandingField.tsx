import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import type { Trigger } from "@/features/Triggers/domain/models";

import { createInAppEditor } from "../services/inAppEditor";
import { ListOverlayView } from "./ListOverlayView";
import { PromptsDialog } from "./PromptsDialog";

export interface ExpandingFieldHandle {
  insertText: (text: string) => void;
}

interface ExpandingFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Expands like a stored trigger. Keep its identity stable between renders. */
  demoTrigger?: Trigger;
  /** Drawn beside the field. */
  actions?: ReactNode;
  ref?: Ref<ExpandingFieldHandle>;
}

/** A text field in which triggers expand, with the engine's overlays above it. */
export function ExpandingField({
  label,
  value,
  onChangeText,
  demoTrigger,
  actions,
  ref,
}: ExpandingFieldProps): ReactNode {
  const services = useServices();
  const [editor] = useState(() => createInAppEditor(services, value));
  const { text, requestedSelection, overlays } = useStore(editor.store);
  const inputRef = useRef<TextFieldHandle>(null);
  useImperativeHandle(ref, () => editor, [editor]);

  useEffect(
    () =>
      services.expansion.attachInAppEditor(editor.textExpander, demoTrigger),
    [services, editor, demoTrigger],
  );

  const publishText = useEffectEvent(onChangeText);
  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.text !== previousState.text) publishText(state.text);
      }),
    [editor],
  );
  useEffect(() => {
    if (value !== editor.store.getState().text)
      editor.reportTextChange(value, value.length);
  }, [editor, value]);
  useEffect(() => {
    if (requestedSelection) inputRef.current?.focus();
  }, [requestedSelection]);

  return (
    <View style={styles.container}>
      {overlays.list?.kind === "list" && (
        <ListOverlayView
          model={overlays.list}
          onAction={editor.sendOverlayAction}
        />
      )}
      {overlays.prompts?.kind === "prompts" && (
        <PromptsDialog
          key={overlays.prompts.requestId}
          model={overlays.prompts}
          onAction={editor.sendOverlayAction}
        />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            multiline
            label={label}
            value={text}
            selection={requestedSelection}
            onChange={({ nativeEvent }) =>
              editor.reportTextChange(
                nativeEvent.text,
                nativeEvent.selection?.end,
              )
            }
            onSelectionChange={({ nativeEvent }) =>
              editor.reportSelectionChange(nativeEvent.selection)
            }
            style={styles.input}
          />
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs },
  field: { flex: 1 },
  input: { minHeight: 54, maxHeight: 140 },
});
