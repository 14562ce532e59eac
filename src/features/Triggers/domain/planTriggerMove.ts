import type { LibraryChange, LibraryState } from "./libraryState";
import { sortTriggers } from "./sortTriggers";

/**
 * Moves a trigger by `offset` positions in the manual order, negative being up.
 * It stops at the ends.
 */
export function planTriggerMove(
  state: LibraryState,
  triggerId: string,
  offset: number,
): LibraryChange {
  const triggers = sortTriggers(state, "manual");
  const fromIndex = triggers.findIndex(({ id }) => id === triggerId);
  const movedTrigger = triggers[fromIndex];
  if (!movedTrigger) return {};

  // At either end one row changes, however long the list is.
  const toIndex = fromIndex + offset;
  const firstSortIndex = triggers[0]?.sortIndex ?? 0;
  if (toIndex <= 0 || toIndex >= triggers.length - 1) {
    const sortIndex = toIndex <= 0 ? firstSortIndex - 1 : state.nextSortIndex;
    return { savedTriggers: [{ ...movedTrigger, sortIndex }] };
  }

  const reorderedTriggers = triggers.filter(({ id }) => id !== triggerId);
  reorderedTriggers.splice(toIndex, 0, movedTrigger);
  // Each position keeps its sortIndex, raised where it ties with the previous.
  let sortIndex = -Infinity;
  return {
    savedTriggers: reorderedTriggers.flatMap((trigger, index) => {
      sortIndex = Math.max(sortIndex + 1, triggers[index]?.sortIndex ?? 0);
      return trigger.sortIndex === sortIndex ? [] : [{ ...trigger, sortIndex }];
    }),
  };
}
