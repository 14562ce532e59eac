import {
  findMatch,
  isKeywordStart,
  type KeywordIndex,
  type KeywordMatch,
  listCandidates,
} from "./keywordIndex";
import type { TextChange } from "./textChange";

// A web editor stores a space at the end of a line as a no-break space, and a
// Japanese or Chinese keyboard types an ideographic one.
const SPACES = [" ", "\u00a0", "\u3000"];

/** Returns `waitingMatch` when `change` inserts text after it that no keyword continues with. */
function resolveWaitingMatch(
  index: KeywordIndex,
  change: TextChange,
  waitingMatch: KeywordMatch,
): KeywordMatch | null {
  const { startIndex, endIndex } = waitingMatch;
  if (change.startIndex !== endIndex || change.removedText !== "") return null;

  const [firstCharacter = ""] = change.insertedText;
  const isContinued = listCandidates(
    index,
    change.text,
    endIndex + firstCharacter.length,
  ).some(
    (candidate) =>
      candidate.startIndex <= startIndex &&
      isKeywordStart(index, candidate.normalizedText),
  );
  if (isContinued) return null;

  // The trigger may have changed or been deleted during the wait.
  const match = findMatch(index, change.text, endIndex);
  return match && { ...match, isWaiting: false };
}

/** Returns the keyword that `change` completes by typing, as opposed to pasting. */
function findTypedMatch(
  index: KeywordIndex,
  { text, startIndex, insertedText, caretIndex }: TextChange,
): KeywordMatch | null {
  const endsWithSpace = SPACES.includes(insertedText.slice(-1));
  const endIndex = endsWithSpace ? caretIndex - 1 : caretIndex;
  if (startIndex >= endIndex) return null;

  const match = findMatch(index, text, endIndex);
  if (!match || startIndex < match.startIndex) return null;
  return endsWithSpace ? { ...match, isWaiting: false } : match;
}

/** `waitingMatch` is the result for the previous change, if it was waiting. */
export function matchChange(
  index: KeywordIndex,
  change: TextChange,
  waitingMatch: KeywordMatch | null,
): KeywordMatch | null {
  if (change.insertedText === "") return null;
  return (
    (waitingMatch && resolveWaitingMatch(index, change, waitingMatch)) ??
    findTypedMatch(index, change)
  );
}
