import type { SqlConnection } from "@/platform/sqlConnection";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN");
  try {
    const result = await work();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, so
    // ROLLBACK fails. That failure must not hide the original error.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
