import type { SqlConnection } from "@/platform/sqlConnection";

import { runInTransaction } from "./runInTransaction";

/** Applies each script of `migrations` past `PRAGMA user_version`, atomically. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const rows = await connection.executeQuery("PRAGMA user_version", []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(
        `${script}\nPRAGMA user_version = ${index + 1};`,
      ),
    );
  }
}
