import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/common/components/FormDialog";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";
import { createId } from "@/common/utils/createId";

import { MAX_TEXT_LENGTH } from "../domain/segments";
import type { Variable, VariableError } from "../domain/variable";
import type { VariablesService } from "../services/variablesService";

interface VariableDialogProps {
  /** The variable to edit; without it the dialog creates one. */
  variable?: Variable;
  initialName?: string;
  saveVariable: VariablesService["saveVariable"];
  onSaved: (variable: Variable) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function VariableDialog({
  variable,
  initialName = "",
  saveVariable,
  onSaved,
  onDelete,
  onClose,
}: VariableDialogProps): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  const { feedback } = useServices();
  const [initialDraft] = useState(
    () => variable ?? { id: createId(), name: initialName, value: "" },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<VariableError | null>(null);
  const valueRef = useRef<TextFieldHandle>(null);
  const errorMessage = error
    ? t(`variables.errors.${error}`, { maxLength: MAX_TEXT_LENGTH })
    : undefined;

  const updateDraft = (fields: Partial<Variable>): void => {
    setDraft({ ...draft, ...fields });
    setError(null);
  };
  const submitDraft = (): void =>
    feedback.runAction(async () => {
      const trimmedDraft = { ...draft, name: draft.name.trim() };
      const saveError = await saveVariable(trimmedDraft);
      if (saveError) setError(saveError);
      else onSaved(trimmedDraft);
    });

  return (
    <FormDialog
      title={t(variable ? "variables.edit" : "variables.create")}
      submitLabel={t("common:save")}
      hasUnsavedChanges={draft !== initialDraft}
      onSubmit={submitDraft}
      onDelete={onDelete}
      onClose={onClose}
    >
      <TextField
        autoFocus={initialDraft.name === ""}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        variant="code"
        label={t("variables.name")}
        hint={t("variables.nameHint")}
        error={error === "valueTooLong" ? undefined : errorMessage}
        defaultValue={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={() => valueRef.current?.focus()}
      />
      <TextField
        ref={valueRef}
        multiline
        autoFocus={initialName !== ""}
        label={t("variables.value")}
        error={error === "valueTooLong" ? errorMessage : undefined}
        defaultValue={draft.value}
        onChangeText={(value) => updateDraft({ value })}
      />
    </FormDialog>
  );
}
