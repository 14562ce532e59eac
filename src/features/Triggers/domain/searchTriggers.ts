import {
  normalizeSearchText,
  parseSearchTerms,
} from "@/common/utils/searchText";

import type { Entry, Trigger } from "./models";

/** How many documents can be built well within one frame. */
export const SEARCH_WARMUP_BATCH_SIZE = 250;

interface SearchDocument {
  trigger: Trigger;
  keyword: string;
  /** The keyword, then each entry's label and content. */
  fullText: string;
}

// A trigger is immutable, so a cached document never becomes stale.
const documentCache = new WeakMap<Trigger, SearchDocument>();

function getEntryContent(entry: Entry): string {
  if (entry.kind === "text") return entry.text;
  return entry.kind === "link" ? entry.url : entry.fileName;
}

/** Caches its result: call it ahead of a search to make the first one fast. */
export function getSearchDocument(trigger: Trigger): SearchDocument {
  const cachedDocument = documentCache.get(trigger);
  if (cachedDocument) return cachedDocument;
  const entryTexts = trigger.entries.map(
    (entry) => `${entry.label}\n${getEntryContent(entry)}`,
  );
  const document = {
    trigger,
    keyword: normalizeSearchText(trigger.keyword),
    fullText: normalizeSearchText([trigger.keyword, ...entryTexts].join("\n")),
  };
  documentCache.set(trigger, document);
  return document;
}

/**
 * The triggers that contain every word of `query`, ignoring case and accents.
 * Those whose keyword has the first word come first; each group keeps the
 * order of `triggers`.
 */
export function searchTriggers(
  triggers: readonly Trigger[],
  query: string,
): readonly Trigger[] {
  const terms = parseSearchTerms(query);
  const [firstTerm] = terms;
  if (firstTerm === undefined) return triggers;

  // One pass a term: each later pass sees only what the earlier ones matched.
  let matches = triggers.map(getSearchDocument);
  for (const term of terms)
    matches = matches.filter(({ fullText }) => fullText.includes(term));

  const keywordMatches: Trigger[] = [];
  const contentMatches: Trigger[] = [];
  for (const { trigger, keyword } of matches) {
    if (keyword.includes(firstTerm)) keywordMatches.push(trigger);
    else contentMatches.push(trigger);
  }
  return keywordMatches.concat(contentMatches);
}
