import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../sqlConnection";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("longhand.db");
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeQuery: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
