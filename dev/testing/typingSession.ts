import type { OverlayItem } from "@/platform/overlayModel";
import type { NotificationKind } from "@/platform/textExpander";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { FakeField, FakeTextExpander } from "../fakes/fakeTextExpander";
import type { TestPlatform } from "./createTestServices";

const CARET_MARKER = "‸";

type FieldOptions = Parameters<FakeTextExpander["createField"]>[0];

/** A user at the fake editor. Each action first waits `stepDelayMs`, then settles. */
export interface TypingSession {
  /** The focused field's text, with `‸` at the caret. */
  getField: () => string;
  getSuggestions: () => OverlayItem[];
  getEntries: () => OverlayItem[];
  typeText: (text: string) => Promise<void>;
  insertText: (text: string) => Promise<void>;
  replaceRange: (
    startIndex: number,
    endIndex: number,
    replacement: string,
  ) => Promise<void>;
  pressBackspace: (pressCount?: number) => Promise<void>;
  deleteCharacters: (characterCount: number) => Promise<void>;
  clearField: () => Promise<void>;
  moveCaret: (caretIndex: number) => Promise<void>;
  switchField: (markedText: string) => Promise<void>;
  selectSuggestion: (keyword: string) => Promise<void>;
  selectEntry: (label: string) => Promise<void>;
  submitPrompts: (answers?: Record<string, string>) => Promise<void>;
  /** Without `actionId`, a tap on the notification's body. */
  tapNotification: (kind: NotificationKind, actionId?: string) => Promise<void>;
  /** Closes the topmost overlay, with `answers` typed into a prompt form. */
  dismissOverlay: (answers?: Record<string, string>) => Promise<void>;
}

export interface TypingSessionOptions {
  /** The field's text, with `‸` at the caret. */
  initialField?: string;
  fieldOptions?: FieldOptions;
  stepDelayMs?: number;
}

export function createTypingSession(
  { textExpander, clock }: Pick<TestPlatform, "textExpander" | "clock">,
  {
    initialField = "",
    fieldOptions,
    stepDelayMs = 200,
  }: TypingSessionOptions = {},
): TypingSession {
  const createField = (markedText: string): FakeField => {
    const field = textExpander.createField(fieldOptions);
    const text = markedText.replace(CARET_MARKER, "");
    const markerIndex = markedText.indexOf(CARET_MARKER);
    const caretIndex = markerIndex === -1 ? text.length : markerIndex;
    field.store.setState({ text, caretIndex });
    field.takeFocus();
    return field;
  };
  let hostField = createField(initialField);

  const getFocusedField = (): FakeField =>
    textExpander.store.getState().helperField ?? hostField;
  const getTextBeforeCaret = (): string => {
    const { text, caretIndex } = getFocusedField().store.getState();
    return text.slice(0, caretIndex);
  };
  const replaceBeforeCaret = (length: number, replacement: string): void => {
    const caretIndex = getTextBeforeCaret().length;
    getFocusedField().replaceRange(
      caretIndex - length,
      caretIndex,
      replacement,
    );
  };
  const runStep = async (action: () => void): Promise<void> => {
    await clock.advanceTime(stepDelayMs);
    action();
    await clock.advanceTime(0);
  };

  const getItems = (isKeyword: boolean): OverlayItem[] => {
    const { list } = textExpander.store.getState().overlays;
    const items = list?.kind === "list" ? list.items : [];
    return items.filter((item) => item.isKeyword === isKeyword);
  };
  const selectItem = (isKeyword: boolean, title: string): void => {
    const { list } = textExpander.store.getState().overlays;
    const item = getItems(isKeyword).find((other) => other.title === title);
    if (!list || !item) throw new Error("no visible list item has this title");
    textExpander.emitEvent("onOverlayAction", {
      requestId: list.requestId,
      type: "select",
      itemId: item.id,
    });
  };
  const closeOverlay = (
    type: "confirm" | "dismiss",
    answers: Record<string, string> = {},
  ): void => {
    const { prompts, list, helper } = textExpander.store.getState().overlays;
    const overlay = type === "confirm" ? prompts : (prompts ?? list ?? helper);
    if (!overlay) throw new Error(`no visible overlay accepts ${type}`);
    const answersByLabel = new Map(Object.entries(answers));
    const fields = overlay.kind === "list" ? [] : overlay.fields;
    textExpander.emitEvent("onOverlayAction", {
      requestId: overlay.requestId,
      type,
      values: fields.map(
        ({ label, value }) => answersByLabel.get(label) ?? value,
      ),
    });
  };

  return {
    getField: () => {
      const { text, caretIndex } = getFocusedField().store.getState();
      return text.slice(0, caretIndex) + CARET_MARKER + text.slice(caretIndex);
    },
    getSuggestions: () => getItems(true),
    getEntries: () => getItems(false),
    typeText: async (text) => {
      for (const character of text)
        await runStep(() => replaceBeforeCaret(0, character));
    },
    insertText: (text) => runStep(() => replaceBeforeCaret(0, text)),
    replaceRange: (...range) =>
      runStep(() => getFocusedField().replaceRange(...range)),
    pressBackspace: async (pressCount = 1) => {
      for (let press = 0; press < pressCount; press += 1) {
        await runStep(() => {
          const grapheme = [...splitGraphemes(getTextBeforeCaret())].at(-1);
          if (grapheme) replaceBeforeCaret(grapheme.length, "");
        });
      }
    },
    deleteCharacters: (characterCount) =>
      runStep(() => {
        const characters = Array.from(getTextBeforeCaret());
        const startIndex = Math.max(0, characters.length - characterCount);
        replaceBeforeCaret(characters.slice(startIndex).join("").length, "");
      }),
    clearField: () =>
      runStep(() => {
        const field = getFocusedField();
        field.replaceRange(0, field.store.getState().text.length, "");
      }),
    moveCaret: (caretIndex) =>
      runStep(() => getFocusedField().moveCaret(caretIndex)),
    switchField: (markedText) =>
      runStep(() => {
        hostField = createField(markedText);
      }),
    selectSuggestion: (keyword) => runStep(() => selectItem(true, keyword)),
    selectEntry: (label) => runStep(() => selectItem(false, label)),
    tapNotification: (kind, actionId) =>
      runStep(() => {
        const notification = textExpander.store.getState().notifications[kind];
        if (!notification) throw new Error(`no ${kind} notification is posted`);
        textExpander.emitEvent("onNotificationAction", {
          requestId: notification.requestId,
          actionId: actionId ?? null,
        });
      }),
    submitPrompts: (answers) => runStep(() => closeOverlay("confirm", answers)),
    dismissOverlay: (answers) =>
      runStep(() => closeOverlay("dismiss", answers)),
  };
}
