import { collectPrompts } from "@/features/Templates/domain/flattenTemplate";
import type { OverlayAction } from "@/platform/overlayModel";
import type { TextExpanderEvents } from "@/platform/textExpander";

import { createTarget } from "../domain/edit";
import { mapAnswers } from "../domain/prompts";
import { type Engine, type EngineState, enterState, IDLE } from "./engineState";
import { expandEntry, expandTrigger, insertTemplate } from "./expandTrigger";
import { showPicker } from "./surfaces";

type StateOf<Type> = Extract<EngineState, { type: Type }>;

async function selectSuggestion(
  engine: Engine,
  { suggestions }: StateOf<"suggesting">,
  triggerId: string,
): Promise<void> {
  const suggestion = suggestions.find(
    ({ trigger }) => trigger.id === triggerId,
  );
  if (!suggestion) return;
  const { field } = engine;
  field.waitingMatch = null;
  const target = createTarget(field, suggestion.startIndex, field.caretIndex);
  await expandTrigger(engine, target, suggestion.trigger);
}

/** A null `entryId` is a tap on the notification's body, which opens the full list. */
async function selectEntry(
  engine: Engine,
  { target, triggerId }: StateOf<"picking">,
  entryId: string | null,
): Promise<void> {
  const trigger = engine.getLibrary().state.triggers.get(triggerId);
  if (!trigger) return enterState(engine, IDLE);
  const entry = trigger.entries.find(({ id }) => id === entryId);
  await (entry
    ? expandEntry(engine, { target, trigger, entry })
    : showPicker(engine, target, trigger, "list"));
}

function closePrompts(
  engine: Engine,
  { expansion, template }: StateOf<"prompting">,
  { type, values }: Exclude<OverlayAction, { type: "select" }>,
): Promise<void> {
  const answers = mapAnswers(collectPrompts(template.segments), values);
  const triggerId = expansion.trigger.id;
  enterState(engine, IDLE);
  if (type === "dismiss")
    return engine.promptDrafts.retainAnswers(triggerId, answers);
  engine.promptDrafts.deleteAnswers(triggerId);
  return insertTemplate(engine, expansion, template, answers);
}

export async function handleOverlayAction(
  engine: Engine,
  action: OverlayAction,
): Promise<void> {
  const { state } = engine;
  if (!("requestId" in state) || state.requestId !== action.requestId) return;

  if (action.type !== "select") {
    return state.type === "prompting"
      ? closePrompts(engine, state, action)
      : enterState(engine, IDLE);
  }
  if (state.type === "suggesting")
    return selectSuggestion(engine, state, action.itemId);
  if (state.type === "picking")
    return selectEntry(engine, state, action.itemId);
}

export async function handleNotificationAction(
  engine: Engine,
  { requestId, actionId }: TextExpanderEvents["onNotificationAction"],
): Promise<void> {
  const { state, messageAction } = engine;
  if (state.type === "picking" && state.requestId === requestId)
    return selectEntry(engine, state, actionId);
  if (messageAction?.requestId !== requestId) return;
  engine.messageAction = null;
  await engine.editor.cancelNotification("message");
  await messageAction.run();
}

export async function handleShareTargetChosen(
  engine: Engine,
  { requestId }: TextExpanderEvents["onShareTargetChosen"],
): Promise<void> {
  const { shareAction } = engine;
  if (shareAction?.requestId !== requestId) return;
  engine.shareAction = null;
  await shareAction.run();
}
