import { useDeferredValue, useMemo, useState } from "react";

import { useSetting } from "@/common/settings/useSetting";

import {
  filterTriggers,
  NO_FILTER,
  type TriggerFilter,
} from "../../domain/filterTriggers";
import type { Trigger } from "../../domain/models";
import { searchTriggers } from "../../domain/searchTriggers";
import type { TriggerSort } from "../../domain/sortTriggers";
import { useLibrary } from "../../services/useLibrary";
import { useSortedTriggers } from "./useSortedTriggers";

interface TriggerQuery {
  query: string;
  /** The query of `listedTriggers`. It trails `query`, so typing never waits for the list. */
  appliedQuery: string;
  filter: TriggerFilter;
  sort: TriggerSort;
  sortedTriggers: readonly Trigger[];
  /** `sortedTriggers` after the filter and the search. */
  listedTriggers: readonly Trigger[];
  setQuery: (query: string) => void;
  setFilter: (filter: TriggerFilter) => void;
  resetQuery: () => void;
}

/** The list's search, filter and sort, and the triggers that they select. */
export function useTriggerQuery(): TriggerQuery {
  const sort = useSetting("triggerSort");
  const [query, setQuery] = useState("");
  const appliedQuery = useDeferredValue(query);
  const [requestedFilter, setFilter] = useState(NO_FILTER);
  // A category filter ends when its chip is gone.
  const filter = useLibrary(({ categories }) => {
    if (requestedFilter.type !== "category") return requestedFilter;
    const { categoryId } = requestedFilter;
    const hasChip = categories.some(
      ({ id }) => categoryId === null || id === categoryId,
    );
    return hasChip ? requestedFilter : NO_FILTER;
  });

  const sortedTriggers = useSortedTriggers(sort);
  const listedTriggers = useMemo(
    () => searchTriggers(filterTriggers(sortedTriggers, filter), appliedQuery),
    [sortedTriggers, filter, appliedQuery],
  );

  return {
    query,
    appliedQuery,
    filter,
    sort,
    sortedTriggers,
    listedTriggers,
    setQuery,
    setFilter,
    resetQuery: () => {
      setQuery("");
      setFilter(NO_FILTER);
    },
  };
}
