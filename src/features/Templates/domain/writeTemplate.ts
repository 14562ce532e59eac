import { findTokens, isEscaped, type TokenOccurrence } from "./findTokens";
import type { TokenSegment } from "./segments";

/** The source text of `token`. Its fields must be valid in that syntax. */
export function formatToken(token: TokenSegment): string {
  switch (token.type) {
    case "cursor":
      return "{cursor}";
    case "variable":
      return `{var:${token.name}}`;
    case "trigger":
      return `{trigger:${token.reference}}`;
    case "prompt": {
      const values =
        token.values.length > 0 ? `=${token.values.join("|")}` : "";
      return `[input:${token.label}${values}]`;
    }
    case "date":
    case "time": {
      const { type, offset, pattern } = token;
      const sign = offset && offset.amount >= 0 ? "+" : "";
      const offsetText = offset ? `${sign}${offset.amount}${offset.unit}` : "";
      return `{${type}${offsetText}${pattern ? `:${pattern}` : ""}}`;
    }
  }
}

function replaceOccurrences(
  template: string,
  getReplacement: (occurrence: TokenOccurrence, source: string) => string,
): string {
  let result = "";
  let index = 0;
  for (const occurrence of findTokens(template)) {
    const { startIndex, endIndex } = occurrence;
    result += template.slice(index, startIndex);
    result += getReplacement(occurrence, template.slice(startIndex, endIndex));
    index = endIndex;
  }
  return result + template.slice(index);
}

/** Returns the template that expands to exactly `text`. */
export function escapeTemplate(text: string): string {
  return replaceOccurrences(
    text,
    ({ backslashCount }, source) => "\\".repeat(backslashCount + 1) + source,
  );
}

/** Replaces each unescaped token for which `getReplacement` returns another. */
export function replaceTokens(
  template: string,
  getReplacement: (token: TokenSegment) => TokenSegment | null,
): string {
  return replaceOccurrences(template, (occurrence, source) => {
    const replacement = isEscaped(occurrence)
      ? null
      : getReplacement(occurrence.token);
    return replacement ? formatToken(replacement) : source;
  });
}
