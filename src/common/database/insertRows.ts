import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Transaction } from "./database";

/**
 * Inserts `rows` as one JSON parameter that SQLite unpacks. On an interpreter,
 * Drizzle's `values()` spends several times longer building a parameter a cell.
 */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const cells = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([key]) => `value ->> '${key}'`);
  await transaction
    .insert(table)
    .select(
      sql`SELECT ${sql.raw(cells.join())} FROM json_each(${JSON.stringify(rows)})`,
    );
}
