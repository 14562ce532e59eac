import type { TokenSegment } from "./segments";
import { formatToken } from "./writeTemplate";

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `token`, and returns the caret index after it. */
export function insertToken(
  template: string,
  selection: TextSelection,
  token: TokenSegment,
): { template: string; caretIndex: number } {
  // Android reports `start` after `end` for a selection made backwards.
  const startIndex = Math.min(selection.start, selection.end);
  const endIndex = Math.max(selection.start, selection.end);
  let backslashCount = 0;
  while (template[startIndex - backslashCount - 1] === "\\")
    backslashCount += 1;
  // Doubling keeps the preceding backslashes from escaping the token.
  const head =
    template.slice(0, startIndex) +
    "\\".repeat(backslashCount) +
    formatToken(token);
  return { template: head + template.slice(endIndex), caretIndex: head.length };
}
