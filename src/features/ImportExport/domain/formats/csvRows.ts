import Papa from "papaparse";

import { ImportError } from "../importError";
import { parseHeader } from "./csvHeader";

const DELIMITERS = [",", ";", "\t"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_LINE_COUNT = 100;
// Stops parsing before the keyword column is known. It is above the keyword
// limit, because a trigger has one row for each entry.
const MAX_ROW_COUNT = 200_000;
const HEADER_SCORE = 4;
const DELIMITER_AFTER_TEXT = /[^,;\s][,;\t]/;
// Excel's declaration of the delimiter.
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?(?=\n)/i;

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== "";
}

function parseSample(
  text: string,
  delimiter: string,
): Papa.ParseResult<string[]> {
  const lines = text.slice(0, SAMPLE_LENGTH).split("\n", SAMPLE_LINE_COUNT);
  return Papa.parse<string[]>(lines.join("\n"), { delimiter, newline: "\n" });
}

/** Higher for a row that looks like a header, or like a keyword and its text. */
function scoreRow(row: readonly string[]): number {
  const [keyword, text] = row.filter(isFilledCell);
  if (keyword === undefined || text === undefined) return 0;
  if (parseHeader(row)) return HEADER_SCORE;
  return DELIMITER_AFTER_TEXT.test(keyword) ? 1 : 2;
}

function countLines(text: string): number {
  return text.split("\n").length;
}

// Papa's own guess fails under a title row, and on keywords such as `;sig`.
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data, errors } = parseSample(text, delimiter);
    const quoteErrors = errors.filter(({ code }) => code === "InvalidQuotes");
    // Each line scores, because a wrong delimiter makes a row of every line of a
    // quoted cell.
    return data.reduce(
      (sum, row) => sum + scoreRow(row) * countLines(row.join("")),
      -quoteErrors.length,
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

/**
 * A file typed by hand may have a space after each delimiter. It is not content
 * when the header has it, or else every row.
 */
function removeDelimiterSpaces(text: string, delimiter: string): string {
  const rows = parseSample(text, delimiter).data.filter(
    ({ length }) => length > 1,
  );
  const header = rows.find(parseHeader);
  const hasSpaces = (header ? [header] : rows).every((row) =>
    row[1]?.startsWith(" "),
  );
  if (!hasSpaces) return text;
  // Matching a quoted cell protects the delimiters inside it. The lookbehind
  // continues after a doubled quote, where a repeated group overflows the stack.
  const cellStart = new RegExp(
    `(?:([${delimiter}]) ?|^|(?<=")(?="))("[^"]*")?`,
    "gm",
  );
  return text.replace(cellStart, "$1$2");
}

/** The rows of `text` that have content. Line endings must be `\n`. */
export function parseCsvRows(
  text: string,
  knownDelimiter?: string,
): string[][] {
  const [separatorLine = "", declaredDelimiter] =
    SEPARATOR_LINE.exec(text) ?? [];
  const delimiter =
    knownDelimiter ?? declaredDelimiter ?? detectDelimiter(text);
  const body = removeDelimiterSpaces(
    text.slice(separatorLine.length),
    delimiter,
  );
  const rows: string[][] = [];
  // Papa allows spaces after a closing quote only when a line break follows.
  Papa.parse<string[]>(`${body}\n`, {
    delimiter,
    newline: "\n",
    step: ({ data: row, errors: [error] }) => {
      if (error) {
        const lineNumber = countLines(body.slice(0, error.index));
        throw new ImportError("invalidQuotes", lineNumber);
      }
      if (row.some(isFilledCell)) rows.push(row);
      if (rows.length > MAX_ROW_COUNT) throw new ImportError("tooManyKeywords");
    },
  });
  return rows;
}
