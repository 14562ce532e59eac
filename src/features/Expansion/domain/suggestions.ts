import { countCharacters, normalizeKeyword } from "@/common/utils/text";
import type { Entry, Trigger } from "@/features/Triggers/domain/models";

import {
  type Candidate,
  isKeywordStart,
  type KeywordIndex,
  type KeywordMatch,
  listCandidates,
} from "./keywordIndex";

const MAX_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 32;

const EXACT_GROUP = 0;
const STARTS_WITH_GROUP = 1;
const CONTAINS_GROUP = 2;

export interface Suggestion {
  trigger: Trigger;
  /** Where the text starts that choosing this suggestion replaces. */
  startIndex: number;
}

interface RankedTrigger {
  trigger: Trigger;
  group: number;
}

const normalizedLabels = new WeakMap<Entry, string>();

function labelContains(entry: Entry, query: string): boolean {
  if (entry.label === "") return false;
  let label = normalizedLabels.get(entry);
  if (label === undefined) {
    label = normalizeKeyword(entry.label);
    normalizedLabels.set(entry, label);
  }
  return label.includes(query);
}

function compareRanks(first: RankedTrigger, second: RankedTrigger): number {
  return (
    first.group - second.group ||
    Number(second.trigger.favorite) - Number(first.trigger.favorite) ||
    second.trigger.useCount - first.trigger.useCount ||
    (first.trigger.normalizedKeyword < second.trigger.normalizedKeyword
      ? -1
      : 1)
  );
}

function rankTriggers(index: KeywordIndex, typedText: string): Trigger[] {
  const prefixLength = index.normalizedPrefix.length;
  const query = typedText.slice(prefixLength);
  if (countCharacters(query) > MAX_QUERY_LENGTH) return [];

  const hasMatchingLabel = (entry: Entry): boolean =>
    labelContains(entry, query);

  // Keeping only the best few avoids sorting the library on each keystroke.
  const bestRanks: RankedTrigger[] = [];
  for (const trigger of index.triggersByNormalizedKeyword.values()) {
    const { normalizedKeyword, entries } = trigger;
    const lastRank = bestRanks[MAX_SUGGESTION_COUNT - 1];
    let group = CONTAINS_GROUP;
    if (normalizedKeyword.startsWith(typedText))
      group = normalizedKeyword === typedText ? EXACT_GROUP : STARTS_WITH_GROUP;
    if (lastRank && group > lastRank.group) continue;
    const isMatch =
      group !== CONTAINS_GROUP ||
      normalizedKeyword.includes(query, prefixLength) ||
      entries.some(hasMatchingLabel);
    if (!isMatch) continue;

    const rank = { trigger, group };
    if (lastRank && compareRanks(rank, lastRank) > 0) continue;
    bestRanks.push(rank);
    bestRanks.sort(compareRanks).splice(MAX_SUGGESTION_COUNT);
  }
  return bestRanks.map(({ trigger }) => trigger);
}

/** A word can hold the prefix more than once, as in `::a::b`. */
function selectCandidate(
  index: KeywordIndex,
  candidates: Candidate[],
  waitingMatch: KeywordMatch | null,
): Candidate | undefined {
  return (
    candidates.find(({ startIndex, normalizedText }) =>
      waitingMatch
        ? startIndex === waitingMatch.startIndex
        : isKeywordStart(index, normalizedText),
    ) ?? candidates.at(-1)
  );
}

export function findSuggestions(
  index: KeywordIndex,
  text: string,
  caretIndex: number,
  waitingMatch: KeywordMatch | null,
): Suggestion[] {
  const candidates = listCandidates(index, text, caretIndex);
  const selected = selectCandidate(index, candidates, waitingMatch);
  if (!selected) return [];

  return rankTriggers(index, selected.normalizedText).map((trigger) => {
    const { startIndex } =
      candidates.find(({ normalizedText }) =>
        trigger.normalizedKeyword.startsWith(normalizedText),
      ) ?? selected;
    return { trigger, startIndex: Math.min(startIndex, selected.startIndex) };
  });
}
