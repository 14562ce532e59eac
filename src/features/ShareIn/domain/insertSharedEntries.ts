import type { Entry } from "@/features/Triggers/domain/models";

/**
 * Appends `sharedEntries`, or puts them in place of the entry with
 * `replacedEntryId`. The first then inherits that entry's remaining uses and,
 * unless it has its own, its label.
 */
export function insertSharedEntries(
  entries: readonly Entry[],
  sharedEntries: readonly Entry[],
  replacedEntryId: string | null,
): Entry[] {
  if (!entries.some(({ id }) => id === replacedEntryId))
    return [...entries, ...sharedEntries];
  return entries.flatMap((entry) => {
    if (entry.id !== replacedEntryId) return [entry];
    const { label, remainingUses } = entry;
    return sharedEntries.map((sharedEntry, index) =>
      index === 0
        ? { ...sharedEntry, label: sharedEntry.label || label, remainingUses }
        : sharedEntry,
    );
  });
}
