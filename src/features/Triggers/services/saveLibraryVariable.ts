import { eq } from "drizzle-orm";

import { variablesTable } from "@/common/database/schema";
import {
  validateVariable,
  type Variable,
  type VariableError,
} from "@/features/Templates/domain/variable";
import type { VariablesService } from "@/features/Templates/services/variablesService";

import { planVariableRename } from "../domain/variableUsage";
import type { Library } from "./library";

/** Saves `variable`. A rename updates its tokens in the same transaction. */
export async function saveLibraryVariable(
  { library, variables }: { library: Library; variables: VariablesService },
  variable: Variable,
): Promise<VariableError | null> {
  const storedVariables = variables.store.getState().variables;
  const stored = storedVariables.find(({ id }) => id === variable.id);
  if (!stored || stored.name === variable.name)
    return variables.saveVariable(variable);

  const error = validateVariable(variable, storedVariables);
  if (error) return error;
  await library.commitChange(async (state, transaction) => {
    await transaction
      .update(variablesTable)
      .set(variable)
      .where(eq(variablesTable.id, variable.id));
    return planVariableRename(state, stored.name, variable.name);
  });
  await variables.reloadVariables();
  return null;
}
