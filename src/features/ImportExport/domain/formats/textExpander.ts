import { isValidDatePattern } from "@/features/Templates/domain/datePattern";
import type { Segment } from "@/features/Templates/domain/segments";

import {
  convertContent,
  SkipError,
  type SkipReason,
  type SourceFile,
} from "../sourceFile";
import { isFilledCell } from "./csvRows";
import { convertRows, type CsvTable } from "./csvTable";
import {
  createDate,
  createOffset,
  createPrompt,
  mergeDateSegments,
  parseMacros,
} from "./macros";
import { convertSpecifier } from "./strftime";

const COLUMNS = {
  keyword: 0,
  text: 1,
  label: 2,
  category: null,
  hasHeader: false,
};
const COLUMN_COUNT = 3;

const MACRO = new RegExp(
  `%(?:${[
    String.raw`(clipboard|pasteboard|fillpart|key:|[<>^v])`,
    String.raw`(filltext|fillarea|fillpopup|filltop|(?:fill|snippet|date)(?=:))(?::([^%]*))?%`,
    String.raw`@([+-]\d+)([YMWDhms])`,
    String.raw`(1[mdHIMS]|[YymBbAadeHIMSpjzZ%])`,
    String.raw`\|`,
  ].join("|")})`,
  "g",
);
// These identify an export that a spreadsheet has saved again without quotes.
const DISTINCTIVE_MACRO =
  /%(?:\||fill(?:text|area|popup|part)?:|snippet:|key:|clipboard|@[+-]\d)/;

const SKIP_REASONS: Partial<Record<string, SkipReason>> = {
  clipboard: "clipboard",
  pasteboard: "clipboard",
  fillpart: "optionalSection",
};
const MONTHS_PER_UNIT: Partial<Record<string, number>> = { Y: 12, M: 1 };
const SECONDS_PER_UNIT: Partial<Record<string, number>> = {
  W: 604_800,
  D: 86_400,
  h: 3_600,
  m: 60,
  s: 1,
};

/** Converts the `name=Size:S:default=M` of a fill-in macro. */
function convertFillIn(
  macroName: string,
  body: string,
  getFallbackLabel: () => string,
): Segment {
  if (macroName === "fill")
    return createPrompt(body.trim() || getFallbackLabel(), "");

  const isPopup = macroName === "fillpopup";
  // In a text field, a colon that starts no option is part of a value: `10:30`.
  const options = body.split(
    isPopup ? ":" : /:(?=(?:name|default|width|height)=)/,
  );
  const getOption = (name: string): string =>
    options
      .find((option) => option.startsWith(`${name}=`))
      ?.slice(name.length + 1) ?? "";
  const choices = options
    .filter((option, index) => index > 0 || option !== "")
    .filter((option) => !/^(?:name|default)=/.test(option));
  return createPrompt(
    getOption("name").trim() || getFallbackLabel(),
    getOption("default"),
    isPopup ? choices : [],
  );
}

function parseContent(text: string): Segment[] {
  // Date math accumulates, and applies to every date macro after it.
  let offsetMonths = 0;
  let offsetSeconds = 0;
  let unnamedCount = 0;
  const getFallbackLabel = (): string => `#${(unnamedCount += 1)}`;

  const convertMacro = (match: RegExpExecArray): Segment[] => {
    const [, unsupported, name, body = "", amount, unit = "", specifier] =
      match;
    if (unsupported)
      throw new SkipError(SKIP_REASONS[unsupported] ?? "keyPress");
    if (amount) {
      offsetMonths += Number(amount) * (MONTHS_PER_UNIT[unit] ?? 0);
      offsetSeconds += Number(amount) * (SECONDS_PER_UNIT[unit] ?? 0);
      return [];
    }
    if (specifier === "%") return [{ type: "text", text: "%" }];
    if (specifier) {
      const offset = createOffset(offsetMonths, offsetSeconds);
      return [convertSpecifier(specifier.replace("1", "-"), offset)];
    }
    switch (name) {
      case undefined:
        return [{ type: "cursor" }];
      case "filltop":
        return [];
      case "snippet":
        return [{ type: "trigger", reference: body }];
      case "date":
        if (body === "" || !isValidDatePattern(body))
          throw new SkipError("date");
        return [createDate(body, createOffset(offsetMonths, offsetSeconds))];
      default:
        return [convertFillIn(name, body, getFallbackLabel)];
    }
  };
  return mergeDateSegments(parseMacros(text, MACRO, convertMacro));
}

export function isTextExpanderTable(
  { rows, layout, leadingRowCount }: CsvTable,
  text: string,
): boolean {
  if (layout.columns.hasHeader) return false;
  if (DISTINCTIVE_MACRO.test(text)) return true;
  const unquotedLines = text
    .replace(/"[^"]*"/g, "")
    .split("\n")
    .filter((line) => /[^,;\s]/.test(line));
  return (
    unquotedLines.length <= leadingRowCount &&
    !rows.some((row) => row.slice(COLUMN_COUNT).some(isFilledCell))
  );
}

export function readTextExpander(
  { rows, layout }: CsvTable,
  fileName: string,
): SourceFile {
  const category = fileName.replace(/\.[a-z]{3,4}$/i, "").trim();
  const columnCount = Math.max(COLUMN_COUNT, layout.firstRow.length);
  const hasLabels = layout.firstRow.length >= COLUMN_COUNT;
  const snippets = convertRows(rows, COLUMNS, columnCount, (text) =>
    convertContent(() => parseContent(text)),
  );
  return {
    format: "textExpander",
    snippets: snippets.map((snippet) => ({ ...snippet, category })),
    layout: {
      firstRow: layout.firstRow,
      columns: { ...COLUMNS, label: hasLabels ? COLUMNS.label : null },
    },
  };
}
