import { desc, eq, exists, sql } from "drizzle-orm";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Transaction } from "@/common/database/database";
import { quickNotesTable, triggersTable } from "@/common/database/schema";
import type { CoreServices } from "@/common/services/coreServices";
import type { Library } from "@/features/Triggers/services/library";

import type { QuickNote } from "../domain/quickNote";
import { startInboxImport } from "./inboxImport";

export interface QuickNotesService {
  /** Newest first. */
  store: StoreApi<{ notes: readonly QuickNote[] }>;
  /** Does nothing when a note with the same id exists. */
  addNote: (note: QuickNote) => Promise<void>;
  deleteNote: (noteId: string) => Promise<void>;
  /** Call after writing the notes table from another service. */
  reloadNotes: () => Promise<void>;
}

/** A note is converted once a trigger has its id. */
async function deleteConvertedNotes(transaction: Transaction): Promise<void> {
  await transaction
    .delete(quickNotesTable)
    .where(
      exists(
        transaction
          .select()
          .from(triggersTable)
          .where(eq(triggersTable.id, quickNotesTable.id)),
      ),
    );
}

export async function createQuickNotesService({
  database,
  library,
  platform,
}: CoreServices & { library: Library }): Promise<QuickNotesService> {
  const store: QuickNotesService["store"] = createStore(() => ({ notes: [] }));

  const writeAndReload = async (
    write: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> => {
    const notes = await database.runTransaction(async (transaction) => {
      await write(transaction);
      return transaction
        .select()
        .from(quickNotesTable)
        .orderBy(desc(quickNotesTable.createdAt), sql`rowid DESC`);
    });
    store.setState({ notes });
  };
  const reloadNotes = (): Promise<void> => writeAndReload(deleteConvertedNotes);
  const addNote = (note: QuickNote): Promise<void> =>
    writeAndReload((transaction) =>
      transaction.insert(quickNotesTable).values(note).onConflictDoNothing(),
    );

  await reloadNotes();
  startInboxImport(platform, addNote);
  library.store.subscribe(({ triggers }) => {
    if (store.getState().notes.some(({ id }) => triggers.has(id)))
      reloadNotes().catch(platform.crashReporter.reportError);
  });

  return {
    store,
    addNote,
    reloadNotes,
    deleteNote: (noteId) =>
      writeAndReload((transaction) =>
        transaction
          .delete(quickNotesTable)
          .where(eq(quickNotesTable.id, noteId)),
      ),
  };
}
