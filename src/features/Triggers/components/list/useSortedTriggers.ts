import { useEffect, useMemo } from "react";

import type { Trigger } from "../../domain/models";
import {
  getSearchDocument,
  SEARCH_WARMUP_BATCH_SIZE,
} from "../../domain/searchTriggers";
import {
  createSortedTriggersSelector,
  type TriggerSort,
} from "../../domain/sortTriggers";
import { useLibrary } from "../../services/useLibrary";

/**
 * The library's triggers in `sort` order. Between frames it also fills the
 * search cache, so that the first keystroke of a search does not have to.
 */
export function useSortedTriggers(sort: TriggerSort): readonly Trigger[] {
  const triggers = useLibrary(
    useMemo(() => createSortedTriggersSelector(sort), [sort]),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cacheBatch = (startIndex: number): void => {
      const endIndex = startIndex + SEARCH_WARMUP_BATCH_SIZE;
      triggers.slice(startIndex, endIndex).forEach(getSearchDocument);
      if (endIndex < triggers.length)
        timer = setTimeout(() => cacheBatch(endIndex));
    };
    cacheBatch(0);
    return () => clearTimeout(timer);
  }, [triggers]);

  return triggers;
}
