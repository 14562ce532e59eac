import { truncateText } from "@/common/utils/text";

import {
  createTarget,
  type Edit,
  type EditPlan,
  type EditTarget,
  type FieldContent,
  getTypedText,
  rebaseTarget,
} from "./edit";
import { computeDifference, type TextDifference } from "./textChange";

function removeNewlines(text: string): string {
  return text.replace(/\n/g, "");
}

/** A length limit cuts the end off a whole-field write, which may be the user's text. */
export function planTruncationRepair(
  { request, resultText }: Edit,
  text: string,
  overwrittenText = "",
): EditPlan | null {
  const textAfter =
    overwrittenText + request.expectedText.slice(request.endIndex);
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
      cursorIndex:
        overwrittenText.length +
        Math.max(0, request.caretIndex - replacementEndIndex),
    },
  };
}

/** Locates in `result` the user's change from `target.text` to `userText`. */
function locateUserChange(
  target: EditTarget,
  userText: string,
  result: FieldContent,
): TextDifference {
  // With its range changed, the edit is reverted as a whole.
  if (!rebaseTarget(target, userText))
    return computeDifference(result.text, userText);

  const typedText = getTypedText(target, userText);
  if (typedText !== "")
    return {
      startIndex: result.caretIndex,
      removedText: "",
      insertedText: typedText,
    };

  const change = computeDifference(target.text, userText);
  const offset =
    change.startIndex >= target.endIndex
      ? result.text.length - target.text.length
      : 0;
  return { ...change, startIndex: change.startIndex + offset };
}

/** The edit that repeats what the user did to `target` before a late `setText` overwrote it. */
export function planOverwriteRepair(
  target: EditTarget,
  userText: string,
  result: FieldContent,
): EditPlan {
  const { startIndex, removedText, insertedText } = locateUserChange(
    target,
    userText,
    result,
  );
  const endIndex = startIndex + removedText.length;
  const field = {
    fieldId: target.fieldId,
    text: result.text,
    caretIndex: endIndex,
  };
  return {
    target: createTarget(field, startIndex, endIndex),
    replacement: { text: insertedText, cursorIndex: null },
  };
}
