import {
  collectPrompts,
  type FlatTemplate,
} from "@/features/Templates/domain/flattenTemplate";
import type { Trigger } from "@/features/Triggers/domain/models";
import type { OverlayModel } from "@/platform/overlayModel";

import type { EditTarget } from "../domain/edit";
import { buildPromptFields } from "../domain/prompts";
import { findSuggestions } from "../domain/suggestions";
import {
  buildMessage,
  buildPicker,
  buildPickerNotification,
  buildPromptForm,
  buildSuggestionPanel,
  type MessageKind,
} from "../domain/viewModels";
import {
  type Engine,
  type EngineState,
  enterState,
  type Expansion,
  IDLE,
} from "./engineState";

async function showOverlay(
  engine: Engine,
  state: EngineState,
  model: OverlayModel,
): Promise<void> {
  enterState(engine, state);
  let isShown = false;
  try {
    isShown = await engine.editor.showOverlay(model);
  } finally {
    // No action can arrive from an overlay that is not there.
    if (!isShown && engine.state === state) enterState(engine, IDLE);
  }
}

/** Shows the suggestions for the text before the caret, or hides the panel. */
export async function updateSuggestions(engine: Engine): Promise<void> {
  const { text, caretIndex, waitingMatch } = engine.field;
  const suggestions = engine.getPermissions().overlayPermitted
    ? findSuggestions(engine.getLibrary().index, text, caretIndex, waitingMatch)
    : [];
  if (suggestions.length === 0) return enterState(engine, IDLE);

  const model = buildSuggestionPanel(
    engine.createPresentation(),
    suggestions,
    waitingMatch?.trigger.id,
  );
  const { requestId } = model;
  await showOverlay(
    engine,
    { type: "suggesting", requestId, suggestions },
    model,
  );
}

function selectPickerSurface(engine: Engine): "list" | "notification" {
  const { overlayPermitted, notificationsEnabled } = engine.getPermissions();
  return !overlayPermitted && notificationsEnabled ? "notification" : "list";
}

export async function showPicker(
  engine: Engine,
  target: EditTarget,
  trigger: Trigger,
  surface = selectPickerSurface(engine),
): Promise<void> {
  const presentation = engine.createPresentation();
  const state: EngineState = {
    type: "picking",
    requestId: presentation.requestId,
    surface,
    target,
    triggerId: trigger.id,
  };
  if (surface === "list")
    return showOverlay(engine, state, buildPicker(presentation, trigger));
  enterState(engine, state);
  await engine.editor.showNotification(
    buildPickerNotification(presentation, trigger),
  );
}

export async function showPrompts(
  engine: Engine,
  expansion: Expansion,
  template: FlatTemplate,
): Promise<void> {
  const { id, keyword } = expansion.trigger;
  const fields = buildPromptFields(
    collectPrompts(template.segments),
    engine.promptDrafts.getAnswers(id),
  );
  const model = buildPromptForm(engine.createPresentation(), keyword, fields);
  const { requestId } = model;
  await showOverlay(
    engine,
    { type: "prompting", requestId, expansion, template },
    model,
  );
}

export async function showMessage(
  engine: Engine,
  messageKind: MessageKind,
  { keyword }: Trigger,
  onTap?: () => Promise<unknown>,
): Promise<void> {
  const model = buildMessage(engine.createPresentation(), messageKind, keyword);
  engine.messageAction = onTap
    ? { requestId: model.requestId, run: onTap }
    : null;
  await engine.editor.showNotification(model);
}

/** Redraws the visible list after a change of the settings or the library. */
export async function refreshList(engine: Engine): Promise<void> {
  const { state } = engine;
  if (state.type === "suggesting") return updateSuggestions(engine);
  if (state.type !== "picking") return;
  const trigger = engine.getLibrary().state.triggers.get(state.triggerId);
  if (trigger) await showPicker(engine, state.target, trigger);
  else enterState(engine, IDLE);
}
