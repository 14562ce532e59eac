import { DatabaseSync } from "node:sqlite";

import type { SqlConnection, SqlValue } from "@/platform/sqlConnection";

export function createNodeSqlConnection(
  databasePath = ":memory:",
): SqlConnection {
  // Android opens a connection with foreign keys off.
  const database = new DatabaseSync(databasePath, {
    enableForeignKeyConstraints: false,
  });
  return {
    executeQuery: async (sql, parameters) => {
      const statement = database.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as SqlValue[][];
    },
    executeScript: async (sql) => {
      database.exec(sql);
    },
  };
}
