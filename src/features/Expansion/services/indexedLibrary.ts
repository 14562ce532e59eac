import {
  applyLibraryChange,
  type LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";
import type { Library } from "@/features/Triggers/services/library";

import { buildKeywordIndex, type KeywordIndex } from "../domain/keywordIndex";

export interface IndexedLibrary {
  state: LibraryState;
  index: KeywordIndex;
}

function joinKeywords(triggers: readonly Trigger[]): string {
  return triggers.map(({ normalizedKeyword }) => normalizedKeyword).join(" ");
}

/** Returns a getter of the library and its index, which every write updates. */
export function indexLibrary(library: Library): () => IndexedLibrary {
  const indexState = (sortedKeywords?: readonly string[]): IndexedLibrary => {
    const state = library.store.getState();
    return { state, index: buildKeywordIndex(state, sortedKeywords) };
  };
  let current = indexState();
  library.onTriggersChanged(({ removedTriggers, addedTriggers }) => {
    // Each use saves its trigger, which must not sort the keywords again.
    const keepsKeywords =
      joinKeywords(removedTriggers) === joinKeywords(addedTriggers);
    current = indexState(
      keepsKeywords ? current.index.sortedKeywords : undefined,
    );
  });
  return () => current;
}

/** Adds `trigger` to what `getLibrary` returns, unless its keyword is taken. */
export function addUnstoredTrigger(
  getLibrary: () => IndexedLibrary,
  trigger: Trigger,
): () => IndexedLibrary {
  let cache: { base: IndexedLibrary; extended: IndexedLibrary } | null = null;
  return () => {
    const base = getLibrary();
    if (base.state.triggersByNormalizedKeyword.has(trigger.normalizedKeyword))
      return base;
    if (cache?.base !== base) {
      const state = applyLibraryChange(base.state, {
        savedTriggers: [trigger],
      });
      cache = { base, extended: { state, index: buildKeywordIndex(state) } };
    }
    return cache.extended;
  };
}
