import type { PromptSegment } from "./segments";

export interface PromptForm {
  mode: "text" | "choices";
  label: string;
  defaultValue: string;
  /** One choice a line. */
  choices: string;
}

/** Empty when the token syntax can hold the form's values. */
export interface PromptErrors {
  label?: "labelEmpty" | "labelInvalid";
  values?: "valueInvalid" | "tooFewChoices";
}

export function buildPrompt(form: PromptForm): PromptSegment {
  const lines = form.mode === "text" ? form.defaultValue : form.choices;
  const values = lines.split("\n").map((line) => line.trim());
  return {
    type: "prompt",
    label: form.label.trim(),
    values: [...new Set(values)].filter((value) => value !== ""),
  };
}

export function validatePromptForm(form: PromptForm): PromptErrors {
  const { label, values } = buildPrompt(form);
  const errors: PromptErrors = {};
  if (label === "") errors.label = "labelEmpty";
  else if (/[[\]=\n]/.test(label)) errors.label = "labelInvalid";
  if (values.some((value) => /[[\]|]/.test(value)))
    errors.values = "valueInvalid";
  else if (form.mode === "choices" && values.length < 2)
    errors.values = "tooFewChoices";
  return errors;
}
