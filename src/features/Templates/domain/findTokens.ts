import { isValidDatePattern } from "./datePattern";
import type { OffsetUnit, TokenSegment } from "./segments";
import { VARIABLE_NAME_SOURCE } from "./variable";

const DATE_SOURCE = String.raw`\{(date|time)(?:([+-]\d{1,5})([mhdwMy]))?(?::([^{}\n]+))?\}`;
const TOKEN_SOURCE = [
  DATE_SOURCE,
  String.raw`\{var:(${VARIABLE_NAME_SOURCE})\}`,
  String.raw`\{trigger:([^\s}]{1,32})\}`,
  String.raw`\[input:([^\[\]\n]+)\]`,
  String.raw`\{cursor\}`,
].join("|");
const TOKEN_PATTERN = new RegExp(TOKEN_SOURCE, "gu");

export interface TokenOccurrence {
  token: TokenSegment;
  startIndex: number;
  endIndex: number;
  /** The backslashes directly before the token. An odd count escapes it. */
  backslashCount: number;
}

function parsePrompt(body: string): TokenSegment | null {
  const [label = "", ...valueParts] = body.split("=");
  if (label.trim() === "") return null;
  const values = valueParts.length > 0 ? valueParts.join("=").split("|") : [];
  return { type: "prompt", label: label.trim(), values };
}

function parseToken(match: RegExpExecArray): TokenSegment | null {
  const [, dateType, amount, unit, pattern, name, reference, promptBody] =
    match;
  if (name) return { type: "variable", name };
  if (reference) return { type: "trigger", reference };
  if (promptBody) return parsePrompt(promptBody);
  if (dateType !== "date" && dateType !== "time") return { type: "cursor" };
  if (pattern && !isValidDatePattern(pattern)) return null;
  return {
    type: dateType,
    offset: amount
      ? { amount: Number(amount), unit: unit as OffsetUnit }
      : null,
    pattern: pattern ?? null,
  };
}

/** Finds every complete token of `template`, escaped ones included. */
export function findTokens(template: string): TokenOccurrence[] {
  const occurrences: TokenOccurrence[] = [];
  for (const match of template.matchAll(TOKEN_PATTERN)) {
    const token = parseToken(match);
    if (!token) continue;
    let backslashCount = 0;
    while (template[match.index - backslashCount - 1] === "\\")
      backslashCount += 1;
    occurrences.push({
      token,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      backslashCount,
    });
  }
  return occurrences;
}

export function isEscaped({ backslashCount }: TokenOccurrence): boolean {
  return backslashCount % 2 === 1;
}

/** The date tokens of `template` that stay plain text because of their pattern. */
export function findInvalidDateTokens(template: string): string[] {
  return Array.from(template.matchAll(new RegExp(DATE_SOURCE, "g")))
    .filter((match) => parseToken(match) === null)
    .map((match) => match[0]);
}
