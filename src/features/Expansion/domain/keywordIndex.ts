import { normalizeKeyword } from "@/common/utils/text";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

// A prefix and 32 characters, each of which may be typed as several code units.
const MAX_CANDIDATE_LENGTH = 112;

export interface KeywordIndex {
  normalizedPrefix: string;
  triggersByNormalizedKeyword: ReadonlyMap<string, Trigger>;
  /** The normalized keywords in code unit order, for binary search. */
  sortedKeywords: readonly string[];
}

/** Text that starts with the prefix and ends at the caret. */
export interface Candidate {
  startIndex: number;
  normalizedText: string;
}

export interface KeywordMatch {
  trigger: Trigger;
  startIndex: number;
  endIndex: number;
  /** A longer keyword that starts here or earlier could still be completed. */
  isWaiting: boolean;
}

/** Pass `sortedKeywords` of the previous index when no keyword has changed. */
export function buildKeywordIndex(
  { prefix, triggersByNormalizedKeyword }: LibraryState,
  sortedKeywords: readonly string[] = Array.from(
    triggersByNormalizedKeyword.keys(),
  ).sort(),
): KeywordIndex {
  return {
    normalizedPrefix: normalizeKeyword(prefix),
    triggersByNormalizedKeyword,
    sortedKeywords,
  };
}

/** The index of the first keyword that sorts after `text`. */
function findUpperBound(
  { sortedKeywords }: KeywordIndex,
  text: string,
): number {
  let lowIndex = 0;
  let highIndex = sortedKeywords.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((sortedKeywords[middleIndex] ?? "") > text) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** The keywords that extend `normalizedText`, which sort directly after it. */
export function listLongerKeywords(
  index: KeywordIndex,
  normalizedText: string,
): string[] {
  return index.sortedKeywords.slice(
    findUpperBound(index, normalizedText),
    findUpperBound(index, `${normalizedText}\uffff`),
  );
}

function hasLongerKeyword(
  index: KeywordIndex,
  normalizedText: string,
): boolean {
  const nextKeyword =
    index.sortedKeywords[findUpperBound(index, normalizedText)];
  return nextKeyword?.startsWith(normalizedText) ?? false;
}

/** Whether a keyword equals `normalizedText` or starts with it. */
export function isKeywordStart(
  index: KeywordIndex,
  normalizedText: string,
): boolean {
  return (
    index.triggersByNormalizedKeyword.has(normalizedText) ||
    hasLongerKeyword(index, normalizedText)
  );
}

/** Lists the candidates in the word before `caretIndex`, longest first. */
export function listCandidates(
  { normalizedPrefix }: KeywordIndex,
  text: string,
  caretIndex: number,
): Candidate[] {
  const recentText = text.slice(
    caretIndex > MAX_CANDIDATE_LENGTH ? caretIndex - MAX_CANDIDATE_LENGTH : 0,
    caretIndex,
  );
  const candidates: Candidate[] = [];
  // Normalization can change the length, so each suffix is normalized separately.
  for (
    let suffix = recentText.slice(recentText.lastIndexOf(" ") + 1);
    suffix !== "";
    suffix = suffix.slice(1)
  ) {
    const normalizedText = normalizeKeyword(suffix);
    const prefixIndex = normalizedText.indexOf(normalizedPrefix);
    if (prefixIndex === -1) break;
    if (prefixIndex === 0 && !/\s/.test(suffix)) {
      const startIndex = caretIndex - suffix.length;
      candidates.push({ startIndex, normalizedText });
    }
  }
  return candidates;
}

/** Finds the longest keyword that ends at `caretIndex`. */
export function findMatch(
  index: KeywordIndex,
  text: string,
  caretIndex: number,
): KeywordMatch | null {
  const candidates = listCandidates(index, text, caretIndex);
  if (candidates.length === 0) return null;

  let isWaiting = false;
  for (const { startIndex, normalizedText } of candidates) {
    isWaiting ||= hasLongerKeyword(index, normalizedText);
    const trigger = index.triggersByNormalizedKeyword.get(normalizedText);
    if (trigger)
      return { trigger, startIndex, endIndex: caretIndex, isWaiting };
  }
  return null;
}
