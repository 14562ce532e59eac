import { countCharacters, normalizeKeyword } from "@/common/utils/text";
import { findTokens } from "@/features/Templates/domain/findTokens";
import { formatToken } from "@/features/Templates/domain/writeTemplate";
import {
  MAX_KEYWORD_LENGTH,
  removePrefix,
} from "@/features/Triggers/domain/keyword";
import {
  applyLibraryChange,
  EMPTY_LIBRARY,
  type LibraryChange,
  type LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";
import {
  findReferencedTrigger,
  rewriteReferences,
} from "@/features/Triggers/domain/references";

export interface PrefixConflict {
  /** The keyword as it is stored, with the current prefix. */
  keyword: string;
  reason: "tooLong" | "duplicate" | "brokenReference";
}

export type PrefixPlan =
  | { status: "ready"; change: LibraryChange }
  | { status: "blocked"; conflicts: PrefixConflict[] };

interface Rename {
  previousKeyword: string;
  trigger: Trigger;
}

export function replacePrefix(
  keyword: string,
  previousPrefix: string,
  prefix: string,
): string {
  return prefix + (removePrefix(keyword, previousPrefix) ?? keyword);
}

function renameTriggers(state: LibraryState, prefix: string): Rename[] {
  return Array.from(state.triggers.values(), (trigger) => {
    const keyword = replacePrefix(trigger.keyword, state.prefix, prefix);
    const normalizedKeyword = normalizeKeyword(keyword);
    return {
      previousKeyword: trigger.keyword,
      trigger: { ...trigger, keyword, normalizedKeyword },
    };
  });
}

/** Duplicates arise when normalization merges `prefix` with the next character. */
function findKeywordConflicts(renames: readonly Rename[]): PrefixConflict[] {
  const keywordCounts = new Map<string, number>();
  for (const { trigger } of renames) {
    const count = keywordCounts.get(trigger.normalizedKeyword) ?? 0;
    keywordCounts.set(trigger.normalizedKeyword, count + 1);
  }
  const conflicts: PrefixConflict[] = [];
  for (const { previousKeyword: keyword, trigger } of renames) {
    if (countCharacters(trigger.keyword) > MAX_KEYWORD_LENGTH)
      conflicts.push({ keyword, reason: "tooLong" });
    else if (keywordCounts.get(trigger.normalizedKeyword) !== 1)
      conflicts.push({ keyword, reason: "duplicate" });
  }
  return conflicts;
}

function isValidReference(reference: string): boolean {
  const source = formatToken({ type: "trigger", reference });
  return findTokens(source)[0]?.endIndex === source.length;
}

/**
 * The reference that resolves in `nextState` as `reference` does in `state`,
 * to the same trigger or to none. Null when the token syntax can hold none.
 */
function convertReference(
  state: LibraryState,
  nextState: LibraryState,
  reference: string,
): string | null {
  const target = findReferencedTrigger(state, reference);
  let candidate =
    removePrefix(target?.keyword ?? reference, state.prefix) || reference;
  while (isValidReference(candidate)) {
    if (findReferencedTrigger(nextState, candidate)?.id === target?.id)
      return candidate;
    // `candidate` names another trigger under the new prefix.
    candidate = nextState.prefix + candidate;
  }
  return null;
}

/** Rewrites every keyword and reference for a valid `prefix`, or lists the conflicts. */
export function planPrefixChange(
  state: LibraryState,
  prefix: string,
): PrefixPlan {
  const renames = renameTriggers(state, prefix);
  const conflicts = findKeywordConflicts(renames);
  if (conflicts.length > 0) return { status: "blocked", conflicts };

  const nextState = applyLibraryChange(EMPTY_LIBRARY, {
    prefix,
    savedTriggers: renames.map(({ trigger }) => trigger),
  });
  const brokenKeywords = new Set<string>();
  const savedTriggers = renames.map(({ previousKeyword, trigger }) =>
    rewriteReferences(trigger, (reference) => {
      const converted = convertReference(state, nextState, reference);
      if (converted === null) brokenKeywords.add(previousKeyword);
      return converted;
    }),
  );
  if (brokenKeywords.size === 0)
    return { status: "ready", change: { prefix, savedTriggers } };
  return {
    status: "blocked",
    conflicts: Array.from(brokenKeywords, (keyword) => ({
      keyword,
      reason: "brokenReference",
    })),
  };
}
