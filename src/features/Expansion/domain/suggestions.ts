import { countCharacters, normalizeKeyword } from "@/common/utils/text";
import type { Trigger } from "@/features/Triggers/domain/models";

import {
  type Candidate,
  isKeywordStart,
  type KeywordIndex,
  type KeywordMatch,
  listCandidates,
  listLongerKeywords,
} from "./keywordIndex";

const MAX_SUGGESTION_COUNT = 8;
const MAX_QUERY_LENGTH = 32;

export interface Suggestion {
  trigger: Trigger;
  /** Where the text starts that choosing this suggestion replaces. */
  startIndex: number;
}

const searchTexts = new WeakMap<Trigger, string>();

/** The keyword without its prefix and the entry labels, normalized, one per line. */
function getSearchText(trigger: Trigger, prefixLength: number): string {
  let searchText = searchTexts.get(trigger);
  if (searchText === undefined) {
    searchText = trigger.normalizedKeyword.slice(prefixLength);
    for (const { label } of trigger.entries)
      if (label !== "") searchText += `\n${normalizeKeyword(label)}`;
    searchTexts.set(trigger, searchText);
  }
  return searchText;
}

function compareTriggers(first: Trigger, second: Trigger): number {
  if (first.favorite !== second.favorite) return first.favorite ? -1 : 1;
  return (
    second.useCount - first.useCount ||
    (first.normalizedKeyword < second.normalizedKeyword ? -1 : 1)
  );
}

/** Keeping only the best few avoids sorting the library on each keystroke. */
function keepIfAmongBest(bestTriggers: Trigger[], trigger: Trigger): void {
  const lastTrigger = bestTriggers[MAX_SUGGESTION_COUNT - 1];
  if (lastTrigger && compareTriggers(trigger, lastTrigger) > 0) return;
  bestTriggers.push(trigger);
  bestTriggers.sort(compareTriggers).splice(MAX_SUGGESTION_COUNT);
}

function findLongerTriggers(index: KeywordIndex, typedText: string): Trigger[] {
  const bestTriggers: Trigger[] = [];
  for (const keyword of listLongerKeywords(index, typedText)) {
    const trigger = index.triggersByNormalizedKeyword.get(keyword);
    if (trigger) keepIfAmongBest(bestTriggers, trigger);
  }
  return bestTriggers;
}

function findContainingTriggers(
  index: KeywordIndex,
  typedText: string,
): Trigger[] {
  const prefixLength = index.normalizedPrefix.length;
  const query = typedText.slice(prefixLength);
  const bestTriggers: Trigger[] = [];
  for (const trigger of index.triggersByNormalizedKeyword.values()) {
    if (
      getSearchText(trigger, prefixLength).includes(query) &&
      !trigger.normalizedKeyword.startsWith(typedText)
    )
      keepIfAmongBest(bestTriggers, trigger);
  }
  return bestTriggers;
}

function rankTriggers(index: KeywordIndex, typedText: string): Trigger[] {
  const query = typedText.slice(index.normalizedPrefix.length);
  if (countCharacters(query) > MAX_QUERY_LENGTH) return [];

  const exactTrigger = index.triggersByNormalizedKeyword.get(typedText);
  const triggers = exactTrigger ? [exactTrigger] : [];
  triggers.push(...findLongerTriggers(index, typedText));
  if (triggers.length < MAX_SUGGESTION_COUNT)
    triggers.push(...findContainingTriggers(index, typedText));
  return triggers.slice(0, MAX_SUGGESTION_COUNT);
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
