import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";

import { type KeywordFormatError, validateKeywordFormat } from "./keyword";
import { findTriggerByKeyword, type LibraryState } from "./libraryState";
import { normalizeUrl } from "./link";
import type { Entry, TriggerDraft } from "./models";
import { findReferringTriggers, formatReference } from "./references";

export const MAX_REMAINING_USES = 9999;

export type KeywordError = KeywordFormatError | "taken" | "notReferenceable";
export type EntryError =
  "textEmpty" | "textTooLong" | "urlInvalid" | "usesInvalid";

/** Empty when the draft is valid. */
export interface TriggerErrors {
  keyword?: KeywordError;
  remainingUses?: "usesInvalid";
  entries?: "noEntries" | EntryError;
}

export function isValidRemainingUses(remainingUses: number | null): boolean {
  return (
    remainingUses === null ||
    (Number.isInteger(remainingUses) &&
      remainingUses >= 1 &&
      remainingUses <= MAX_REMAINING_USES)
  );
}

export function validateEntry(entry: Entry): EntryError | null {
  if (entry.kind === "text" && entry.text === "") return "textEmpty";
  if (entry.kind === "text" && entry.text.length > MAX_TEXT_LENGTH)
    return "textTooLong";
  if (entry.kind === "link" && normalizeUrl(entry.url) === null)
    return "urlInvalid";
  return isValidRemainingUses(entry.remainingUses) ? null : "usesInvalid";
}

export function validateKeyword(
  state: LibraryState,
  triggerId: string,
  keyword: string,
): KeywordError | null {
  const formatError = validateKeywordFormat(keyword, state.prefix);
  if (formatError) return formatError;
  const owner = findTriggerByKeyword(state, keyword);
  if (owner && owner.id !== triggerId) return "taken";
  const breaksReferences =
    formatReference(keyword, state.prefix) === null &&
    findReferringTriggers(state, new Set([triggerId])).length > 0;
  return breaksReferences ? "notReferenceable" : null;
}

export function validateTrigger(
  state: LibraryState,
  draft: TriggerDraft,
): TriggerErrors {
  const errors: TriggerErrors = {};
  const keywordError = validateKeyword(state, draft.id, draft.keyword);
  if (keywordError) errors.keyword = keywordError;
  if (!isValidRemainingUses(draft.remainingUses))
    errors.remainingUses = "usesInvalid";
  const entryError =
    draft.entries.length === 0
      ? "noEntries"
      : draft.entries.map(validateEntry).find(Boolean);
  if (entryError) errors.entries = entryError;
  return errors;
}
