import type {
  SelectionChangedEvent,
  TextChangedEvent,
} from "@/platform/textExpander";

import { createTarget } from "../domain/edit";
import { matchChange } from "../domain/matchChange";
import {
  alignWithCaret,
  computeTextChange,
  type TextChange,
} from "../domain/textChange";
import { isUndoBackspace, updateRestoredRange } from "../domain/undo";
import { runHandler } from "./engineServices";
import { type Engine, enterState, IDLE, NO_FIELD } from "./engineState";
import type { EventBacklog } from "./eventBacklog";
import { expandTrigger, undoExpansion } from "./expandTrigger";
import { updateSuggestions } from "./surfaces";

function closeList(engine: Engine): void {
  const { type } = engine.state;
  if (type === "suggesting" || type === "picking") enterState(engine, IDLE);
}

async function handleChange(engine: Engine, change: TextChange): Promise<void> {
  const { settings, platform } = engine.services;
  const { fieldId, undoLog, waitingMatch, ...previous } = engine.field;
  const { text, caretIndex } = change;
  const restoredRange = updateRestoredRange(previous.restoredRange, change);
  engine.field = { ...NO_FIELD, fieldId, text, caretIndex, restoredRange };

  const currentTime = platform.clock.getElapsedRealtime();
  if (
    undoLog &&
    settings.store.getState().undoEnabled &&
    isUndoBackspace(undoLog, change, previous.caretIndex, currentTime)
  )
    return undoExpansion(engine, undoLog);

  const isLateEcho = text === previous.requestedText;
  const isAutocorrection =
    restoredRange !== null && change.startIndex < restoredRange.endIndex;
  const match =
    isLateEcho || isAutocorrection
      ? null
      : matchChange(engine.getLibrary().index, change, waitingMatch);
  if (match && !match.isWaiting) {
    const target = createTarget(engine.field, match.startIndex, match.endIndex);
    return expandTrigger(engine, target, match.trigger);
  }
  engine.field.waitingMatch = match;
  return updateSuggestions(engine);
}

export async function handleTextChanged(
  engine: Engine,
  event: TextChangedEvent,
): Promise<void> {
  const { state } = engine;
  if (state.type === "applying") {
    state.backlog.events.push(event);
    return state.backlog.notifyWaiter();
  }
  // The edit that follows the form reads the field again.
  if (state.type === "prompting") return;

  if (event.fieldId !== engine.field.fieldId) {
    closeList(engine);
    const { fieldId, beforeText } = event;
    const caretIndex = beforeText.length;
    engine.field = { ...NO_FIELD, fieldId, text: beforeText, caretIndex };
  }
  const change = computeTextChange(event, engine.field.text);
  // Echoes of the engine's own edits end here, as do reports of no change.
  if (change.text === engine.field.text || change.text === change.beforeText)
    return;
  return handleChange(engine, alignWithCaret(change, engine.field.caretIndex));
}

export function handleSelectionChanged(
  engine: Engine,
  { fieldId, selectionStart, selectionEnd }: SelectionChangedEvent,
): void {
  const { field } = engine;
  if (fieldId !== field.fieldId || selectionEnd < 0) return;
  if (selectionStart === field.caretIndex && selectionEnd === field.caretIndex)
    return;
  field.caretIndex = selectionEnd;
  closeList(engine);
}

export function handleFieldLost(
  engine: Engine,
  { fieldId }: { fieldId: number },
): void {
  const { state } = engine;
  if (state.type === "applying") {
    // A field can be entered and left while the edit of another one ends.
    state.backlog.lostFieldIds.add(fieldId);
    state.backlog.notifyWaiter();
  }
  if (fieldId !== engine.field.fieldId) return;
  engine.field = NO_FIELD;
  closeList(engine);
}

export function replayBacklog(
  engine: Engine,
  { events, lastUserChange, lostFieldIds }: EventBacklog,
): void {
  if (lastUserChange && engine.field !== NO_FIELD)
    runHandler(engine.services, () => handleChange(engine, lastUserChange));
  for (const event of events) {
    if (!lostFieldIds.has(event.fieldId))
      runHandler(engine.services, () => handleTextChanged(engine, event));
  }
}
