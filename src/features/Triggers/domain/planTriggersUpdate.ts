import type { LibraryChange, LibraryState } from "./libraryState";
import type { Trigger } from "./models";

export type TriggerUpdate = Partial<Pick<Trigger, "categoryId" | "favorite">>;

/** Keeps `updatedAt`, so that organizing does not reorder the recent sort. */
export function planTriggersUpdate(
  state: LibraryState,
  triggerIds: readonly string[],
  update: TriggerUpdate,
): LibraryChange {
  return {
    savedTriggers: triggerIds
      .map((id) => state.triggers.get(id))
      .filter((trigger) => trigger !== undefined)
      .map((trigger) => ({ ...trigger, ...update })),
  };
}
