import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const MIGRATIONS_DIRECTORY = "src/common/database/migrations";

export function readMigrationScripts(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".sql"))
    .sort()
    .map((fileName) =>
      readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8"),
    );
}
