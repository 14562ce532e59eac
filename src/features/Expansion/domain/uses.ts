import type {
  LibraryChange,
  LibraryState,
} from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

export interface Use {
  triggerId: string;
  entryId: string;
  /** The triggers whose first entry was inserted by nesting. */
  nestedTriggerIds: readonly string[];
}

/** What one use changed. `after` is null for a trigger that it deleted. */
export type UseRecord = readonly { before: Trigger; after: Trigger | null }[];

function decrementUses<Item extends { remainingUses: number | null }>(
  item: Item,
): Item {
  const { remainingUses } = item;
  return remainingUses === null
    ? item
    : { ...item, remainingUses: remainingUses - 1 };
}

function hasUsesLeft(item: { remainingUses: number | null }): boolean {
  return item.remainingUses === null || item.remainingUses > 0;
}

/** Returns null when the trigger or its last entry is used up. */
function consumeUse(trigger: Trigger, entryId?: string): Trigger | null {
  const entries = trigger.entries
    .map((entry) => (entry.id === entryId ? decrementUses(entry) : entry))
    .filter(hasUsesLeft);
  const consumed = decrementUses({ ...trigger, entries });
  return hasUsesLeft(consumed) && entries.length > 0 ? consumed : null;
}

function insertsTemporaryContent({ remainingUses, entries }: Trigger): boolean {
  return (remainingUses ?? entries[0]?.remainingUses ?? null) !== null;
}

/** Temporary uses count only when `isPremium`. */
export function computeUseRecord(
  { triggers }: LibraryState,
  { triggerId, entryId, nestedTriggerIds }: Use,
  { isPremium, timestamp }: { isPremium: boolean; timestamp: number },
): UseRecord {
  const nestedChanges = (isPremium ? nestedTriggerIds : [])
    .flatMap((id) => triggers.get(id) ?? [])
    .filter(insertsTemporaryContent)
    .map((before) => ({
      before,
      after: consumeUse(before, before.entries[0]?.id),
    }));

  const before = triggers.get(triggerId);
  if (!before) return nestedChanges;
  const used = {
    ...before,
    useCount: before.useCount + 1,
    lastUsedAt: timestamp,
  };
  const after = isPremium ? consumeUse(used, entryId) : used;
  return [{ before, after }, ...nestedChanges];
}

export function planUse(record: UseRecord): LibraryChange {
  return {
    savedTriggers: record.flatMap(({ after }) => after ?? []),
    deletedTriggerIds: record.flatMap(({ before, after }) =>
      after ? [] : before.id,
    ),
  };
}

/** Leaves alone a trigger that was edited, or whose keyword was taken, since the use. */
export function planUseReversal(
  state: LibraryState,
  record: UseRecord,
): LibraryChange {
  const savedTriggers = record
    .filter(({ before, after }) =>
      after
        ? state.triggers.get(before.id) === after
        : !state.triggersByNormalizedKeyword.has(before.normalizedKeyword),
    )
    .map(({ before }) => ({
      ...before,
      categoryId:
        state.categories.find(({ id }) => id === before.categoryId)?.id ?? null,
    }));
  return { savedTriggers };
}
