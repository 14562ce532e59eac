import { normalizeKeyword } from "@/common/utils/text";

import { validateKeywordFormat } from "./keyword";
import type { LibraryState } from "./libraryState";
import type { TriggerDraft } from "./models";

/** The shorter keyword expands only once the next character rules out the longer. */
interface KeywordOverlap {
  shorterKeyword: string;
  longerKeyword: string;
}

/** Prefers a pair in which the draft's own keyword is the delayed one. */
export function findKeywordOverlap(
  state: LibraryState,
  { id, keyword }: Pick<TriggerDraft, "id" | "keyword">,
): KeywordOverlap | null {
  if (validateKeywordFormat(keyword, state.prefix)) return null;
  const normalizedKeyword = normalizeKeyword(keyword);
  let overlap: KeywordOverlap | null = null;
  for (const other of state.triggers.values()) {
    if (other.id === id || other.normalizedKeyword === normalizedKeyword)
      continue;
    if (other.normalizedKeyword.startsWith(normalizedKeyword))
      return { shorterKeyword: keyword, longerKeyword: other.keyword };
    if (normalizedKeyword.startsWith(other.normalizedKeyword))
      overlap = { shorterKeyword: other.keyword, longerKeyword: keyword };
  }
  return overlap;
}
