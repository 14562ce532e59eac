// Usage: npm run -s import:preview -- FILE
// Prints what the import screen would add to an empty premium library with the
// default prefix, or exits with status 1 and the message that the user sees.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { buildPreview } from "@/features/ImportExport/domain/buildPreview";
import { getEntryValue } from "@/features/ImportExport/domain/importedTrigger";
import { ImportError } from "@/features/ImportExport/domain/importError";
import { enforceLimit } from "@/features/ImportExport/domain/limits";
import { readSourceFile } from "@/features/ImportExport/domain/readSourceFile";
import { fileErrorTranslations } from "@/features/ImportExport/translations/fileErrors";
import { EMPTY_LIBRARY } from "@/features/Triggers/domain/libraryState";

function readBytes(filePath: string): Uint8Array {
  try {
    enforceLimit("fileTooLarge", statSync(filePath).size);
    return readFileSync(filePath);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("unreadable");
  }
}

function formatPreview(filePath: string): string {
  const source = readSourceFile(path.basename(filePath), readBytes(filePath));
  const { added, variables, skipped } = buildPreview(source, EMPTY_LIBRARY, []);
  const output = {
    triggers: added.map(({ keyword, category, entries }) => ({
      keyword,
      category: category || null,
      entries: entries.map((entry) => ({
        label: entry.label,
        text: getEntryValue(entry),
      })),
    })),
    variables: Object.fromEntries(
      variables.map(({ name, value }) => [name, value]),
    ),
    skipped: skipped.map(({ keyword, reason }) => ({ keyword, reason })),
  };
  return JSON.stringify(output, null, 2);
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument === undefined) {
  console.error("Usage: npm run -s import:preview -- FILE");
  process.exit(2);
}

try {
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileArgument);
  console.log(formatPreview(filePath));
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  const message = fileErrorTranslations.en[error.code];
  console.error(message.replace("{{lineNumber}}", String(error.lineNumber)));
  process.exitCode = 1;
}
