import { normalizeKeyword } from "@/common/utils/text";
import { flattenTemplate } from "@/features/Templates/domain/flattenTemplate";
import type { Variable } from "@/features/Templates/domain/variable";
import type {
  LibraryChange,
  LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";
import {
  getTemplateSource,
  resolveReference,
} from "@/features/Triggers/domain/references";
import { countVariableUsage } from "@/features/Triggers/domain/variableUsage";

import type { ImportChange } from "./planImport";

/** What an import wrote, and the library before it. */
export interface ImportRecord extends ImportChange {
  addedVariables: readonly Variable[];
  previousState: LibraryState;
}

// Choosing a category or a favorite does not change `updatedAt`.
const EDITED_FIELDS = [
  "updatedAt",
  "keyword",
  "categoryId",
  "favorite",
] as const;

function listNestedIds(state: LibraryState, trigger: Trigger): string[] {
  return trigger.entries.flatMap((entry) => {
    const source = getTemplateSource(trigger.id, entry);
    const template =
      source &&
      flattenTemplate(source, (reference) =>
        resolveReference(state, reference),
      );
    return template?.nestedTriggerIds ?? [];
  });
}

/** The triggers created or edited since the import, and the added ones they nest. */
function findKeptIds(
  state: LibraryState,
  { savedTriggers, previousState }: ImportRecord,
): Set<string> {
  const savedById = new Map(savedTriggers.map((saved) => [saved.id, saved]));
  const keptIds = new Set<string>();
  for (const current of state.triggers.values()) {
    const original =
      savedById.get(current.id) ?? previousState.triggers.get(current.id);
    if (EDITED_FIELDS.every((field) => current[field] === original?.[field]))
      continue;
    keptIds.add(current.id);
    for (const id of listNestedIds(state, current))
      if (!previousState.triggers.has(id)) keptIds.add(id);
  }
  return keptIds;
}

/** Reverts an import, except what was edited since and what that depends on. */
export function planImportUndo(
  state: LibraryState,
  variables: readonly Variable[],
  record: ImportRecord,
): LibraryChange & { deletedVariableIds: string[] } {
  const keptIds = findKeptIds(state, record);
  const savedTriggers: Trigger[] = [];
  const deletedTriggerIds: string[] = [];
  const remainingTriggers = new Map(state.triggers);
  for (const { id } of record.savedTriggers) {
    const current = state.triggers.get(id);
    if (!current || keptIds.has(id)) continue;
    const previous = record.previousState.triggers.get(id);
    if (!previous) {
      deletedTriggerIds.push(id);
      remainingTriggers.delete(id);
      continue;
    }
    const { entries, categoryId, updatedAt } = previous;
    const restored = { ...current, entries, categoryId, updatedAt };
    savedTriggers.push(restored);
    remainingTriggers.set(id, restored);
  }

  const usedCategoryIds = new Set(
    Array.from(remainingTriggers.values(), ({ categoryId }) => categoryId),
  );
  const namesById = new Map(state.categories.map(({ id, name }) => [id, name]));
  const deletedCategoryIds = record.savedCategories
    .filter(
      ({ id, name }) => namesById.get(id) === name && !usedCategoryIds.has(id),
    )
    .map(({ id }) => id);

  const usageCounts = countVariableUsage(
    [...keptIds].flatMap((id) => state.triggers.get(id) ?? []),
  );
  const variablesById = new Map(
    variables.map((variable) => [variable.id, variable]),
  );
  const deletedVariableIds = record.addedVariables
    .filter(({ id, name, value }) => {
      const current = variablesById.get(id);
      const isUnedited = current?.name === name && current.value === value;
      return isUnedited && !usageCounts.has(normalizeKeyword(name));
    })
    .map(({ id }) => id);

  return {
    savedTriggers,
    deletedTriggerIds,
    deletedCategoryIds,
    deletedVariableIds,
  };
}
