import type { TextExpanderEvents } from "@/platform/textExpander";

import { runHandler } from "./engineServices";
import {
  type Engine,
  type EngineOptions,
  enterState,
  IDLE,
  NO_FIELD,
} from "./engineState";
import {
  handleFieldLost,
  handleSelectionChanged,
  handleTextChanged,
  replayBacklog,
} from "./fieldEvents";
import { createPromptDrafts } from "./promptDrafts";
import { refreshList } from "./surfaces";
import {
  handleNotificationAction,
  handleOverlayAction,
  handleShareTargetChosen,
} from "./userActions";

export interface RunningEngine {
  clearUndoLog: () => void;
  stop: () => void;
}

/** Expands triggers in the fields of `options.editor`. */
export function startEngine(options: EngineOptions): RunningEngine {
  const { services, editor } = options;
  const engine: Engine = {
    ...options,
    state: IDLE,
    field: NO_FIELD,
    promptDrafts: createPromptDrafts(services.platform.clock),
    messageAction: null,
    shareAction: null,
    replayBacklog: (backlog) => replayBacklog(engine, backlog),
  };

  const addHandler = <Name extends keyof TextExpanderEvents>(
    name: Name,
    handler: (
      engine: Engine,
      event: TextExpanderEvents[Name],
    ) => Promise<void> | void,
  ): (() => void) =>
    editor.addListener(name, (event) =>
      runHandler(services, () => handler(engine, event)),
    );
  const refresh = (): void => runHandler(services, () => refreshList(engine));

  const subscriptions = [
    addHandler("onTextChanged", handleTextChanged),
    addHandler("onSelectionChanged", handleSelectionChanged),
    addHandler("onFieldLost", handleFieldLost),
    addHandler("onOverlayAction", handleOverlayAction),
    addHandler("onNotificationAction", handleNotificationAction),
    addHandler("onShareTargetChosen", handleShareTargetChosen),
    services.settings.store.subscribe(refresh),
    services.lock.store.subscribe(refresh),
    services.permissions.store.subscribe((status, previous) => {
      if (
        status.overlayPermitted !== previous.overlayPermitted ||
        status.notificationsEnabled !== previous.notificationsEnabled
      )
        refresh();
    }),
    services.library.onTriggersChanged(refresh),
  ];

  return {
    clearUndoLog: () => {
      if (engine.field.undoLog) engine.field.undoLog = null;
    },
    stop: () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      handleFieldLost(engine, engine.field);
      enterState(engine, IDLE);
    },
  };
}
