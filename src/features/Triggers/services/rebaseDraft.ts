import { shallow } from "zustand/vanilla/shallow";

import type { Entry, TriggerDraft } from "../domain/models";

/** Takes the `stored` value unless the user has changed it from `base`. */
function mergeValue<Value>(base: Value, edited: Value, stored: Value): Value {
  return shallow(edited, base) ? stored : edited;
}

function mergeEntries(
  base: readonly Entry[],
  edited: readonly Entry[],
  stored: readonly Entry[],
): Entry[] {
  const baseEntries = new Map(base.map((entry) => [entry.id, entry]));
  const storedEntries = new Map(stored.map((entry) => [entry.id, entry]));
  const knownIds = new Set([...base, ...edited].map(({ id }) => id));

  const mergedEntries = edited.flatMap((entry) => {
    const baseEntry = baseEntries.get(entry.id);
    const storedEntry = storedEntries.get(entry.id);
    if (!baseEntry) return entry;
    if (shallow(entry, baseEntry)) return storedEntry ?? [];
    if (!storedEntry) return entry;
    const remainingUses = mergeValue(
      baseEntry.remainingUses,
      entry.remainingUses,
      storedEntry.remainingUses,
    );
    return { ...entry, remainingUses };
  });
  return [...mergedEntries, ...stored.filter(({ id }) => !knownIds.has(id))];
}

/**
 * A three-way merge: applies to `draft` what an expansion or a share changed
 * between `base` and `stored`. The user's edits take precedence.
 */
export function rebaseDraft(
  base: TriggerDraft,
  draft: TriggerDraft,
  stored: TriggerDraft,
): TriggerDraft {
  const mergeField = <Name extends keyof TriggerDraft>(
    name: Name,
  ): TriggerDraft[Name] => mergeValue(base[name], draft[name], stored[name]);
  return {
    id: draft.id,
    keyword: mergeField("keyword"),
    categoryId: mergeField("categoryId"),
    favorite: mergeField("favorite"),
    remainingUses: mergeField("remainingUses"),
    entries: mergeEntries(base.entries, draft.entries, stored.entries),
  };
}
