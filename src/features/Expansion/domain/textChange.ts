import { countCharacters } from "@/common/utils/text";
import type { TextChangedEvent } from "@/platform/textExpander";

/** The smallest range that differs between two texts, in UTF-16 code units. */
export interface TextDifference {
  startIndex: number;
  removedText: string;
  insertedText: string;
}

export interface TextChange extends TextDifference {
  beforeText: string;
  text: string;
  caretIndex: number;
}

type ReportedChange = Omit<TextChangedEvent, "fieldId" | "packageName">;

function splitsSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

export function computeDifference(
  beforeText: string,
  text: string,
): TextDifference {
  const sharedLength = Math.min(beforeText.length, text.length);
  let startIndex = 0;
  while (
    startIndex < sharedLength &&
    beforeText[startIndex] === text[startIndex]
  )
    startIndex += 1;
  if (splitsSurrogatePair(text, startIndex)) startIndex -= 1;

  let suffixLength = 0;
  while (
    suffixLength < sharedLength - startIndex &&
    beforeText[beforeText.length - suffixLength - 1] ===
      text[text.length - suffixLength - 1]
  )
    suffixLength += 1;
  if (suffixLength > 0 && splitsSurrogatePair(text, text.length - suffixLength))
    suffixLength -= 1;

  return {
    startIndex,
    removedText: beforeText.slice(startIndex, beforeText.length - suffixLength),
    insertedText: text.slice(startIndex, text.length - suffixLength),
  };
}

/** Whether one character was inserted or deleted, and nothing else changed. */
export function isKeystroke({
  removedText,
  insertedText,
}: TextDifference): boolean {
  return countCharacters(removedText + insertedText) === 1;
}

/** Whether replacing the reported range of `beforeText` yields the reported text. */
function isRangeConsistent(
  { text, fromIndex, addedCount, removedCount }: ReportedChange,
  beforeText: string,
): boolean {
  return (
    Math.min(fromIndex, addedCount, removedCount) >= 0 &&
    fromIndex + addedCount <= text.length &&
    beforeText.length - removedCount + addedCount === text.length &&
    beforeText.slice(0, fromIndex) === text.slice(0, fromIndex) &&
    beforeText.slice(fromIndex + removedCount) ===
      text.slice(fromIndex + addedCount)
  );
}

/** An emptied field can report its hint as its text. */
function removeHint(event: ReportedChange): ReportedChange {
  const isEmptied =
    event.addedCount === 0 &&
    event.removedCount > 0 &&
    event.removedCount === event.beforeText.length;
  return isEmptied ? { ...event, text: "" } : event;
}

/**
 * Reduces an editor's report to the net change. `knownText` is the text that the
 * caller expects the field to have held, for editors that misreport `beforeText`.
 */
export function computeTextChange(
  reportedEvent: ReportedChange,
  knownText: string,
): TextChange {
  const event = removeHint(reportedEvent);
  const { text, fromIndex, addedCount, removedCount } = event;
  // The empty text covers a `beforeText` that is the field's hint.
  const beforeText = [event.beforeText, knownText, ""].find((candidate) =>
    isRangeConsistent(event, candidate),
  );

  if (beforeText === undefined) {
    const difference = computeDifference(event.beforeText, text);
    const caretIndex = difference.startIndex + difference.insertedText.length;
    return { ...difference, beforeText: event.beforeText, text, caretIndex };
  }

  // A composing keyboard reports its whole word as replaced.
  const caretIndex = fromIndex + addedCount;
  const difference = computeDifference(
    beforeText.slice(fromIndex, fromIndex + removedCount),
    text.slice(fromIndex, caretIndex),
  );
  const startIndex = fromIndex + difference.startIndex;
  return { ...difference, startIndex, beforeText, text, caretIndex };
}

/**
 * An editor that derives indexes from the texts reports an insertion too far on when
 * the same characters follow the caret. Moves it back to `previousCaretIndex`.
 */
export function alignWithCaret(
  change: TextChange,
  previousCaretIndex: number,
): TextChange {
  const { beforeText, text, startIndex, removedText, insertedText } = change;
  const caretIndex = previousCaretIndex + insertedText.length;
  const isMisplaced =
    removedText === "" &&
    previousCaretIndex < startIndex &&
    text.slice(caretIndex) === beforeText.slice(previousCaretIndex);
  if (!isMisplaced) return change;
  return {
    ...change,
    startIndex: previousCaretIndex,
    insertedText: text.slice(previousCaretIndex, caretIndex),
    caretIndex,
  };
}
