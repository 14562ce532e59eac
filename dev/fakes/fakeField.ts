import { computeDifference } from "@/features/Expansion/domain/textChange";
import type { Clock } from "@/platform/clock";
import type {
  EditRequest,
  EditResult,
  TextChangedEvent,
} from "@/platform/textExpander";
import { createStore, type StoreApi } from "zustand/vanilla";

const LATE_ECHO_DELAY_MS = 450;

/** The ways in which real editors and keyboards misbehave. All default to off. */
export interface EditorBehavior {
  /** Reports the whole word before the caret as replaced, then as unchanged. */
  composesWords?: boolean;
  /** Like Chrome, derives the reported range from the common prefix and suffix. */
  derivesIndexes?: boolean;
  /** How the editor reports an edit that the engine made. */
  echo?: "once" | "late" | "twice" | "never";
  dropsNewlines?: boolean;
  maxLength?: number;
  /** Reported as the text of an empty field. */
  hint?: string;
  /** Like every editor before Android 13. */
  lacksInputConnection?: boolean;
  /** The time that an edit request takes to reach the editor. */
  requestDelayMs?: number;
  /** The time between accepting `setText` and overwriting the field with it. */
  setTextDelayMs?: number;
}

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

export type ReportedChange = Omit<TextChangedEvent, "fieldId" | "packageName">;

interface FakeEditorDependencies {
  clock: Clock;
  behavior: EditorBehavior;
  ignoresEdits: () => boolean;
  onFocus: () => void;
  onTextChanged: (change: ReportedChange) => void;
  onCaretMoved: (caretIndex: number) => void;
}

/** A field with the side that only the accessibility service uses. */
export interface FakeEditor {
  field: FakeField;
  applyEdit: (request: EditRequest) => Promise<EditResult>;
}

function deriveIndexes({ beforeText, text }: ReportedChange): ReportedChange {
  const { startIndex, removedText, insertedText } = computeDifference(
    beforeText,
    text,
  );
  return {
    beforeText,
    text,
    fromIndex: startIndex,
    addedCount: insertedText.length,
    removedCount: removedText.length,
  };
}

export function createFakeEditor({
  clock,
  behavior,
  ignoresEdits,
  onFocus,
  onTextChanged,
  onCaretMoved,
}: FakeEditorDependencies): FakeEditor {
  const { echo = "once", hint = "", maxLength = Infinity } = behavior;
  const store = createStore(() => ({ text: "", caretIndex: 0 }));
  let lateEcho: ReportedChange | null = null;

  const reportChange = (change: ReportedChange): void => {
    onTextChanged({
      ...(behavior.derivesIndexes ? deriveIndexes(change) : change),
      beforeText: change.beforeText || hint,
      text: change.text || hint,
    });
    onCaretMoved(store.getState().caretIndex);
  };

  // Android delivers events in order, so a newer one follows the late echo.
  const flushLateEcho = (): void => {
    const change = lateEcho;
    lateEcho = null;
    if (change) reportChange(change);
  };

  /** Applies the input filters, which shorten only the inserted text. */
  const writeRange = (
    startIndex: number,
    endIndex: number,
    replacement: string,
  ): ReportedChange => {
    flushLateEcho();
    const beforeText = store.getState().text;
    const removedCount = endIndex - startIndex;
    const addedText = (
      behavior.dropsNewlines ? replacement.replaceAll("\n", "") : replacement
    ).slice(0, Math.max(0, maxLength - beforeText.length + removedCount));
    const text =
      beforeText.slice(0, startIndex) + addedText + beforeText.slice(endIndex);
    store.setState({ text, caretIndex: startIndex + addedText.length });
    return {
      beforeText,
      text,
      fromIndex: startIndex,
      addedCount: addedText.length,
      removedCount,
    };
  };

  const reportComposedChange = (change: ReportedChange): void => {
    const wordLength =
      /\p{L}*$/u.exec(change.text.slice(0, change.fromIndex))?.[0].length ?? 0;
    const fromIndex = change.fromIndex - wordLength;
    const addedCount = change.addedCount + wordLength;
    const removedCount = change.removedCount + wordLength;
    const composedChange = { ...change, fromIndex, addedCount, removedCount };
    const isStillCurrent = (): boolean => store.getState().text === change.text;
    reportChange(composedChange);
    if (addedCount > 0 && isStillCurrent()) {
      reportChange({
        ...composedChange,
        beforeText: change.text,
        removedCount: addedCount,
      });
    }
  };

  const echoChange = (change: ReportedChange): void => {
    if (echo === "once" || echo === "twice") reportChange(change);
    if (echo === "late" || echo === "twice") {
      lateEcho = change;
      void clock.waitForDelay(LATE_ECHO_DELAY_MS).then(() => {
        if (lateEcho === change) flushLateEcho();
      });
    }
  };

  const writeEdit = (request: EditRequest): void => {
    const { expectedText, startIndex, endIndex, replacement } = request;
    const requestedText =
      expectedText.slice(0, startIndex) +
      replacement +
      expectedText.slice(endIndex);
    const change =
      request.method === "setText"
        ? writeRange(0, store.getState().text.length, requestedText)
        : writeRange(startIndex, endIndex, replacement);
    // A commit leaves the caret after whatever the editor accepted of it.
    const isCaretAfterCommit =
      request.method === "inputConnection" &&
      request.caretIndex === startIndex + replacement.length;
    if (!isCaretAfterCommit) {
      const caretIndex = Math.min(request.caretIndex, change.text.length);
      store.setState({ caretIndex });
    }
    echoChange(change);
  };

  return {
    field: {
      store,
      takeFocus: onFocus,
      replaceRange: (startIndex, endIndex, replacement) => {
        const change = writeRange(startIndex, endIndex, replacement);
        if (behavior.composesWords) reportComposedChange(change);
        else reportChange(change);
      },
      moveCaret: (caretIndex) => {
        flushLateEcho();
        store.setState({ caretIndex });
        onCaretMoved(caretIndex);
      },
    },
    applyEdit: async (request) => {
      const { requestDelayMs, setTextDelayMs } = behavior;
      // A native call never runs inside the event that caused it.
      await (requestDelayMs ? clock.waitForDelay(requestDelayMs) : undefined);
      if (store.getState().text !== request.expectedText) return "textMismatch";
      if (request.method === "inputConnection" && behavior.lacksInputConnection)
        return "unsupported";
      if (ignoresEdits()) return "dispatched";

      if (request.method === "setText" && setTextDelayMs)
        void clock.waitForDelay(setTextDelayMs).then(() => writeEdit(request));
      else writeEdit(request);
      return "dispatched";
    },
  };
}
