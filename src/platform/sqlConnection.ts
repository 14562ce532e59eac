export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes its own statements. */
export interface SqlConnection {
  /** Runs one statement and resolves to its rows, each an array of columns. */
  executeQuery: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
}
