import {
  type ColumnMapping,
  createTextContent,
  type SourceFile,
} from "../sourceFile";
import { convertRows, type CsvTable } from "./csvTable";

export function readSpreadsheet(
  { rows, layout: { firstRow }, skipped }: CsvTable,
  columns: ColumnMapping,
): SourceFile {
  return {
    format: "spreadsheet",
    snippets: convertRows(
      columns.hasHeader ? rows.slice(1) : rows,
      columns,
      firstRow.length,
      createTextContent,
    ),
    skipped,
    layout: { firstRow, columns },
  };
}
