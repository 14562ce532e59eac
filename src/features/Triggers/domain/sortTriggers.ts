import type { Settings } from "@/common/settings/settings";
import { normalizeSearchText } from "@/common/utils/searchText";

import type { LibraryState } from "./libraryState";
import type { Trigger } from "./models";

export type TriggerSort = Settings["triggerSort"];

/** Ordered by `rank`, then by `name`. Both are computed once, not per comparison. */
interface SortItem {
  rank: number;
  name: string;
  trigger: Trigger;
}

const RANK_GETTERS: Record<TriggerSort, (trigger: Trigger) => number> = {
  name: () => 0,
  mostUsed: ({ useCount }) => -useCount,
  recent: ({ lastUsedAt, updatedAt }) => -Math.max(lastUsedAt ?? 0, updatedAt),
  manual: ({ sortIndex }) => sortIndex,
};

/** Sorts an accented keyword directly after the same keyword without accents. */
function getSortName({ normalizedKeyword }: Trigger): string {
  const unaccentedKeyword = normalizeSearchText(normalizedKeyword);
  return unaccentedKeyword === normalizedKeyword
    ? normalizedKeyword
    : `${unaccentedKeyword} ${normalizedKeyword}`;
}

function compareItems(first: SortItem, second: SortItem): number {
  return first.rank - second.rank || (first.name < second.name ? -1 : 1);
}

function mergeSortedItems(items: SortItem[], newItems: SortItem[]): SortItem[] {
  const mergedItems: SortItem[] = [];
  let newItemIndex = 0;
  for (const item of items) {
    let newItem = newItems[newItemIndex];
    while (newItem && compareItems(newItem, item) < 0) {
      mergedItems.push(newItem);
      newItemIndex += 1;
      newItem = newItems[newItemIndex];
    }
    mergedItems.push(item);
  }
  return mergedItems.concat(newItems.slice(newItemIndex));
}

/**
 * Returns a memoized selector of the triggers in `sort` order. After a write it
 * sorts only the changed triggers and merges them into its previous result.
 */
export function createSortedTriggersSelector(
  sort: TriggerSort,
): (state: LibraryState) => readonly Trigger[] {
  const getRank = RANK_GETTERS[sort];
  let previousTriggers: LibraryState["triggers"] = new Map();
  let sortedItems: SortItem[] = [];
  let sortedTriggers: Trigger[] = [];

  return ({ triggers }) => {
    if (triggers === previousTriggers) return sortedTriggers;
    const unchangedItems = sortedItems.filter(
      ({ trigger }) => triggers.get(trigger.id) === trigger,
    );
    const changedItems = [...triggers.values()]
      .filter((trigger) => previousTriggers.get(trigger.id) !== trigger)
      .map((trigger) => ({
        rank: getRank(trigger),
        name: getSortName(trigger),
        trigger,
      }));
    previousTriggers = triggers;
    sortedItems = mergeSortedItems(
      unchangedItems,
      changedItems.sort(compareItems),
    );
    sortedTriggers = sortedItems.map(({ trigger }) => trigger);
    return sortedTriggers;
  };
}

export function sortTriggers(
  state: LibraryState,
  sort: TriggerSort,
): readonly Trigger[] {
  return createSortedTriggersSelector(sort)(state);
}
