import { normalizeKeyword } from "@/common/utils/text";

import type { Category, Trigger } from "./models";

export const DEFAULT_PREFIX = "::";

export interface LibraryState {
  prefix: string;
  /** By id, in no particular order. */
  triggers: ReadonlyMap<string, Trigger>;
  triggersByNormalizedKeyword: ReadonlyMap<string, Trigger>;
  /** Ordered by `sortIndex`. */
  categories: readonly Category[];
  /** Greater than the `sortIndex` of every trigger. */
  nextSortIndex: number;
}

/** One atomic write. A saved trigger or category replaces the one with its id. */
export interface LibraryChange {
  savedTriggers?: readonly Trigger[];
  deletedTriggerIds?: readonly string[];
  savedCategories?: readonly Category[];
  /** The change must also save the triggers that were in these categories. */
  deletedCategoryIds?: readonly string[];
  prefix?: string;
}

export const EMPTY_LIBRARY: LibraryState = {
  prefix: DEFAULT_PREFIX,
  triggers: new Map(),
  triggersByNormalizedKeyword: new Map(),
  categories: [],
  nextSortIndex: 0,
};

/** The stored triggers that `change` replaces or deletes. */
export function findReplacedTriggers(
  state: LibraryState,
  change: LibraryChange,
): Trigger[] {
  const { savedTriggers = [], deletedTriggerIds = [] } = change;
  return [...savedTriggers.map(({ id }) => id), ...deletedTriggerIds]
    .map((id) => state.triggers.get(id))
    .filter((trigger) => trigger !== undefined);
}

function applyCategoryChange(
  categories: readonly Category[],
  change: LibraryChange,
): readonly Category[] {
  const { savedCategories = [], deletedCategoryIds = [] } = change;
  const replacedIds = new Set([
    ...savedCategories.map(({ id }) => id),
    ...deletedCategoryIds,
  ]);
  if (replacedIds.size === 0) return categories;
  return [
    ...categories.filter(({ id }) => !replacedIds.has(id)),
    ...savedCategories,
  ].sort((first, second) => first.sortIndex - second.sortIndex);
}

export function applyLibraryChange(
  state: LibraryState,
  change: LibraryChange,
): LibraryState {
  const triggers = new Map(state.triggers);
  const triggersByNormalizedKeyword = new Map(
    state.triggersByNormalizedKeyword,
  );
  let { nextSortIndex } = state;
  for (const trigger of findReplacedTriggers(state, change)) {
    triggers.delete(trigger.id);
    triggersByNormalizedKeyword.delete(trigger.normalizedKeyword);
  }
  for (const trigger of change.savedTriggers ?? []) {
    triggers.set(trigger.id, trigger);
    triggersByNormalizedKeyword.set(trigger.normalizedKeyword, trigger);
    nextSortIndex = Math.max(nextSortIndex, trigger.sortIndex + 1);
  }
  return {
    prefix: change.prefix ?? state.prefix,
    triggers,
    triggersByNormalizedKeyword,
    categories: applyCategoryChange(state.categories, change),
    nextSortIndex,
  };
}

export function findTriggerByKeyword(
  state: LibraryState,
  keyword: string,
): Trigger | undefined {
  return state.triggersByNormalizedKeyword.get(normalizeKeyword(keyword));
}
