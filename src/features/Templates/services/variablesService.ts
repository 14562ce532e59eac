import { eq } from "drizzle-orm";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Transaction } from "@/common/database/database";
import { variablesTable } from "@/common/database/schema";
import type { CoreServices } from "@/common/services/coreServices";
import { normalizeKeyword } from "@/common/utils/text";

import {
  validateVariable,
  type Variable,
  type VariableError,
} from "../domain/variable";

export interface VariablesService {
  store: StoreApi<{ variables: readonly Variable[] }>;
  findVariableValue: (name: string) => string | undefined;
  /** Resolves to null once `variable` is stored. */
  saveVariable: (variable: Variable) => Promise<VariableError | null>;
  deleteVariable: (variableId: string) => Promise<void>;
  /** Call after writing the variables table from another service. */
  reloadVariables: () => Promise<void>;
}

function selectVariables(transaction: Transaction): Promise<Variable[]> {
  return transaction.select().from(variablesTable).orderBy(variablesTable.name);
}

export async function createVariablesService({
  database,
}: CoreServices): Promise<VariablesService> {
  const store = createStore<{ variables: readonly Variable[] }>(() => ({
    variables: [],
  }));
  let valuesByName = new Map<string, string>();

  const reloadVariables = async (): Promise<void> => {
    const variables = await database.runTransaction(selectVariables);
    valuesByName = new Map(
      variables.map(({ name, value }) => [normalizeKeyword(name), value]),
    );
    store.setState({ variables });
  };
  await reloadVariables();

  return {
    store,
    reloadVariables,
    findVariableValue: (name) => valuesByName.get(normalizeKeyword(name)),
    saveVariable: async (variable) => {
      const error = validateVariable(variable, store.getState().variables);
      if (error) return error;
      await database.runTransaction((transaction) =>
        transaction
          .insert(variablesTable)
          .values(variable)
          .onConflictDoUpdate({ target: variablesTable.id, set: variable }),
      );
      await reloadVariables();
      return null;
    },
    deleteVariable: async (variableId) => {
      await database.runTransaction((transaction) =>
        transaction
          .delete(variablesTable)
          .where(eq(variablesTable.id, variableId)),
      );
      await reloadVariables();
    },
  };
}
