import { truncateText } from "@/common/utils/text";

import {
  createTarget,
  type Edit,
  type EditPlan,
  type FieldContent,
} from "./edit";

function removeNewlines(text: string): string {
  return text.replace(/\n/g, "");
}

/** A length limit cuts the end off a whole-field write, which may be the user's text. */
function planTruncationRepair(
  { request, resultText }: Edit,
  { text }: FieldContent,
): EditPlan | null {
  const textAfter = request.expectedText.slice(request.endIndex);
  const [actual, requested] = [
    removeNewlines(text),
    removeNewlines(resultText),
  ];
  const isTruncated =
    text.length >= request.expectedText.length &&
    actual.length < requested.length &&
    requested.startsWith(actual);
  if (!isTruncated || text.endsWith(textAfter)) return null;

  const field = { fieldId: request.fieldId, text, caretIndex: text.length };
  const startIndex = truncateText(text, text.length - textAfter.length).length;
  const replacementEndIndex = request.startIndex + request.replacement.length;
  return {
    target: createTarget(field, startIndex, text.length),
    replacement: {
      text: textAfter,
      cursorIndex: Math.max(0, request.caretIndex - replacementEndIndex),
    },
  };
}

/**
 * The edit that brings back the user's text that `edit` displaced; null when none
 * is missing. `overwrittenText` was typed before the editor applied `edit` late.
 */
export function planRepair(
  edit: Edit,
  result: FieldContent,
  overwrittenText: string,
): EditPlan | null {
  if (overwrittenText === "") return planTruncationRepair(edit, result);
  const field = { ...result, fieldId: edit.request.fieldId };
  return {
    target: createTarget(field, result.caretIndex, result.caretIndex),
    replacement: { text: overwrittenText, cursorIndex: null },
  };
}
