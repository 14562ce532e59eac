import type {
  DateSegment,
  Segment,
} from "@/features/Templates/domain/segments";

import { SkipError } from "../sourceFile";
import { createDate, mergeDateSegments, parseMacros } from "./macros";

/** The date-fns pattern of each strftime specifier; `-` removes the padding. */
const PATTERNS = new Map(
  Object.entries({
    Y: "yyyy",
    y: "yy",
    G: "RRRR",
    q: "Q",
    m: "MM",
    "-m": "M",
    b: "MMM",
    h: "MMM",
    B: "MMMM",
    V: "II",
    "-V": "I",
    j: "DDD",
    d: "dd",
    "-d": "d",
    e: "d",
    "-e": "d",
    a: "EEE",
    A: "EEEE",
    u: "i",
    H: "HH",
    "-H": "H",
    k: "H",
    "-k": "H",
    I: "hh",
    "-I": "h",
    l: "h",
    "-l": "h",
    M: "mm",
    "-M": "m",
    S: "ss",
    "-S": "s",
    "3f": "SSS",
    ".3f": ".SSS",
    p: "a",
    P: "aaa",
    s: "t",
    z: "xx",
    ":z": "xxx",
    D: "MM/dd/yy",
    F: "yyyy-MM-dd",
    v: "d-MMM-yyyy",
    R: "HH:mm",
    T: "HH:mm:ss",
    X: "HH:mm:ss",
    r: "hh:mm:ss a",
    c: "EEE MMM d HH:mm:ss yyyy",
    "+": "yyyy-MM-dd'T'HH:mm:ss.SSSxxx",
  }),
);
const LITERALS = new Map([
  ["%", "%"],
  ["n", "\n"],
  ["t", "\t"],
]);
const SPECIFIER = /%([-_:.]?\d?[^]?)/g;

/** Throws `SkipError` for a specifier that no date token can reproduce. */
export function convertSpecifier(
  specifier: string,
  offset: DateSegment["offset"],
): Segment {
  const text = LITERALS.get(specifier);
  if (text) return { type: "text", text };
  if (specifier === "x") return { type: "date", offset, pattern: null };
  const pattern = PATTERNS.get(specifier);
  if (!pattern) throw new SkipError("date");
  return createDate(pattern, offset);
}

export function convertStrftime(
  format: string,
  offset: DateSegment["offset"],
): Segment[] {
  return mergeDateSegments(
    parseMacros(format, SPECIFIER, ([, specifier = ""]) => [
      convertSpecifier(specifier, offset),
    ]),
  );
}
