import type { TextChangedEvent } from "@/platform/textExpander";

import { type Edit, isEditResult, rebaseTarget } from "../domain/edit";
import {
  computeTextChange,
  isKeystroke,
  type TextChange,
} from "../domain/textChange";
import {
  type EventBacklog,
  recordUserChange,
  takeEvents,
} from "./eventBacklog";

export interface AppliedEdit {
  status: "applied";
  text: string;
  /** The field as the user had left it when the result appeared. */
  userText: string;
}

export type Detection =
  | AppliedEdit
  /** `masked`: the user typed what the edit inserts, so applying it changed nothing. */
  | { status: "notApplied" | "masked" };

/** Tells the result of one dispatched edit from the user's own changes. */
export interface ResultDetector {
  findInBacklog: () => AppliedEdit | null;
  findInText: (text: string) => AppliedEdit | null;
  /** For when the result has not appeared in time. */
  resolveTimeout: () => Detection;
}

function replacesWholeField(event: TextChangedEvent): boolean {
  return event.fromIndex === 0 && event.addedCount === event.text.length;
}

function resemblesTyping(event: TextChangedEvent, change: TextChange): boolean {
  return (
    !replacesWholeField(event) &&
    (change.removedText === "" || isKeystroke(change))
  );
}

/**
 * `lateResultText` is set when `edit` repairs, by `setText`, what that text overwrote.
 * A repair inserts at the caret, so the user can produce its result by typing. Most
 * editors echo `setText` as the whole field, but Chrome echoes only the insertion. An
 * event that resembles typing is therefore the result only if no other echo follows.
 */
export function createResultDetector(
  backlog: EventBacklog,
  edit: Edit,
  lateResultText: string | undefined,
): ResultDetector {
  const { target, resultText } = edit;
  let userText = target.text;
  let isMasked = false;
  let ambiguousEcho: { result: AppliedEdit; eventCount: number } | null = null;

  const findInText = (text: string): AppliedEdit | null => {
    if (text === userText && userText !== target.text) return null;
    // Once the user has changed the range, only the exact result is the engine's.
    const isResult = rebaseTarget(target, userText)
      ? isEditResult(edit, userText, text)
      : text === resultText;
    return isResult ? { status: "applied", text, userText } : null;
  };

  const findInEvent = (event: TextChangedEvent): AppliedEdit | null => {
    const change = computeTextChange(event, resultText);
    // A late or repeated echo of the previous edit reports the text already known.
    if (change.text === userText && change.beforeText !== resultText)
      return null;

    // With no echo, the result first appears as the start of a user's change.
    const silentResult = findInText(change.beforeText);
    if (silentResult) {
      backlog.events.unshift(event);
      return silentResult;
    }

    const result = findInText(change.text);
    const isAmbiguous =
      lateResultText !== undefined && resemblesTyping(event, change);
    if (result && !isAmbiguous) return result;
    if (result) {
      isMasked = true;
      ambiguousEcho ??= { result, eventCount: backlog.removedEvents.length };
    } else if (change.text === resultText && replacesWholeField(event)) {
      ambiguousEcho = null;
    }
    recordUserChange(backlog, change);
    userText = change.text;
    return null;
  };

  return {
    findInText,
    findInBacklog: () => {
      for (const event of takeEvents(backlog, target.fieldId)) {
        const result = findInEvent(event);
        if (result) return result;
      }
      return null;
    },
    resolveTimeout: () => {
      const { events, removedEvents } = backlog;
      const echoesSetText = removedEvents.some(
        ({ text }) => text === lateResultText,
      );
      if (!ambiguousEcho || !echoesSetText)
        return { status: isMasked ? "masked" : "notApplied" };
      events.unshift(...removedEvents.splice(ambiguousEcho.eventCount));
      return ambiguousEcho.result;
    },
  };
}
