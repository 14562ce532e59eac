import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { createTaskQueue } from "@/common/utils/taskQueue";
import type { SqlConnection, SqlValue } from "@/platform/sqlConnection";

import { applyMigrations } from "./applyMigrations";
import { MIGRATIONS } from "./migrations.generated";
import { runInTransaction } from "./runInTransaction";

export type Transaction = Pick<
  SqliteRemoteDatabase,
  "select" | "insert" | "update" | "delete"
>;

export interface Database {
  /**
   * The only way to query. Transactions run one at a time, because they share
   * one connection; `work` must not wait for another `runTransaction` call.
   */
  runTransaction: <Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  await connection.executeScript("PRAGMA journal_mode = WAL;");
  // Foreign keys stay off until the migrations are done: a migration that
  // rebuilds a table would otherwise cascade into its children.
  await applyMigrations(connection, MIGRATIONS);
  await connection.executeScript("PRAGMA foreign_keys = ON;");

  const client = drizzle(
    async (sql, parameters: SqlValue[]) => ({
      rows: await connection.executeQuery(sql, parameters),
    }),
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" },
  );
  const enqueueTask = createTaskQueue();
  return {
    runTransaction: (work) =>
      enqueueTask(() => runInTransaction(connection, () => work(client))),
  };
}
