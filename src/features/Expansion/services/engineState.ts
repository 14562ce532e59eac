import type { FlatTemplate } from "@/features/Templates/domain/flattenTemplate";
import type { Entry, Trigger } from "@/features/Triggers/domain/models";
import type { SystemStatus } from "@/platform/systemAccess";
import type { TextExpander } from "@/platform/textExpander";

import type { EditTarget, FieldContent } from "../domain/edit";
import type { KeywordMatch } from "../domain/keywordIndex";
import type { Suggestion } from "../domain/suggestions";
import type { ExpansionLog, RestoredRange } from "../domain/undo";
import {
  type CreatePresentation,
  type EngineServices,
  runHandler,
} from "./engineServices";
import type { EventBacklog } from "./eventBacklog";
import type { IndexedLibrary } from "./indexedLibrary";
import type { PromptDrafts } from "./promptDrafts";

/** An entry on its way into a field. */
export interface Expansion {
  target: EditTarget;
  trigger: Trigger;
  entry: Entry;
}

export type EngineState =
  | { type: "idle" }
  | {
      type: "suggesting";
      requestId: number;
      suggestions: readonly Suggestion[];
    }
  | {
      type: "picking";
      requestId: number;
      surface: "list" | "notification";
      target: EditTarget;
      triggerId: string;
    }
  | {
      type: "prompting";
      requestId: number;
      expansion: Expansion;
      template: FlatTemplate;
    }
  | { type: "applying"; backlog: EventBacklog };

/** The field being typed in, and what its next change can complete. */
export interface FieldState extends FieldContent {
  fieldId: number;
  waitingMatch: KeywordMatch | null;
  undoLog: ExpansionLog | null;
  restoredRange: RestoredRange | null;
  /** The text that the last edit requested, whose echo may still arrive. */
  requestedText: string | null;
}

export interface EngineOptions {
  services: EngineServices;
  editor: TextExpander;
  getLibrary: () => IndexedLibrary;
  getPermissions: () => Pick<
    SystemStatus,
    "overlayPermitted" | "notificationsEnabled"
  >;
  createPresentation: CreatePresentation;
  openHelper: (text: string) => Promise<void>;
}

/** What to do when the user answers a notification or a share sheet. */
interface PendingAction {
  requestId: number;
  run: () => Promise<unknown>;
}

/** The mutable state of one running engine. */
export interface Engine extends EngineOptions {
  state: EngineState;
  field: FieldState;
  promptDrafts: PromptDrafts;
  messageAction: PendingAction | null;
  shareAction: PendingAction | null;
  /** Handles what the user typed during an edit that has now ended. */
  replayBacklog: (backlog: EventBacklog) => void;
}

export const IDLE: EngineState = { type: "idle" };

export const NO_FIELD: FieldState = {
  fieldId: -1,
  text: "",
  caretIndex: 0,
  waitingMatch: null,
  undoLog: null,
  restoredRange: null,
  requestedText: null,
};

function getSurface(
  state: EngineState,
): "list" | "notification" | "prompts" | null {
  if (state.type === "picking") return state.surface;
  if (state.type === "suggesting") return "list";
  return state.type === "prompting" ? "prompts" : null;
}

/** Closes what the previous state showed, unless `state` draws over it. */
export function enterState(engine: Engine, state: EngineState): void {
  const surface = getSurface(engine.state);
  engine.state = state;
  if (surface === null || surface === getSurface(state)) return;
  runHandler(engine.services, () =>
    surface === "notification"
      ? engine.editor.cancelNotification("picker")
      : engine.editor.hideOverlay(surface),
  );
}
