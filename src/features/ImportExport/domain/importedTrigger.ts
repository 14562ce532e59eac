import { MAX_CATEGORY_NAME_LENGTH } from "@/features/Triggers/domain/categories";
import type { Trigger } from "@/features/Triggers/domain/models";

import type { ImportedContent } from "./sourceFile";

export type ImportedEntry = ImportedContent & { label: string };

export interface ImportedTrigger {
  keyword: string;
  normalizedKeyword: string;
  /** Empty for no category. */
  category: string;
  entries: ImportedEntry[];
}

export type ConflictResolution = "skip" | "replace" | "append";

export function truncateCategoryName(name: string): string {
  return name.length <= MAX_CATEGORY_NAME_LENGTH
    ? name
    : Array.from(name).slice(0, MAX_CATEGORY_NAME_LENGTH).join("").trim();
}

export function getEntryValue(entry: ImportedContent): string {
  return entry.kind === "text" ? entry.text : entry.url;
}

/** Equal for identical entries. */
function getEntryKey(entry: ImportedEntry): string {
  return JSON.stringify([entry.kind, entry.label, getEntryValue(entry)]);
}

export function removeDuplicateEntries(
  entries: readonly ImportedEntry[],
): ImportedEntry[] {
  return [
    ...new Map(entries.map((entry) => [getEntryKey(entry), entry])).values(),
  ];
}

/** The `entries` that `stored` does not have yet. */
export function findNewEntries(
  entries: readonly ImportedEntry[],
  stored: Trigger,
): ImportedEntry[] {
  const storedKeys = new Set(
    stored.entries.map((entry) =>
      entry.kind === "text" || entry.kind === "link" ? getEntryKey(entry) : "",
    ),
  );
  return entries.filter((entry) => !storedKeys.has(getEntryKey(entry)));
}
