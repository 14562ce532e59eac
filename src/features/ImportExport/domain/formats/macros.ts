import type {
  DateSegment,
  OffsetUnit,
  PromptSegment,
  Segment,
} from "@/features/Templates/domain/segments";

import { SkipError } from "../sourceFile";

const MAX_OFFSET_AMOUNT = 9999;
const SECONDS_PER_UNIT: [OffsetUnit, number][] = [
  ["d", 86_400],
  ["h", 3_600],
  ["m", 60],
];
const MAX_MERGED_PATTERN_LENGTH = 64;
const DATE_SEPARATOR = /^[ ,./:-]{0,3}$/;
const TIME_PATTERN = /^[Hhmsap ,.:-]+$/;

/** Splits `text` into plain text and what `convertMacro` makes of each match. */
export function parseMacros(
  text: string,
  macroPattern: RegExp,
  convertMacro: (match: RegExpExecArray) => Segment[],
): Segment[] {
  const segments: Segment[] = [];
  let index = 0;
  for (const match of text.matchAll(macroPattern)) {
    if (match.index > index)
      segments.push({ type: "text", text: text.slice(index, match.index) });
    for (const segment of convertMacro(match)) segments.push(segment);
    index = match.index + match[0].length;
  }
  if (index < text.length)
    segments.push({ type: "text", text: text.slice(index) });
  return segments;
}

/** A default value becomes the first choice. */
export function createPrompt(
  label: string,
  defaultValue: string,
  choices: readonly string[] = [],
): PromptSegment {
  const values = defaultValue === "" ? choices : [defaultValue, ...choices];
  return { type: "prompt", label: label.trim(), values: [...new Set(values)] };
}

/** Throws `SkipError` unless one offset in one unit expresses the duration. */
export function createOffset(
  months: number,
  seconds: number,
): DateSegment["offset"] {
  if (months === 0 && seconds === 0) return null;
  const candidates: [OffsetUnit, number][] = [];
  if (seconds === 0) candidates.push(["y", months / 12], ["M", months]);
  if (months === 0) {
    for (const [unit, unitSeconds] of SECONDS_PER_UNIT)
      candidates.push([unit, seconds / unitSeconds]);
  }
  for (const [unit, amount] of candidates) {
    if (Number.isInteger(amount) && Math.abs(amount) <= MAX_OFFSET_AMOUNT)
      return { amount, unit };
  }
  throw new SkipError("date");
}

export function createDate(
  pattern: string,
  offset: DateSegment["offset"] = null,
): DateSegment {
  const type = TIME_PATTERN.test(pattern) ? "time" : "date";
  return { type, offset, pattern };
}

function isDate(segment: Segment | undefined): segment is DateSegment {
  return segment?.type === "date" || segment?.type === "time";
}

function joinDates(
  first: Segment | undefined,
  separator: string,
  second: DateSegment,
): DateSegment | null {
  if (!isDate(first) || !first.pattern || !second.pattern) return null;
  if (first.pattern.length > MAX_MERGED_PATTERN_LENGTH) return null;
  const hasSameOffset =
    first.offset?.amount === second.offset?.amount &&
    first.offset?.unit === second.offset?.unit;
  // `MM` directly before `MMM` would be read as `MMMMM`.
  const changesFields =
    separator === "" && first.pattern.at(-1) === second.pattern[0];
  return hasSameOffset && DATE_SEPARATOR.test(separator) && !changesFields
    ? createDate(first.pattern + separator + second.pattern, first.offset)
    : null;
}

/** Makes one token of date fields with only punctuation between them. */
export function mergeDateSegments(segments: readonly Segment[]): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    const separator = previous?.type === "text" ? previous.text : "";
    const firstIndex = merged.length - (previous?.type === "text" ? 2 : 1);
    const joined =
      isDate(segment) && joinDates(merged[firstIndex], separator, segment);
    if (joined) merged.splice(firstIndex, 2, joined);
    else merged.push(segment);
  }
  return merged;
}
