import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Chip } from "@/common/components/Chip";
import { FormDialog } from "@/common/components/FormDialog";
import { TextField } from "@/common/components/TextField";

import {
  buildPrompt,
  type PromptForm,
  validatePromptForm,
} from "../domain/promptForm";
import { formatToken } from "../domain/writeTemplate";
import { ChipRow } from "./ChipRow";
import type { TokenPickerProps } from "./tokenPickerProps";

const MODES = ["text", "choices"] as const;
const EMPTY_FORM: PromptForm = {
  mode: "text",
  label: "",
  defaultValue: "",
  choices: "",
};

export function PromptDialog({
  onInsert,
  onClose,
}: TokenPickerProps): ReactNode {
  const { t } = useTranslation("templates");
  const [form, setForm] = useState(EMPTY_FORM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validatePromptForm(form);
  const isValid = !errors.label && !errors.values;
  const visibleErrors = isSubmitted ? errors : {};
  const valuesError =
    visibleErrors.values && t(`prompt.errors.${visibleErrors.values}`);

  const submitForm = (): void => {
    setIsSubmitted(true);
    if (isValid) onInsert(buildPrompt(form));
  };

  return (
    <FormDialog
      title={t("prompt.title")}
      submitLabel={t("insert")}
      hasUnsavedChanges={form !== EMPTY_FORM}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t("prompt.description")}</AppText>
      <ChipRow>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`prompt.modes.${mode}`)}
            selected={mode === form.mode}
            onPress={() => setForm({ ...form, mode })}
          />
        ))}
      </ChipRow>
      <TextField
        autoFocus
        label={t("prompt.label")}
        placeholder={t(`prompt.labelExample.${form.mode}`)}
        error={visibleErrors.label && t(`prompt.errors.${visibleErrors.label}`)}
        defaultValue={form.label}
        onChangeText={(label) => setForm({ ...form, label })}
      />
      {form.mode === "text" ? (
        <TextField
          key="defaultValue"
          label={t("prompt.defaultValue")}
          hint={t("prompt.defaultValueHint")}
          error={valuesError}
          defaultValue={form.defaultValue}
          onChangeText={(defaultValue) => setForm({ ...form, defaultValue })}
          onSubmitEditing={submitForm}
        />
      ) : (
        <TextField
          key="choices"
          multiline
          label={t("prompt.choices")}
          placeholder={t("prompt.choicesExample")}
          hint={t("prompt.choicesHint")}
          error={valuesError}
          defaultValue={form.choices}
          onChangeText={(choices) => setForm({ ...form, choices })}
        />
      )}
      {isValid && (
        <AppText variant="code" color="primary">
          {formatToken(buildPrompt(form))}
        </AppText>
      )}
    </FormDialog>
  );
}
