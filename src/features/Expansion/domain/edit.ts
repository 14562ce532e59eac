import type { RenderedText } from "@/features/Templates/domain/renderTemplate";
import type { EditRequest } from "@/platform/textExpander";

import { computeDifference, isKeystroke } from "./textChange";

/** A range to replace, and the field as it was when the range was chosen. */
export interface EditTarget {
  fieldId: number;
  text: string;
  startIndex: number;
  endIndex: number;
  /** Typed directly after the range. It follows the replacement's `{cursor}`. */
  trailingText: string;
  caretIndex: number;
}

export interface EditPlan {
  target: EditTarget;
  replacement: RenderedText;
}

export interface Edit {
  target: EditTarget;
  request: Omit<EditRequest, "method">;
  /** The whole field after the edit. */
  resultText: string;
}

export interface FieldContent {
  text: string;
  caretIndex: number;
}

/** Everything between `endIndex` and the caret becomes the trailing text. */
export function createTarget(
  { fieldId, text, caretIndex }: FieldContent & { fieldId: number },
  startIndex: number,
  endIndex: number,
): EditTarget {
  const trailingText = text.slice(endIndex, caretIndex);
  return { fieldId, text, startIndex, endIndex, trailingText, caretIndex };
}

/** Locates `target` in the field's newer `text`; null when its range was changed. */
export function rebaseTarget(
  target: EditTarget,
  text: string,
): EditTarget | null {
  if (text === target.text) return target;
  const { fieldId, startIndex, endIndex } = target;
  const textAfter = target.text.slice(endIndex + target.trailingText.length);
  const trailingEndIndex = text.length - textAfter.length;
  if (
    trailingEndIndex >= endIndex &&
    text.startsWith(target.text.slice(0, endIndex)) &&
    text.endsWith(textAfter)
  ) {
    const field = { fieldId, text, caretIndex: trailingEndIndex };
    return createTarget(field, startIndex, endIndex);
  }

  const difference = computeDifference(target.text, text);
  const caretIndex = difference.startIndex + difference.insertedText.length;
  if (difference.startIndex >= endIndex)
    return { ...target, text, caretIndex, trailingText: "" };
  if (difference.startIndex + difference.removedText.length > startIndex)
    return null;
  const offset = text.length - target.text.length;
  return {
    ...target,
    text,
    caretIndex,
    startIndex: startIndex + offset,
    endIndex: endIndex + offset,
  };
}

/** What `text` holds at the caret of `target`, beyond its trailing text. */
export function getTypedText(target: EditTarget, text: string): string {
  const trailingText = rebaseTarget(target, text)?.trailingText ?? "";
  return trailingText.startsWith(target.trailingText)
    ? trailingText.slice(target.trailingText.length)
    : "";
}

function mapCaretIndex(target: EditTarget, replacement: RenderedText): number {
  const { startIndex, endIndex, trailingText, caretIndex } = target;
  const { text, cursorIndex } = replacement;
  if (caretIndex === endIndex + trailingText.length)
    return startIndex + (cursorIndex ?? text.length) + trailingText.length;
  return caretIndex <= startIndex
    ? caretIndex
    : caretIndex + text.length - (endIndex - startIndex);
}

export function buildEdit({ target, replacement: rendered }: EditPlan): Edit {
  const { fieldId, text, startIndex } = target;
  const cursorIndex = rendered.cursorIndex ?? rendered.text.length;
  const movedText =
    cursorIndex < rendered.text.length ? target.trailingText : "";
  const endIndex = target.endIndex + movedText.length;
  const replacement =
    rendered.text.slice(0, cursorIndex) +
    movedText +
    rendered.text.slice(cursorIndex);
  return {
    target,
    request: {
      fieldId,
      expectedText: text,
      startIndex,
      endIndex,
      replacement,
      caretIndex: mapCaretIndex(target, rendered),
    },
    resultText: text.slice(0, startIndex) + replacement + text.slice(endIndex),
  };
}

/**
 * Whether `edit`, and not the user, turned `previousText` into `text`. An editor
 * may alter the result, but its difference starts no later than the requested one,
 * and is neither a keystroke nor a deletion.
 */
export function isEditResult(
  { request, resultText }: Edit,
  previousText: string,
  text: string,
): boolean {
  if (text === resultText) return true;
  const difference = computeDifference(previousText, text);
  if (difference.insertedText === "" || isKeystroke(difference)) return false;
  // An edit that only inserts resembles a committed word, unless it was truncated.
  return request.startIndex === request.endIndex
    ? difference.removedText !== "" && resultText.startsWith(text)
    : difference.startIndex <=
        computeDifference(request.expectedText, resultText).startIndex;
}

/** The caret in `text`, which is the result of `edit` as the editor altered it. */
export function findResultCaretIndex(
  { request, resultText }: Edit,
  text: string,
): number {
  const textAfterCaret = resultText.slice(request.caretIndex);
  return text.endsWith(textAfterCaret)
    ? text.length - textAfterCaret.length
    : Math.min(request.caretIndex, text.length);
}
