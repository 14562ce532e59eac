import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";
import { createEventEmitter } from "@/common/utils/eventEmitter";
import type {
  OverlayAction,
  OverlayKind,
  OverlayModel,
} from "@/platform/overlayModel";
import type { TextExpander, TextExpanderEvents } from "@/platform/textExpander";

const FIELD_ID = 1;
const PACKAGE_NAME = "app.longhand";
const UNKNOWN_INDEX = -1;

interface Selection {
  start: number;
  end: number;
}

interface InAppEditorState {
  text: string;
  /** Set by an edit that the input did not make, until the input takes over again. */
  requestedSelection: Selection | undefined;
  overlays: Partial<Record<OverlayKind, OverlayModel>>;
}

/** Presents one React text input to the engine as if it were another app's field. */
export interface InAppEditor {
  store: StoreApi<InAppEditorState>;
  textExpander: TextExpander;
  reportTextChange: (text: string, caretIndex: number | undefined) => void;
  reportSelectionChange: (selection: Selection) => void;
  /** Inserts `text` at the caret, as a keyboard would. */
  insertText: (text: string) => void;
  sendOverlayAction: (action: OverlayAction) => void;
}

export function createInAppEditor(
  { platform, feedback }: CoreServices,
  initialText: string,
): InAppEditor {
  const store = createStore<InAppEditorState>(() => ({
    text: initialText,
    requestedSelection: undefined,
    overlays: {},
  }));
  const events = createEventEmitter<TextExpanderEvents>();
  let selection: Selection = {
    start: initialText.length,
    end: initialText.length,
  };
  /** Android follows a change with a selection event that repeats its caret. */
  let changeCaretIndex: number | undefined;

  const setOverlay = (
    kind: OverlayKind,
    model: OverlayModel | undefined,
  ): void =>
    store.setState(({ overlays }) => ({
      overlays: { ...overlays, [kind]: model },
    }));

  // React Native reports the caret but no range, so the event describes all the
  // text before the caret as replaced. The engine computes the net change.
  const emitTextChange = (
    beforeText: string,
    text: string,
    caretIndex: number | undefined,
  ): void => {
    const range =
      caretIndex === undefined
        ? {
            fromIndex: UNKNOWN_INDEX,
            addedCount: UNKNOWN_INDEX,
            removedCount: UNKNOWN_INDEX,
          }
        : {
            fromIndex: 0,
            addedCount: caretIndex,
            removedCount: beforeText.length - (text.length - caretIndex),
          };
    events.emit("onTextChanged", {
      fieldId: FIELD_ID,
      packageName: PACKAGE_NAME,
      beforeText,
      text,
      ...range,
    });
  };

  const replaceRange = (
    { start, end }: Selection,
    replacement: string,
    caretIndex: number,
  ): void => {
    const beforeText = store.getState().text;
    const text =
      beforeText.slice(0, start) + replacement + beforeText.slice(end);
    selection = { start: caretIndex, end: caretIndex };
    store.setState({ text, requestedSelection: selection });
    emitTextChange(beforeText, text, start + replacement.length);
  };

  const textExpander: TextExpander = {
    addListener: events.addListener,
    configureService: () => Promise.resolve(),
    readField: () =>
      Promise.resolve({
        text: store.getState().text,
        selectionStart: selection.start,
        selectionEnd: selection.end,
      }),
    applyEdit: async ({
      expectedText,
      startIndex,
      endIndex,
      replacement,
      caretIndex,
    }) => {
      // Android can deliver several input events at once, such as a word and its
      // space. Those that follow the keyword would overwrite an immediate edit.
      await Promise.resolve();
      if (store.getState().text !== expectedText) return "textMismatch";
      replaceRange(
        { start: startIndex, end: endIndex },
        replacement,
        caretIndex,
      );
      return "dispatched";
    },
    focusField: () => Promise.resolve(true),
    showOverlay: (model) => {
      setOverlay(model.kind, model);
      return Promise.resolve(true);
    },
    hideOverlay: (kind) => Promise.resolve(setOverlay(kind, undefined)),
    showNotification: ({ title, body }) =>
      Promise.resolve(feedback.showMessage(`${title}\n${body}`)),
    cancelNotification: () => Promise.resolve(),
    // expo-sharing cannot tell whether a target was chosen, so no use is counted.
    shareFile: ({ uri, mimeType }) => {
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
      return Promise.resolve(
        feedback.runAction(() =>
          platform.fileExporter.shareFile({ uri, name, mimeType }),
        ),
      );
    },
    openApp: () => Promise.resolve(),
  };

  return {
    store,
    textExpander,
    reportTextChange: (text, caretIndex) => {
      const beforeText = store.getState().text;
      const selectedIndex =
        caretIndex ??
        Math.max(0, selection.end + text.length - beforeText.length);
      selection = { start: selectedIndex, end: selectedIndex };
      changeCaretIndex = caretIndex;
      store.setState({ text, requestedSelection: undefined });
      emitTextChange(beforeText, text, caretIndex);
    },
    reportSelectionChange: (reportedSelection) => {
      const { start, end } = reportedSelection;
      const isRepeated = start === changeCaretIndex && end === changeCaretIndex;
      changeCaretIndex = undefined;
      // An edit may have moved the caret since that change.
      if (isRepeated) return;
      selection = reportedSelection;
      store.setState({ requestedSelection: undefined });
      events.emit("onSelectionChanged", {
        fieldId: FIELD_ID,
        selectionStart: start,
        selectionEnd: end,
      });
    },
    insertText: (text) =>
      replaceRange(selection, text, selection.start + text.length),
    sendOverlayAction: (action) => events.emit("onOverlayAction", action),
  };
}
