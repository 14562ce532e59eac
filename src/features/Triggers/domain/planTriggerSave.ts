import { normalizeKeyword } from "@/common/utils/text";

import type { LibraryChange, LibraryState } from "./libraryState";
import type { Trigger, TriggerDraft } from "./models";
import {
  findReferencedTrigger,
  findReferringTriggers,
  formatReference,
  rewriteReferences,
} from "./references";

export function createTrigger(
  draft: TriggerDraft,
  sortIndex: number,
  timestamp: number,
): Trigger {
  return {
    id: draft.id,
    keyword: draft.keyword,
    normalizedKeyword: normalizeKeyword(draft.keyword),
    categoryId: draft.categoryId,
    favorite: draft.favorite,
    sortIndex,
    useCount: 0,
    lastUsedAt: null,
    remainingUses: draft.remainingUses,
    createdAt: timestamp,
    updatedAt: timestamp,
    entries: draft.entries,
  };
}

/** Creates or updates the trigger of a valid `draft`. A rename updates references. */
export function planTriggerSave(
  state: LibraryState,
  draft: TriggerDraft,
  timestamp: number,
): LibraryChange {
  const categoryId =
    state.categories.find(({ id }) => id === draft.categoryId)?.id ?? null;
  const created = createTrigger(
    { ...draft, categoryId },
    state.nextSortIndex,
    timestamp,
  );
  const stored = state.triggers.get(draft.id);
  if (!stored) return { savedTriggers: [created] };

  const { sortIndex, useCount, lastUsedAt, createdAt } = stored;
  const updated = { ...created, sortIndex, useCount, lastUsedAt, createdAt };
  if (updated.normalizedKeyword === stored.normalizedKeyword)
    return { savedTriggers: [updated] };

  const newReference = formatReference(updated.keyword, state.prefix);
  const getReference = (reference: string): string | null =>
    findReferencedTrigger(state, reference) === stored ? newReference : null;
  return {
    savedTriggers: [
      updated,
      ...findReferringTriggers(state, new Set([stored.id])),
    ].map((trigger) => rewriteReferences(trigger, getReference)),
  };
}
