import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { useBackHandler } from "@/common/navigation/useBackHandler";

import type { Trigger } from "../../domain/models";

export interface TriggerSelection {
  /** Only listed triggers, so that an action never reaches one out of sight. */
  selectedTriggers: readonly Trigger[];
  /** Undefined while nothing is selected. */
  getSelectedState: (triggerId: string) => boolean | undefined;
  toggleSelection: (triggerId: string) => void;
  selectAll: () => void;
  clearSelection: () => void;
}

export function useTriggerSelection(
  listedTriggers: readonly Trigger[],
): TriggerSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const selectedTriggers = useMemo(
    () =>
      selectedIds.size === 0
        ? []
        : listedTriggers.filter(({ id }) => selectedIds.has(id)),
    [listedTriggers, selectedIds],
  );
  const isSelecting = selectedTriggers.length > 0;
  const clearSelection = (): void => setSelectedIds(new Set());
  if (!isSelecting && selectedIds.size > 0) clearSelection();
  useBackHandler(clearSelection, useIsFocused() && isSelecting);

  const toggleSelection = useCallback((triggerId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(triggerId)) nextIds.add(triggerId);
      return nextIds;
    });
  }, []);

  return {
    selectedTriggers,
    getSelectedState: (triggerId) =>
      isSelecting ? selectedIds.has(triggerId) : undefined,
    toggleSelection,
    selectAll: () =>
      setSelectedIds(new Set(listedTriggers.map(({ id }) => id))),
    clearSelection,
  };
}
