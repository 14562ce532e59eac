import { findTokens, isEscaped } from "./findTokens";
import type { Segment } from "./segments";

/** Splits `template` into tokens and the text between them, resolving escapes. */
export function parseTemplate(template: string): Segment[] {
  const segments: Segment[] = [];
  let text = "";
  let index = 0;
  for (const occurrence of findTokens(template)) {
    const { token, startIndex, endIndex, backslashCount } = occurrence;
    text += template.slice(index, startIndex - Math.ceil(backslashCount / 2));
    index = endIndex;
    if (isEscaped(occurrence)) {
      text += template.slice(startIndex, endIndex);
      continue;
    }
    if (text !== "") segments.push({ type: "text", text });
    segments.push(token);
    text = "";
  }
  text += template.slice(index);
  if (text !== "") segments.push({ type: "text", text });
  return segments;
}

export function hasPrompts(template: string): boolean {
  return parseTemplate(template).some(({ type }) => type === "prompt");
}
