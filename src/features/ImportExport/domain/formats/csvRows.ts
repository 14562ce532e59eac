import Papa from "papaparse";

import { ImportError } from "../importError";
import { parseHeader } from "./csvHeader";

// The first of equal scores wins, so a space after every delimiter is dropped.
const DELIMITERS = [", ", "; ", ",", ";", "\t"];
const SAMPLE_LENGTH = 20_000;
const HEADER_SCORE = 4;
const DELIMITER_AFTER_TEXT = /[^,;\s][,;\t]/;
// Excel's declaration of the delimiter.
const SEPARATOR_LINE = /^"?sep=(.)"?(?=\n)/i;

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== "";
}

/** Higher for a row that looks like a header, or like a keyword and its text. */
function scoreRow(row: readonly string[]): number {
  const [keyword, text] = row.filter(isFilledCell);
  if (keyword === undefined || text === undefined) return 0;
  if (parseHeader(row)) return HEADER_SCORE;
  return DELIMITER_AFTER_TEXT.test(keyword) ? 1 : 2;
}

// Papa's own guess fails under a title row, and on keywords such as `;sig`.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: "\n",
      preview: 50,
    });
    const errorCount = errors.filter(
      ({ code }) => code === "InvalidQuotes",
    ).length;
    return data.reduce((sum, row) => sum + scoreRow(row), 0) - errorCount;
  });
  const bestScore = Math.max(...scores);
  return (bestScore > 0 && DELIMITERS[scores.indexOf(bestScore)]) || ",";
}

/** The rows of `text` that have content. Line endings must be `\n`. */
export function parseCsvRows(text: string): string[][] {
  const separatorLine = SEPARATOR_LINE.exec(text);
  const body = text.slice(separatorLine?.[0].length ?? 0);
  // Papa allows spaces after a closing quote only when a line break follows.
  const { data, errors } = Papa.parse<string[]>(`${body}\n`, {
    delimiter: separatorLine?.[1] ?? detectDelimiter(body),
    newline: "\n",
  });
  const [error] = errors;
  if (error) {
    const lineNumber = body.slice(0, error.index).split("\n").length;
    throw new ImportError("invalidQuotes", lineNumber);
  }
  return data.filter((row) => row.some(isFilledCell));
}
