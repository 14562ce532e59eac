import Papa from "papaparse";

import { validateVariable } from "@/features/Templates/domain/variable";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import { normalizeUrl } from "@/features/Triggers/domain/link";
import { isFileEntry } from "@/features/Triggers/domain/models";

import { getEntryValue } from "../importedTrigger";
import type { SnippetContent, SourceFile, SourceVariable } from "../sourceFile";
import { findColumn } from "./csvHeader";
import { convertRows, type CsvTable, getCell } from "./csvTable";

const TYPE_COLUMN_NAME = "Longhand type";
const HEADER = ["Keyword", "Text", "Label", "Category", TYPE_COLUMN_NAME];
// Excel reads a file with no byte order mark in a legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
// Papa puts an apostrophe before these cells. A cell that starts with one gets
// another, so that removing the first is always right.
const PROTECTED_CELL = /^(?:['\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatRows(rows: string[][]): string {
  const csv = Papa.unparse(rows, {
    quotes: true,
    newline: "\n",
    escapeFormulae: PROTECTED_CELL,
  });
  return `${csv}\n`;
}

function unprotectCell(cell: string): string {
  return cell.startsWith("'") && PROTECTED_CELL.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}

/** Every text and link entry, then the variables, categories and prefix. */
export function writeLonghandExport(
  state: LibraryState,
  variables: readonly SourceVariable[],
): string {
  const categoryNames = new Map<string | null, string>(
    state.categories.map(({ id, name }) => [id, name]),
  );
  const entryRows = [...state.triggers.values()]
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .flatMap(({ keyword, categoryId, entries }) =>
      entries.flatMap((entry) => {
        if (isFileEntry(entry)) return [];
        const category = categoryNames.get(categoryId) ?? "";
        return [
          [keyword, getEntryValue(entry), entry.label, category, entry.kind],
        ];
      }),
    );
  const csv = formatRows([
    HEADER,
    ...entryRows,
    ...variables.map(({ name, value }) => [name, value, "", "", "variable"]),
    ...state.categories.map(({ name }) => ["", "", "", name, "category"]),
    [state.prefix, "", "", "", "prefix"],
  ]);
  // One U+0000 would make the import refuse the whole file.
  return BYTE_ORDER_MARK + csv.replaceAll("\0", "");
}

export function isUnmodifiedExport(text: string): boolean {
  return text.startsWith(formatRows([HEADER]));
}

function findTypeColumn({ layout }: CsvTable): number | null {
  return findColumn(layout.firstRow, [TYPE_COLUMN_NAME.toLowerCase()]);
}

export function isLonghandTable(table: CsvTable): boolean {
  return table.layout.columns.hasHeader && findTypeColumn(table) !== null;
}

export function readLonghandExport(table: CsvTable): SourceFile {
  const { firstRow, columns } = table.layout;
  const typeColumn = findTypeColumn(table);
  const getType = (row: string[]): string =>
    getCell(row, typeColumn).trim().toLowerCase();

  const entryRows: string[][] = [];
  const variables: SourceVariable[] = [];
  const categories: string[] = [];
  let prefix: string | undefined;
  for (const protectedRow of table.rows.slice(1)) {
    const row = protectedRow.map(unprotectCell);
    const type = getType(row);
    const name = getCell(row, columns.keyword).trim();
    const value = getCell(row, columns.text);
    if (type === "prefix") prefix = name || undefined;
    else if (type === "category")
      categories.push(getCell(row, columns.category).trim());
    else if (
      type === "variable" &&
      validateVariable({ id: "", name, value }, []) === null
    )
      variables.push({ name, value });
    else entryRows.push(row);
  }

  const convertText = (text: string, row: string[]): SnippetContent => {
    const type = getType(row);
    // A row that the user added in a spreadsheet may have no type.
    if (type === "text" || type === "") return { kind: "text", text };
    const url = type === "link" ? normalizeUrl(text) : null;
    return url === null
      ? { kind: "skipped", reason: "malformed" }
      : { kind: "link", url };
  };
  return {
    format: "longhand",
    snippets: convertRows(entryRows, columns, firstRow.length, convertText),
    skipped: table.skipped,
    variables,
    categories,
    prefix,
  };
}
