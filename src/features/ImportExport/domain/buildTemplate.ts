import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import type { Segment } from "@/features/Templates/domain/segments";
import {
  escapeTemplate,
  formatToken,
} from "@/features/Templates/domain/writeTemplate";

import { SkipError } from "./sourceFile";

/** Joins adjacent text and drops empty text, as the template parser does. */
function mergeTextSegments(segments: readonly Segment[]): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (segment.type !== "text") merged.push(segment);
    else if (previous?.type === "text")
      merged[merged.length - 1] = {
        type: "text",
        text: previous.text + segment.text,
      };
    else if (segment.text !== "") merged.push(segment);
  }
  return merged;
}

/** Backslashes directly before a token would escape it unless they are doubled. */
function doubleTrailingBackslashes(text: string): string {
  let startIndex = text.length;
  while (text[startIndex - 1] === "\\") startIndex -= 1;
  return text + text.slice(startIndex);
}

function serializeSegment(segment: Segment | undefined): string {
  if (!segment) return "";
  if (segment.type === "text") return `text:${segment.text}`;
  // `formatToken` alone would not tell the default `a|b` from two choices.
  return segment.type === "prompt"
    ? JSON.stringify([segment.label, segment.values])
    : formatToken(segment);
}

/**
 * Returns the template that parses to exactly `segments`. Throws `SkipError`
 * when the syntax cannot hold a token, or the text around one changes it.
 */
export function buildTemplate(segments: readonly Segment[]): string {
  const firstSegment = segments[0];
  if (segments.length === 1 && firstSegment?.type === "text")
    return escapeTemplate(firstSegment.text);

  const expected = mergeTextSegments(segments);
  const template = expected
    .map((segment, index) => {
      if (segment.type !== "text") return formatToken(segment);
      const text = escapeTemplate(segment.text);
      return index < expected.length - 1
        ? doubleTrailingBackslashes(text)
        : text;
    })
    .join("");

  const actual = parseTemplate(template);
  const isExact = expected.every(
    (segment, index) =>
      serializeSegment(segment) === serializeSegment(actual[index]),
  );
  if (isExact && actual.length === expected.length) return template;
  throw new SkipError(
    expected.some(({ type }) => type === "prompt") ? "prompt" : "tokenSyntax",
  );
}
