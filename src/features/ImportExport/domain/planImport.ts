import { createId } from "@/common/utils/createId";
import { normalizeKeyword } from "@/common/utils/text";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import type {
  Category,
  Entry,
  Trigger,
} from "@/features/Triggers/domain/models";
import { createTrigger } from "@/features/Triggers/domain/planTriggerSave";

import {
  type ConflictResolution,
  findNewEntries,
  type ImportedEntry,
  type ImportedTrigger,
} from "./importedTrigger";
import type { SourceVariable } from "./sourceFile";

/** What the user chose to import. */
export interface ImportSelection {
  triggers: readonly ImportedTrigger[];
  /** By normalized keyword. A conflict with no resolution is skipped. */
  resolutions: ReadonlyMap<string, ConflictResolution>;
  variables: readonly SourceVariable[];
  categories: readonly string[];
}

export interface ImportChange {
  savedTriggers: Trigger[];
  savedCategories: Category[];
}

function createEntry(entry: ImportedEntry): Entry {
  return { ...entry, id: createId(), remainingUses: null };
}

/** The entries that `stored` has after the import; null when it is unchanged. */
function resolveConflict(
  stored: Trigger,
  { entries }: ImportedTrigger,
  resolution: ConflictResolution,
): Entry[] | null {
  const newEntries = findNewEntries(entries, stored);
  if (resolution === "skip" || newEntries.length === 0) return null;
  return resolution === "replace"
    ? entries.map(createEntry)
    : [...stored.entries, ...newEntries.map(createEntry)];
}

export function planImport(
  state: LibraryState,
  selection: ImportSelection,
  timestamp: number,
): ImportChange {
  const savedCategories: Category[] = [];
  const categoryIds = new Map(
    state.categories.map(({ id, name }) => [normalizeKeyword(name), id]),
  );
  const firstSortIndex = (state.categories.at(-1)?.sortIndex ?? -1) + 1;

  const findOrCreateCategory = (name: string): string | null => {
    if (name === "") return null;
    const existingId = categoryIds.get(normalizeKeyword(name));
    if (existingId) return existingId;
    const id = createId();
    const sortIndex = firstSortIndex + savedCategories.length;
    categoryIds.set(normalizeKeyword(name), id);
    savedCategories.push({ id, name, sortIndex });
    return id;
  };
  selection.categories.forEach(findOrCreateCategory);

  const savedTriggers: Trigger[] = [];
  for (const imported of selection.triggers) {
    const { keyword, normalizedKeyword, category } = imported;
    const stored = state.triggersByNormalizedKeyword.get(normalizedKeyword);
    if (!stored) {
      const draft = {
        id: createId(),
        keyword,
        categoryId: findOrCreateCategory(category),
        favorite: false,
        remainingUses: null,
        entries: imported.entries.map(createEntry),
      };
      const sortIndex = state.nextSortIndex + savedTriggers.length;
      savedTriggers.push(createTrigger(draft, sortIndex, timestamp));
      continue;
    }
    const resolution = selection.resolutions.get(normalizedKeyword) ?? "skip";
    const entries = resolveConflict(stored, imported, resolution);
    if (!entries) continue;
    savedTriggers.push({
      ...stored,
      entries,
      categoryId: stored.categoryId ?? findOrCreateCategory(category),
      updatedAt: timestamp,
    });
  }
  return { savedTriggers, savedCategories };
}
