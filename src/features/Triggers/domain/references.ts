import { normalizeKeyword } from "@/common/utils/text";
import type { TemplateSource } from "@/features/Templates/domain/flattenTemplate";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import { replaceTokens } from "@/features/Templates/domain/writeTemplate";

import { removePrefix } from "./keyword";
import { findTriggerByKeyword, type LibraryState } from "./libraryState";
import type { Entry, Trigger } from "./models";

/** Resolves the `k` of `{trigger:k}`, which may omit the prefix. */
export function findReferencedTrigger(
  state: LibraryState,
  reference: string,
): Trigger | undefined {
  return (
    findTriggerByKeyword(state, reference) ??
    findTriggerByKeyword(state, state.prefix + reference)
  );
}

/** The reference to write for `keyword`; null when the token syntax cannot hold it. */
export function formatReference(
  keyword: string,
  prefix: string,
): string | null {
  const stem = removePrefix(keyword, prefix) ?? keyword;
  // A stem that starts with the prefix could be read as another keyword.
  const reference = normalizeKeyword(stem).startsWith(normalizeKeyword(prefix))
    ? keyword
    : stem;
  return reference.includes("}") ? null : reference;
}

/** Returns null for a file entry, which has no text. */
export function getTemplateSource(
  triggerId: string,
  entry: Entry,
): TemplateSource | null {
  if (entry.kind === "text")
    return { triggerId, text: entry.text, isLiteral: false };
  if (entry.kind === "link")
    return { triggerId, text: entry.url, isLiteral: true };
  return null;
}

/** What `{trigger:reference}` inserts: that trigger's first entry. */
export function resolveReference(
  state: LibraryState,
  reference: string,
): TemplateSource | null {
  const trigger = findReferencedTrigger(state, reference);
  const firstEntry = trigger?.entries[0];
  return firstEntry ? getTemplateSource(trigger.id, firstEntry) : null;
}

function listReferences(entry: Entry): string[] {
  // The substring test spares parsing most of a large library.
  if (entry.kind !== "text" || !entry.text.includes("{trigger:")) return [];
  return parseTemplate(entry.text).flatMap((segment) =>
    segment.type === "trigger" ? [segment.reference] : [],
  );
}

/** The triggers outside `triggerIds` that refer to one of them. */
export function findReferringTriggers(
  state: LibraryState,
  triggerIds: ReadonlySet<string>,
): Trigger[] {
  const isTarget = (reference: string): boolean =>
    triggerIds.has(findReferencedTrigger(state, reference)?.id ?? "");
  const hasReference = (entry: Entry): boolean =>
    listReferences(entry).some(isTarget);
  return [...state.triggers.values()].filter(
    (trigger) =>
      trigger.entries.some(hasReference) && !triggerIds.has(trigger.id),
  );
}

/** Rewrites each reference for which `getReference` returns a new one. */
export function rewriteReferences(
  trigger: Trigger,
  getReference: (reference: string) => string | null,
): Trigger {
  const entries = trigger.entries.map((entry) => {
    if (entry.kind !== "text") return entry;
    const text = replaceTokens(entry.text, (token) => {
      const reference =
        token.type === "trigger" ? getReference(token.reference) : null;
      return reference === null ? null : { type: "trigger", reference };
    });
    return { ...entry, text };
  });
  return { ...trigger, entries };
}
