import type { EditMethod } from "@/platform/textExpander";

import {
  buildEdit,
  type Edit,
  type EditPlan,
  type EditTarget,
  type FieldContent,
  findResultCaretIndex,
  getTypedText,
  rebaseTarget,
} from "../domain/edit";
import { planOverwriteRepair, planTruncationRepair } from "../domain/repair";
import { computeTextChange } from "../domain/textChange";
import { recordUserChange, takeEvents } from "./eventBacklog";
import type { AppliedEdit } from "./resultDetector";
import { type EditContext, verifyEdit } from "./verifyEdit";

const EDIT_METHODS: readonly EditMethod[] = ["inputConnection", "setText"];
/** Each keystroke that overtakes a request costs one attempt. */
const MAX_ATTEMPT_COUNT = 20;
// After a form or the notification shade closes, an editor can take 850 ms to
// become active again.
const FIELD_POLL_TIMEOUT_MS = 1500;
const FIELD_POLL_INTERVAL_MS = 50;

export type EditOutcome =
  | (FieldContent & {
      status: "applied";
      /** On the monotonic clock. */
      editedAt: number;
      /** The user changed the field between the match and the result. */
      wasInterrupted: boolean;
      /** What the user added at the caret in that time. */
      typedText: string;
    })
  /** The user changed the range to replace. */
  | { status: "canceled" }
  | { status: "failed" };

/** Resolves to the field's current text, or to null when the field is gone. */
async function readCurrentText(
  { editor, clock, backlog }: EditContext,
  { fieldId, text }: EditTarget,
): Promise<string | null> {
  const deadline = clock.getElapsedRealtime() + FIELD_POLL_TIMEOUT_MS;
  let snapshot = await editor.readField(fieldId);
  while (!snapshot) {
    if (
      backlog.lostFieldIds.has(fieldId) ||
      clock.getElapsedRealtime() >= deadline
    )
      return null;
    await editor.focusField(fieldId);
    await clock.waitForDelay(FIELD_POLL_INTERVAL_MS);
    snapshot = await editor.readField(fieldId);
  }
  // The snapshot includes every change reported so far.
  for (const event of takeEvents(backlog, fieldId))
    recordUserChange(backlog, computeTextChange(event, text));
  return snapshot.text;
}

/** The field after `edit`, once it holds again what `edit` displaced of `userText`. */
async function acceptResult(
  context: EditContext,
  edit: Edit,
  { text, userText }: AppliedEdit,
): Promise<FieldContent & { typedText?: string }> {
  const { target } = edit;
  const result = { text, caretIndex: findResultCaretIndex(edit, text) };
  const wasLate = userText !== target.text;
  const repair =
    planTruncationRepair(edit, text, getTypedText(target, userText)) ??
    (wasLate ? planOverwriteRepair(target, userText, result) : null);
  if (repair) {
    const outcome = await performEdit(
      wasLate ? { lateResultText: text, ...context } : context,
      repair,
    );
    return outcome.status === "applied" ? outcome : result;
  }
  if (text === edit.resultText) return result;

  // An editor that alters the text also decides where the caret ends.
  const snapshot = await context.editor.readField(target.fieldId);
  return snapshot?.text === text && snapshot.selectionEnd >= 0
    ? { text, caretIndex: snapshot.selectionEnd }
    : result;
}

/**
 * Replaces the range of `initialTarget`, keeping what the user types meanwhile.
 * It tries the next edit method only while that range is provably unchanged.
 */
export async function performEdit(
  context: EditContext,
  { target: initialTarget, replacement }: EditPlan,
): Promise<EditOutcome> {
  const { editor, clock } = context;
  const methods = [...EDIT_METHODS];
  let target = initialTarget;

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const [method] = methods;
    if (!method) break;
    const edit = buildEdit({ target, replacement });
    const result = await editor.applyEdit({ ...edit.request, method });
    const editedAt = clock.getElapsedRealtime();

    if (result === "unsupported" || result === "rejected") {
      methods.shift();
      continue;
    }
    if (result === "dispatched") {
      const verification = await verifyEdit(context, edit, method);
      if (verification.status === "fieldLost") break;
      if (verification.status === "applied") {
        const { userText } = verification;
        // An input connection replaces only the range, and so displaces nothing.
        const content = await acceptResult(context, edit, {
          ...verification,
          userText: method === "setText" ? userText : target.text,
        });
        if (!rebaseTarget(target, userText)) return { status: "canceled" };
        return {
          ...content,
          status: "applied",
          editedAt,
          wasInterrupted: userText !== initialTarget.text,
          typedText:
            getTypedText(initialTarget, userText) + (content.typedText ?? ""),
        };
      }
      if (verification.status === "notApplied") methods.shift();
    }

    const text = await readCurrentText(context, target);
    if (text === null) break;
    const rebasedTarget = rebaseTarget(target, text);
    if (!rebasedTarget) return { status: "canceled" };
    target = rebasedTarget;
  }
  return { status: "failed" };
}
