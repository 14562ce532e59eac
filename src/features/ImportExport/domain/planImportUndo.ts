import type {
  LibraryChange,
  LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

import type { ImportChange } from "./planImport";

/**
 * Reverts `change`, which was applied to `previousState`. A trigger that the
 * user has edited or deleted since then is left as it is.
 */
export function planImportUndo(
  state: LibraryState,
  previousState: LibraryState,
  change: ImportChange,
): LibraryChange {
  const savedTriggers: Trigger[] = [];
  const deletedTriggerIds: string[] = [];
  const remainingTriggers = new Map(state.triggers);
  for (const { id, updatedAt } of change.savedTriggers) {
    const current = state.triggers.get(id);
    if (current?.updatedAt !== updatedAt) continue;
    const previous = previousState.triggers.get(id);
    if (!previous) {
      deletedTriggerIds.push(id);
      remainingTriggers.delete(id);
      continue;
    }
    const restored = {
      ...current,
      entries: previous.entries,
      categoryId: previous.categoryId === null ? null : current.categoryId,
      updatedAt: previous.updatedAt,
    };
    savedTriggers.push(restored);
    remainingTriggers.set(id, restored);
  }

  const usedCategoryIds = new Set(
    Array.from(remainingTriggers.values(), ({ categoryId }) => categoryId),
  );
  const deletedCategoryIds = change.savedCategories
    .map(({ id }) => id)
    .filter((id) => !usedCategoryIds.has(id));
  return { savedTriggers, deletedTriggerIds, deletedCategoryIds };
}
