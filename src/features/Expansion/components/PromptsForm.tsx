import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Chip } from "@/common/components/Chip";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { SPACING } from "@/common/theme/metrics";
import type { FormOverlay } from "@/platform/overlayModel";

import { OverlayCard } from "./OverlayCard";

interface PromptsFormProps {
  model: FormOverlay;
  values: string[];
  onChangeValues: (values: string[]) => void;
  onSubmit: (type: "confirm" | "dismiss") => void;
}

export function PromptsForm({
  model,
  values,
  onChangeValues,
  onSubmit,
}: PromptsFormProps): ReactNode {
  const inputs = useRef(new Map<number, TextFieldHandle | null>());
  const textFieldIndexes = model.fields.flatMap(({ choices }, index) =>
    choices.length === 0 ? [index] : [],
  );
  const setValue = (changedIndex: number, newValue: string): void =>
    onChangeValues(
      values.map((value, index) => (index === changedIndex ? newValue : value)),
    );

  return (
    <OverlayCard model={model}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.fields}
      >
        {model.fields.map(({ label, choices }, index) => {
          if (choices.length > 0) {
            return (
              <View key={label} role="radiogroup" aria-label={label}>
                <AppText variant="secondary" color="secondaryText">
                  {label}
                </AppText>
                <View style={styles.choices}>
                  {[...new Set(choices)].map((choice) => (
                    <Chip
                      key={choice}
                      label={choice}
                      selected={choice === values[index]}
                      onPress={() => setValue(index, choice)}
                    />
                  ))}
                </View>
              </View>
            );
          }
          const nextIndex = textFieldIndexes.find(
            (fieldIndex) => fieldIndex > index,
          );
          return (
            <TextField
              key={label}
              ref={(input) => void inputs.current.set(index, input)}
              label={label}
              defaultValue={values[index]}
              selectTextOnFocus
              autoFocus={index === textFieldIndexes[0]}
              enterKeyHint={nextIndex === undefined ? "done" : "next"}
              submitBehavior="submit"
              onChangeText={(text) => setValue(index, text)}
              onSubmitEditing={() =>
                nextIndex === undefined
                  ? onSubmit("confirm")
                  : inputs.current.get(nextIndex)?.focus()
              }
            />
          );
        })}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={model.dismissLabel}
          onPress={() => onSubmit("dismiss")}
        />
        <Button
          label={model.confirmLabel}
          onPress={() => onSubmit("confirm")}
        />
      </View>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
