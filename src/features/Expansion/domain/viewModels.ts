import type { TFunction } from "i18next";

import type { Entry, Trigger } from "@/features/Triggers/domain/models";
import {
  getEntryIcon,
  getEntrySummary,
  getEntryTitle,
  getTriggerIcon,
  getTriggerSummary,
} from "@/features/Triggers/domain/summaries";
import type {
  FormOverlay,
  ListOverlay,
  OverlayColors,
  OverlayField,
} from "@/platform/overlayModel";
import type { NotificationModel } from "@/platform/textExpander";

import type { Suggestion } from "./suggestions";

/** What every view model depends on, apart from its own content. */
export interface Presentation {
  requestId: number;
  t: TFunction<"expansion">;
  language: string;
  colors: OverlayColors;
  layout: ListOverlay["orientation"];
  /** True while the app has a lock: only keywords and labels may show. */
  hidesContent: boolean;
}

export type MessageKind =
  "editFailed" | "fileEditFailed" | "fileMissing" | "tooLarge" | "promptsEmpty";

function getVisibleTitle(
  { t, hidesContent }: Presentation,
  entry: Entry,
  entryIndex: number,
): string {
  return hidesContent && entry.label === ""
    ? t("entryNumber", { number: entryIndex + 1 })
    : getEntryTitle(entry);
}

function getSuggestionSubtitle(
  presentation: Presentation,
  trigger: Trigger,
): string {
  if (!presentation.hidesContent)
    return getTriggerSummary(trigger, presentation.language);
  const entries = trigger.entries.map((entry, entryIndex) => ({
    ...entry,
    label: getVisibleTitle(presentation, entry, entryIndex),
  }));
  return entries.length > 1
    ? getTriggerSummary({ entries }, presentation.language)
    : (trigger.entries[0]?.label ?? "");
}

export function buildSuggestionPanel(
  presentation: Presentation,
  suggestions: readonly Suggestion[],
  highlightedTriggerId: string | undefined,
): ListOverlay {
  const { requestId, t, colors, layout } = presentation;
  return {
    kind: "list",
    requestId,
    colors,
    orientation: layout,
    title: "",
    subtitle: "",
    dismissLabel: t("close"),
    items: suggestions.map(({ trigger }) => ({
      id: trigger.id,
      title: trigger.keyword,
      subtitle: getSuggestionSubtitle(presentation, trigger),
      icon: getTriggerIcon(trigger),
      isKeyword: true,
      highlighted: trigger.id === highlightedTriggerId,
    })),
  };
}

export function buildPicker(
  presentation: Presentation,
  trigger: Trigger,
): ListOverlay {
  const { requestId, t, colors, language, hidesContent } = presentation;
  return {
    kind: "list",
    requestId,
    colors,
    orientation: "vertical",
    title: trigger.keyword,
    subtitle: t("chooseEntry"),
    dismissLabel: t("close"),
    items: trigger.entries.map((entry, entryIndex) => {
      const title = getVisibleTitle(presentation, entry, entryIndex);
      const summary = hidesContent ? "" : getEntrySummary(entry, language);
      return {
        id: entry.id,
        title,
        subtitle: title.endsWith(summary) && !entry.label ? "" : summary,
        icon: getEntryIcon(entry),
        isKeyword: false,
        highlighted: false,
      };
    }),
  };
}

export function buildPickerNotification(
  presentation: Presentation,
  trigger: Trigger,
): NotificationModel {
  const actions = trigger.entries.map((entry, entryIndex) => ({
    id: entry.id,
    label: getVisibleTitle(presentation, entry, entryIndex),
  }));
  return {
    kind: "picker",
    requestId: presentation.requestId,
    title: presentation.t("chooseEntryFor", { keyword: trigger.keyword }),
    body: actions.map(({ label }) => label).join(" · "),
    actions,
  };
}

export function buildPromptForm(
  { requestId, t, colors }: Presentation,
  keyword: string,
  fields: OverlayField[],
): FormOverlay {
  return {
    kind: "prompts",
    requestId,
    colors,
    title: keyword,
    subtitle: t("prompts.subtitle"),
    fields,
    dismissLabel: t("prompts.cancel"),
    confirmLabel: t("prompts.confirm"),
  };
}

export function buildHelper(
  { requestId, t, colors }: Presentation,
  text: string,
): FormOverlay {
  return {
    kind: "helper",
    requestId,
    colors,
    title: t("helper.title"),
    subtitle: t("helper.subtitle"),
    fields: [{ label: t("helper.field"), value: text, choices: [] }],
    dismissLabel: t("close"),
    confirmLabel: t("helper.copy"),
  };
}

export function buildMessage(
  { requestId, t }: Presentation,
  messageKind: MessageKind,
  keyword: string,
): NotificationModel {
  return {
    kind: "message",
    requestId,
    title: t(`messages.${messageKind}.title`, { keyword }),
    body: t(`messages.${messageKind}.body`),
    actions: [],
  };
}
