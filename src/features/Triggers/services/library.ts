import { createStore, type StoreApi } from "zustand/vanilla";

import type { Transaction } from "@/common/database/database";
import type { CoreServices } from "@/common/services/coreServices";
import { createEventChannel } from "@/common/utils/eventChannel";
import { createTaskQueue } from "@/common/utils/taskQueue";
import {
  type FreeLimit,
  FreeLimitError,
} from "@/features/Premium/domain/freeLimits";
import type { PremiumService } from "@/features/Premium/services/premiumService";
import type { Unsubscribe } from "@/platform/subscription";

import {
  applyLibraryChange,
  findReplacedTriggers,
  type LibraryChange,
  type LibraryState,
} from "../domain/libraryState";
import type { Trigger } from "../domain/models";
import { readLibrary } from "./readLibrary";
import { writeLibraryChange, type WriteOptions } from "./writeLibraryChange";

/** An updated trigger is in both lists: as it was, and as it is. */
export interface TriggersChangedEvent {
  removedTriggers: readonly Trigger[];
  addedTriggers: readonly Trigger[];
}

interface CommitOptions extends WriteOptions {
  /** For an undo or a restore, which only brings back what the user had. */
  ignoresFreeLimits?: boolean;
}

/** The triggers, categories and prefix: in memory, and written through to SQLite. */
export interface Library {
  store: StoreApi<LibraryState>;
  /**
   * The one way to write. `planChange` gets the latest state, and the open
   * transaction for rows of other tables. The state changes only after the
   * commit. Rejects with `FreeLimitError` for a change past the plan's limits.
   */
  commitChange: (
    planChange: (
      state: LibraryState,
      transaction: Transaction,
    ) => LibraryChange | Promise<LibraryChange>,
    options?: CommitOptions,
  ) => Promise<void>;
  /** Fires after `store` has changed, so that an index can update in place. */
  onTriggersChanged: (
    listener: (event: TriggersChangedEvent) => void,
  ) => Unsubscribe;
}

function enforceFreeLimits(
  premium: PremiumService,
  state: LibraryState,
  nextState: LibraryState,
  change: LibraryChange,
): void {
  const enforceLimit = (
    limit: FreeLimit,
    previousCount: number,
    nextCount: number,
  ): void => {
    if (!premium.allowsCount(limit, previousCount, nextCount))
      throw new FreeLimitError(limit, nextCount);
  };
  enforceLimit("triggerLimit", state.triggers.size, nextState.triggers.size);
  for (const { id, entries } of change.savedTriggers ?? []) {
    enforceLimit(
      "entryLimit",
      state.triggers.get(id)?.entries.length ?? 0,
      entries.length,
    );
  }
}

export async function createLibrary({
  database,
  premium,
}: CoreServices & { premium: PremiumService }): Promise<Library> {
  const initialState = await database.runTransaction(readLibrary);
  const store = createStore<LibraryState>(() => initialState);
  const triggerChanges = createEventChannel<TriggersChangedEvent>();
  const enqueueTask = createTaskQueue();

  return {
    store,
    onTriggersChanged: triggerChanges.subscribe,
    commitChange: (planChange, options = {}) =>
      enqueueTask(async () => {
        const state = store.getState();
        const committed = await database.runTransaction(async (transaction) => {
          const change = await planChange(state, transaction);
          const nextState = applyLibraryChange(state, change);
          if (!options.ignoresFreeLimits)
            enforceFreeLimits(premium, state, nextState, change);
          await writeLibraryChange(transaction, change, options);
          return { change, nextState };
        });
        store.setState(committed.nextState);
        triggerChanges.emit({
          removedTriggers: findReplacedTriggers(state, committed.change),
          addedTriggers: committed.change.savedTriggers ?? [],
        });
      }),
  };
}
