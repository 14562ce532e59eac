import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";

import { ImportError } from "../importError";
import { enforceLimit } from "../limits";
import type {
  ColumnMapping,
  SkippedSnippet,
  SnippetContent,
  SourceSnippet,
  TableLayout,
} from "../sourceFile";
import { parseHeader, parsePartialHeader } from "./csvHeader";
import { isFilledCell, parseCsvRows } from "./csvRows";

const MAX_HEADER_INDEX = 20;

export interface CsvTable {
  /** Starts with the header, when there is one. */
  rows: string[][];
  layout: TableLayout;
  /** The rows above the table, such as its title. */
  leadingRowCount: number;
  /** Rows above the header that might be snippets. */
  skipped: SkippedSnippet[];
}

function isTitleRow([firstCell = "", ...otherCells]: string[]): boolean {
  if (otherCells.length === 0) return true;
  return /\S\s+\S/.test(firstCell) && !otherCells.some(isFilledCell);
}

/** The most frequent number of cells; the smaller one in a tie. */
function findColumnCount(rows: readonly string[][]): number {
  const frequencies = new Map<number, number>();
  for (const { length } of rows) {
    if (length > 1) frequencies.set(length, (frequencies.get(length) ?? 0) + 1);
  }
  const [mostFrequent] = [...frequencies].sort(
    (first, second) => second[1] - first[1] || first[0] - second[0],
  );
  return mostFrequent?.[0] ?? 0;
}

function inferLayout(rows: readonly string[][]): TableLayout {
  const firstRow = Array.from(
    { length: findColumnCount(rows) },
    (_, index) => rows[0]?.[index] ?? "",
  );
  // A sheet that starts in column B has an empty first column.
  const keyword = firstRow.length > 2 && !rows.some((row) => row[0]) ? 1 : 0;
  return {
    firstRow,
    columns: {
      keyword,
      text: keyword + 1,
      label: null,
      category: null,
      hasHeader: false,
    },
  };
}

export function parseCsvTable(text: string, delimiter?: string): CsvTable {
  const allRows = parseCsvRows(text, delimiter);
  if (allRows.length === 0) throw new ImportError("empty");

  const leadingRows = allRows.slice(0, MAX_HEADER_INDEX);
  const firstRow =
    leadingRows.find(parseHeader) ??
    leadingRows.find((row) => row.filter(isFilledCell).length > 1);
  const columns =
    firstRow && (parseHeader(firstRow) ?? parsePartialHeader(firstRow));
  if (columns) {
    const index = allRows.indexOf(firstRow);
    const skipped = allRows
      .slice(0, index)
      .map((row) => row.filter(isFilledCell))
      .filter((cells) => cells.length > 1)
      .map(([keyword = "", sourceText = ""]): SkippedSnippet => ({
        keyword,
        sourceText,
        reason: "aboveHeader",
      }));
    const layout = { firstRow, columns };
    return {
      rows: allRows.slice(index),
      layout,
      leadingRowCount: index,
      skipped,
    };
  }

  const leadingRowCount = allRows.findIndex((row) => !isTitleRow(row));
  if (leadingRowCount < 0) throw new ImportError("singleColumn");
  const rows = allRows.slice(leadingRowCount);
  return { rows, layout: inferLayout(rows), leadingRowCount, skipped: [] };
}

export function getCell(row: readonly string[], index: number | null): string {
  return index === null ? "" : (row[index] ?? "");
}

/** Makes a snippet of each data row. `columnCount` cells are expected at most. */
export function convertRows(
  dataRows: readonly string[][],
  columns: ColumnMapping,
  columnCount: number,
  convertText: (text: string, row: string[]) => SnippetContent,
): SourceSnippet[] {
  const keywords = new Set(dataRows.map((row) => row[columns.keyword]));
  keywords.delete("");
  enforceLimit("tooManyKeywords", keywords.size);

  const convertRow = (row: string[]): SnippetContent => {
    // An unquoted delimiter has cut the text short and shifted the other cells.
    if (row.slice(columnCount).some(isFilledCell))
      return { kind: "skipped", reason: "extraCells" };
    const text = getCell(row, columns.text);
    return text.length > MAX_TEXT_LENGTH
      ? { kind: "skipped", reason: "textTooLong" }
      : convertText(text, row);
  };

  return dataRows.map((row) => ({
    keyword: getCell(row, columns.keyword),
    label: getCell(row, columns.label),
    category: getCell(row, columns.category).trim(),
    sourceText: getCell(row, columns.text),
    content: convertRow(row),
  }));
}
