import { createId } from "@/common/utils/createId";

import { MAX_KEYWORD_LENGTH, removePrefix } from "./keyword";
import { findTriggerByKeyword, type LibraryState } from "./libraryState";
import type { Trigger, TriggerDraft } from "./models";

/**
 * `copyMarker` goes before the stem: a keyword that only extended the original
 * would stop the original from expanding at once.
 */
function findDuplicateKeyword(
  state: LibraryState,
  originalKeyword: string,
  copyMarker: string,
): string {
  const stem = removePrefix(originalKeyword, state.prefix) ?? originalKeyword;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const marker = copyNumber === 1 ? copyMarker : `${copyMarker}${copyNumber}`;
    const keyword = Array.from(`${state.prefix}${marker}-${stem}`)
      .slice(0, MAX_KEYWORD_LENGTH)
      .join("");
    if (!findTriggerByKeyword(state, keyword)) return keyword;
  }
}

/** File entries share the original's file, which stays while either refers to it. */
export function createDuplicateDraft(
  state: LibraryState,
  trigger: Trigger,
  copyMarker: string,
): TriggerDraft {
  return {
    id: createId(),
    keyword: findDuplicateKeyword(state, trigger.keyword, copyMarker),
    categoryId: trigger.categoryId,
    favorite: trigger.favorite,
    remainingUses: trigger.remainingUses,
    entries: trigger.entries.map((entry) => ({ ...entry, id: createId() })),
  };
}
