import type { Clock } from "@/platform/clock";
import type { OverlayKind, OverlayModel } from "@/platform/overlayModel";
import type {
  NotificationKind,
  NotificationModel,
  ShareFileRequest,
  TextExpander,
  TextExpanderEvents,
} from "@/platform/textExpander";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FakeSystemAccess } from "./fakeSystemAccess";

/** A text field of another app, or the helper's. */
export interface FakeField {
  store: StoreApi<{ text: string; caretIndex: number }>;
  takeFocus: () => void;
  /** An edit by the user. The caret ends after `replacement`. */
  replaceRange: (
    startIndex: number,
    endIndex: number,
    replacement: string,
  ) => void;
  moveCaret: (caretIndex: number) => void;
}

interface FakeTextExpanderState {
  overlays: Partial<Record<OverlayKind, OverlayModel>>;
  notifications: Partial<Record<NotificationKind, NotificationModel>>;
  /** The open share sheet. */
  shareRequest: ShareFileRequest | null;
  /** The field of the open helper. */
  helperField: FakeField | null;
  /** Editors accept edits and ignore them. */
  ignoresEdits: boolean;
}

/** Stands in for the Kotlin module, its filters included. */
export interface FakeTextExpander extends TextExpander {
  store: StoreApi<FakeTextExpanderState>;
  createField: (options?: { isPassword?: boolean }) => FakeField;
  emitEvent: <Name extends keyof TextExpanderEvents>(
    name: Name,
    event: TextExpanderEvents[Name],
  ) => void;
}

interface FakeTextExpanderDependencies {
  clock: Clock;
  systemAccess: FakeSystemAccess;
  onOpenApp: (url: string) => void;
}

// TODO: not built yet.
export function createFakeTextExpander(
  _dependencies: FakeTextExpanderDependencies,
): FakeTextExpander {
  const store = createStore<FakeTextExpanderState>(() => ({
    overlays: {},
    notifications: {},
    shareRequest: null,
    helperField: null,
    ignoresEdits: false,
  }));
  return { store } as FakeTextExpander;
}
