import type { Clock } from "@/platform/clock";
import type { TextExpander } from "@/platform/textExpander";

import {
  type Edit,
  type EditTarget,
  isEditResult,
  rebaseTarget,
} from "../domain/edit";
import { computeTextChange } from "../domain/textChange";
import {
  type EventBacklog,
  recordUserChange,
  takeEvents,
  waitForEvent,
} from "./eventBacklog";

/** Without an echo, the field is read 300 ms and 1 s after the edit. */
const READ_DELAYS_MS = [300, 700];

export interface EditContext {
  editor: TextExpander;
  clock: Clock;
  backlog: EventBacklog;
}

type Verification =
  | {
      status: "applied";
      text: string;
      /** Typed after the request, and overwritten when the editor applied it late. */
      overwrittenText: string;
    }
  | { status: "notApplied" | "fieldLost" };

/** Watches the field until it shows the result of the dispatched `edit`. */
export async function verifyEdit(
  { editor, clock, backlog }: EditContext,
  target: EditTarget,
  edit: Edit,
): Promise<Verification> {
  const { fieldId } = target;
  // Follows the user's changes while the edit has not appeared.
  let latestTarget: EditTarget | null = target;

  const findResult = (text: string): Verification | null => {
    const isResult = latestTarget
      ? isEditResult(edit, latestTarget.text, text)
      : text === edit.resultText;
    if (!isResult) return null;
    const typedText =
      latestTarget?.trailingText.slice(target.trailingText.length) ?? "";
    const holdsTypedText = text.length > edit.resultText.length;
    const overwrittenText = holdsTypedText ? "" : typedText;
    return { status: "applied", text, overwrittenText };
  };

  const findResultInBacklog = (): Verification | null => {
    for (const event of takeEvents(backlog, fieldId)) {
      const change = computeTextChange(event, edit.resultText);
      const silentResult = findResult(change.beforeText);
      // With no echo, the result first appears as the start of a user's change.
      if (silentResult) backlog.events.unshift(event);
      const result = silentResult ?? findResult(change.text);
      if (result) return result;
      recordUserChange(backlog, change);
      latestTarget &&= rebaseTarget(latestTarget, change.text);
    }
    return backlog.lostFieldIds.has(fieldId) ? { status: "fieldLost" } : null;
  };

  for (const delayMs of READ_DELAYS_MS) {
    const timeout = clock.waitForDelay(delayMs);
    do {
      const result = findResultInBacklog();
      if (result) return result;
    } while (await waitForEvent(backlog, timeout));

    const snapshot = await editor.readField(fieldId);
    const result =
      findResultInBacklog() ?? (snapshot && findResult(snapshot.text));
    if (result) return result;
    if (!snapshot) return { status: "fieldLost" };
  }
  return { status: "notApplied" };
}
