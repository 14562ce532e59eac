import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// Timestamps are milliseconds since the Unix epoch.

export const categoriesTable = sqliteTable("categories", {
  id: text().primaryKey(),
  name: text().notNull().unique("categories_name_unique"),
  sortIndex: integer().notNull(),
});

export const triggersTable = sqliteTable(
  "triggers",
  {
    id: text().primaryKey(),
    keyword: text().notNull(),
    normalizedKeyword: text()
      .notNull()
      .unique("triggers_normalized_keyword_unique"),
    categoryId: text().references(() => categoriesTable.id, {
      onDelete: "set null",
    }),
    favorite: integer({ mode: "boolean" }).notNull(),
    sortIndex: integer().notNull(),
    useCount: integer().notNull(),
    lastUsedAt: integer(),
    remainingUses: integer(),
    temporary: integer({ mode: "boolean" }).generatedAlwaysAs(
      sql`remaining_uses IS NOT NULL`,
    ),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [index("triggers_category_index").on(table.categoryId)],
);

export const entriesTable = sqliteTable(
  "entries",
  {
    id: text().primaryKey(),
    triggerId: text()
      .notNull()
      .references(() => triggersTable.id, { onDelete: "cascade" }),
    label: text().notNull(),
    kind: text({ enum: ["text", "image", "pdf", "file", "link"] }).notNull(),
    text: text(),
    url: text(),
    /** Relative to the app's storage directory. */
    filePath: text(),
    fileName: text(),
    mimeType: text(),
    sizeBytes: integer(),
    remainingUses: integer(),
    sortIndex: integer().notNull(),
  },
  (table) => [index("entries_trigger_index").on(table.triggerId)],
);

export const variablesTable = sqliteTable("variables", {
  id: text().primaryKey(),
  name: text().notNull().unique("variables_name_unique"),
  value: text().notNull(),
});

export const quickNotesTable = sqliteTable("quick_notes", {
  id: text().primaryKey(),
  text: text().notNull(),
  createdAt: integer().notNull(),
});

/** Settings that must change in the same transaction as the keywords. */
export const librarySettingsTable = sqliteTable("library_settings", {
  name: text({ enum: ["prefix"] }).primaryKey(),
  value: text().notNull(),
});
