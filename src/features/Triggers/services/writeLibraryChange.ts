import { inArray } from "drizzle-orm";

import type { Transaction } from "@/common/database/database";
import { insertRows } from "@/common/database/insertRows";
import {
  categoriesTable,
  entriesTable,
  librarySettingsTable,
  triggersTable,
} from "@/common/database/schema";
import { splitIntoBatches } from "@/common/database/splitIntoBatches";

import type { LibraryChange } from "../domain/libraryState";
import type { Trigger } from "../domain/models";

export interface WriteOptions {
  /** Called after each batch, from 0 to 1. Throwing rolls the change back. */
  onProgress?: (fraction: number) => void | Promise<void>;
}

async function insertTriggers(
  transaction: Transaction,
  triggers: Trigger[],
): Promise<void> {
  await insertRows(transaction, triggersTable, triggers);
  const entryRows = triggers.flatMap((trigger) =>
    trigger.entries.map((entry, sortIndex) => ({
      ...entry,
      triggerId: trigger.id,
      sortIndex,
    })),
  );
  await insertRows(transaction, entriesTable, entryRows);
}

export async function writeLibraryChange(
  transaction: Transaction,
  change: LibraryChange,
  { onProgress }: WriteOptions,
): Promise<void> {
  const {
    savedTriggers = [],
    deletedTriggerIds = [],
    savedCategories = [],
    deletedCategoryIds = [],
    prefix,
  } = change;

  // Deleting every replaced row before inserting any lets keywords move between
  // triggers without violating their unique index. Entries go by cascade.
  for (const ids of splitIntoBatches([
    ...savedTriggers.map(({ id }) => id),
    ...deletedTriggerIds,
  ])) {
    await transaction
      .delete(triggersTable)
      .where(inArray(triggersTable.id, ids));
  }
  for (const ids of splitIntoBatches(deletedCategoryIds)) {
    await transaction
      .delete(categoriesTable)
      .where(inArray(categoriesTable.id, ids));
  }
  for (const category of savedCategories) {
    await transaction
      .insert(categoriesTable)
      .values(category)
      .onConflictDoUpdate({ target: categoriesTable.id, set: category });
  }
  if (prefix !== undefined) {
    await transaction
      .insert(librarySettingsTable)
      .values({ name: "prefix", value: prefix })
      .onConflictDoUpdate({
        target: librarySettingsTable.name,
        set: { value: prefix },
      });
  }
  const batches = splitIntoBatches(savedTriggers);
  for (const [index, batch] of batches.entries()) {
    await insertTriggers(transaction, batch);
    await onProgress?.((index + 1) / batches.length);
  }
}
