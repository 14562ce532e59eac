import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { EditPlan, EditTarget, FieldContent } from "./edit";
import { computeDifference, isKeystroke, type TextChange } from "./textChange";
import type { UseRecord } from "./uses";

const UNDO_TIMEOUT_MS = 5000;
const NEWLINE_TRIM_TIMEOUT_MS = 600;
// Longer than any emoji, and even, so that a run of flags keeps its pairing.
const GRAPHEME_SEARCH_LENGTH = 64;

/** The most recent expansion, with the field as it left it. Never stored. */
export interface ExpansionLog extends FieldContent {
  /** The field as the user had typed it. */
  target: EditTarget;
  /** On the monotonic clock. */
  editedAt: number;
  use: UseRecord;
}

/** The range of a keyword that an undo has restored. */
export interface RestoredRange {
  startIndex: number;
  endIndex: number;
}

function deletesLastCharacter(log: ExpansionLog, text: string): boolean {
  const recentText = log.text.slice(
    Math.max(0, log.caretIndex - GRAPHEME_SEARCH_LENGTH),
    log.caretIndex,
  );
  const lastCodePoint = Array.from(recentText).at(-1);
  const lastGrapheme = Array.from(splitGraphemes(recentText)).at(-1);
  return [lastCodePoint, lastGrapheme].some(
    (character) =>
      character !== undefined &&
      text ===
        log.text.slice(0, log.caretIndex - character.length) +
          log.text.slice(log.caretIndex),
  );
}

/** `previousCaretIndex` is where the caret was last seen before `change`. */
export function isUndoBackspace(
  log: ExpansionLog,
  change: TextChange,
  previousCaretIndex: number,
  currentTime: number,
): boolean {
  const elapsedMs = currentTime - log.editedAt;
  if (elapsedMs > UNDO_TIMEOUT_MS || change.insertedText !== "") return false;
  const isSend = change.text === "";
  const isNewlineTrim =
    elapsedMs <= NEWLINE_TRIM_TIMEOUT_MS && log.text === `${change.text}\n`;
  // An editor that derives indexes from the texts misplaces a repeated character.
  const isAtCaret =
    previousCaretIndex === log.caretIndex ||
    change.caretIndex + change.removedText.length === log.caretIndex;
  return (
    !isSend &&
    !isNewlineTrim &&
    isAtCaret &&
    deletesLastCharacter(log, change.text)
  );
}

/** The edit that turns `text`, the field after Backspace, into what was typed. */
export function planUndo(
  { target: typed }: ExpansionLog,
  text: string,
): EditPlan {
  const startIndex = Math.min(
    typed.startIndex,
    computeDifference(text, typed.text).startIndex,
  );
  // A length limit may have cut off the text after the caret, which then returns too.
  const textAfterCaret = typed.text.slice(typed.caretIndex);
  const keptLength = text.slice(startIndex).endsWith(textAfterCaret)
    ? textAfterCaret.length
    : 0;
  const endIndex = text.length - keptLength;
  return {
    target: {
      fieldId: typed.fieldId,
      text,
      startIndex,
      endIndex,
      trailingText: "",
      caretIndex: endIndex,
    },
    replacement: {
      text: typed.text.slice(startIndex, typed.text.length - keptLength),
      cursorIndex: typed.caretIndex - startIndex,
    },
  };
}

/** Returns null once the user has edited or displaced the restored keyword. */
export function updateRestoredRange(
  range: RestoredRange | null,
  change: TextChange,
): RestoredRange | null {
  if (!range || change.startIndex >= range.endIndex) return range;
  const isReplacement = change.removedText !== "" && change.insertedText !== "";
  // A keyboard either replaces the word, or deletes it and then inserts another.
  const isAutocorrection = isReplacement
    ? change.startIndex >= range.startIndex
    : change.startIndex > range.startIndex && !isKeystroke(change);
  return isAutocorrection ? range : null;
}
