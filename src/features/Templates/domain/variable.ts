import { normalizeKeyword } from "@/common/utils/text";

import { MAX_TEXT_LENGTH } from "./segments";

export interface Variable {
  id: string;
  name: string;
  value: string;
}

/** A regular expression source, for the `u` flag. */
export const VARIABLE_NAME_SOURCE = String.raw`[\p{L}\p{M}\p{Nd}_]+`;
const VARIABLE_NAME_PATTERN = new RegExp(`^${VARIABLE_NAME_SOURCE}$`, "u");

export type VariableError = "nameInvalid" | "nameTaken" | "valueTooLong";

export function validateVariable(
  variable: Variable,
  storedVariables: readonly Variable[],
): VariableError | null {
  if (!VARIABLE_NAME_PATTERN.test(variable.name)) return "nameInvalid";
  const normalizedName = normalizeKeyword(variable.name);
  if (
    storedVariables.some(
      ({ id, name }) =>
        id !== variable.id && normalizeKeyword(name) === normalizedName,
    )
  ) {
    return "nameTaken";
  }
  return variable.value.length > MAX_TEXT_LENGTH ? "valueTooLong" : null;
}
