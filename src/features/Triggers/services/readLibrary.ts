import type { Transaction } from "@/common/database/database";
import {
  categoriesTable,
  entriesTable,
  librarySettingsTable,
  triggersTable,
} from "@/common/database/schema";

import {
  applyLibraryChange,
  EMPTY_LIBRARY,
  type LibraryState,
} from "../domain/libraryState";
import type { Entry, Trigger } from "../domain/models";

// These queries read rows as arrays, in the column order of `schema.ts`.
// Drizzle's own row mapping would take most of the service's start time.

type TriggerRow = [
  id: string,
  keyword: string,
  normalizedKeyword: string,
  categoryId: string | null,
  favorite: number,
  sortIndex: number,
  useCount: number,
  lastUsedAt: number | null,
  remainingUses: number | null,
  temporary: number,
  createdAt: number,
  updatedAt: number,
];

type EntryRow = [
  id: string,
  triggerId: string,
  label: string,
  kind: Entry["kind"],
  text: string,
  url: string,
  filePath: string,
  fileName: string,
  mimeType: string,
  sizeBytes: number,
  remainingUses: number | null,
  sortIndex: number,
];

function mapEntryRow(row: EntryRow): Entry {
  const [
    id,
    ,
    label,
    kind,
    text,
    url,
    filePath,
    fileName,
    mimeType,
    sizeBytes,
    remainingUses,
  ] = row;
  if (kind === "text") return { id, label, remainingUses, kind, text };
  if (kind === "link") return { id, label, remainingUses, kind, url };
  return {
    id,
    label,
    remainingUses,
    kind,
    filePath,
    fileName,
    mimeType,
    sizeBytes,
  };
}

function mapTriggerRow(row: TriggerRow, entries: Entry[]): Trigger {
  const [
    id,
    keyword,
    normalizedKeyword,
    categoryId,
    favorite,
    sortIndex,
    useCount,
    lastUsedAt,
    remainingUses,
    ,
    createdAt,
    updatedAt,
  ] = row;
  return {
    id,
    keyword,
    normalizedKeyword,
    categoryId,
    favorite: favorite === 1,
    sortIndex,
    useCount,
    lastUsedAt,
    remainingUses,
    createdAt,
    updatedAt,
    entries,
  };
}

async function readTriggers(transaction: Transaction): Promise<Trigger[]> {
  const triggerRows = (await transaction
    .select()
    .from(triggersTable)
    .values()) as TriggerRow[];
  const entryRows = (await transaction
    .select()
    .from(entriesTable)
    .orderBy(entriesTable.sortIndex)
    .values()) as EntryRow[];

  const entriesByTriggerId = new Map<string, Entry[]>();
  for (const row of entryRows) {
    const triggerId = row[1];
    const entries = entriesByTriggerId.get(triggerId) ?? [];
    entries.push(mapEntryRow(row));
    entriesByTriggerId.set(triggerId, entries);
  }
  return triggerRows.map((row) =>
    mapTriggerRow(row, entriesByTriggerId.get(row[0]) ?? []),
  );
}

export async function readLibrary(
  transaction: Transaction,
): Promise<LibraryState> {
  const [prefixSetting] = await transaction.select().from(librarySettingsTable);
  return applyLibraryChange(EMPTY_LIBRARY, {
    prefix: prefixSetting?.value,
    savedCategories: await transaction.select().from(categoriesTable),
    savedTriggers: await readTriggers(transaction),
  });
}
