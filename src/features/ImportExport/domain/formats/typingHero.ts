import type { Segment } from "@/features/Templates/domain/segments";

import { convertContent, SkipError, type SourceFile } from "../sourceFile";
import { findColumn, TYPING_HERO_COLUMN_NAME } from "./csvHeader";
import { convertRows, type CsvTable, getCell } from "./csvTable";
import { createDate, mergeDateSegments, parseMacros } from "./macros";

// The date fields are Java's, which date-fns spells the same way.
const MACRO =
  /%(cursor|clipboard|yyyy|yy|M{1,4}|dd?|E{1,4}|HH?|hh?|kk?|KK?|mm?|ss?|a)%/g;

function convertMacro([, name = ""]: RegExpExecArray): Segment[] {
  if (name === "clipboard") throw new SkipError("clipboard");
  return [name === "cursor" ? { type: "cursor" } : createDate(name)];
}

export function isTypingHeroTable({ layout }: CsvTable): boolean {
  return (
    layout.columns.hasHeader &&
    findColumn(layout.firstRow, [TYPING_HERO_COLUMN_NAME]) !== null
  );
}

/** Orders the rows of each keyword by position, and keywords by first row. */
function sortRows(
  rows: readonly string[][],
  keywordColumn: number,
  positionColumn: number | null,
): string[][] {
  const rowsByKeyword = new Map<string, string[][]>();
  for (const row of rows) {
    const keyword = getCell(row, keywordColumn).trim();
    const keywordRows = rowsByKeyword.get(keyword);
    if (keywordRows) keywordRows.push(row);
    else rowsByKeyword.set(keyword, [row]);
  }
  const getPosition = (row: string[]): number => {
    const position = parseFloat(getCell(row, positionColumn));
    return Number.isNaN(position) ? Number.MAX_SAFE_INTEGER : position;
  };
  return [...rowsByKeyword.values()].flatMap((keywordRows) =>
    keywordRows.sort(
      (first, second) => getPosition(first) - getPosition(second),
    ),
  );
}

export function readTypingHero({
  rows,
  layout: { firstRow, columns },
  skipped,
}: CsvTable): SourceFile {
  const positionColumn = findColumn(firstRow, ["position"]);
  return {
    format: "typingHero",
    snippets: convertRows(
      sortRows(rows.slice(1), columns.keyword, positionColumn),
      columns,
      firstRow.length,
      (text) =>
        convertContent(() =>
          mergeDateSegments(parseMacros(text, MACRO, convertMacro)),
        ),
    ),
    skipped,
  };
}
