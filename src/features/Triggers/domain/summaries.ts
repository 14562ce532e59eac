import { formatFileSize } from "@/common/utils/formatFileSize";
import { truncateText } from "@/common/utils/text";
import { hasPrompts } from "@/features/Templates/domain/parseTemplate";
import { escapeTemplate } from "@/features/Templates/domain/writeTemplate";
import type { OverlayIcon } from "@/platform/overlayModel";

import type { Entry, Trigger } from "./models";

const MAX_SUMMARY_LENGTH = 160;
const MAX_SUMMARY_ENTRY_COUNT = 8;

/** The entry's label, or else its first line, URL or file name. */
export function getEntryTitle(entry: Entry): string {
  if (entry.label !== "") return entry.label;
  if (entry.kind === "text") {
    return (
      truncateText(entry.text.trimStart(), MAX_SUMMARY_LENGTH).split("\n")[0] ??
      ""
    );
  }
  return entry.kind === "link" ? entry.url : entry.fileName;
}

/** The entry's content on one short line. */
export function getEntrySummary(entry: Entry, language: string): string {
  if (entry.kind === "text")
    return truncateText(entry.text.trimStart(), MAX_SUMMARY_LENGTH).replace(
      /\s+/g,
      " ",
    );
  if (entry.kind === "link") return entry.url.replace(/^https?:\/\//i, "");
  return `${entry.fileName} · ${formatFileSize(entry.sizeBytes, language)}`;
}

/** The content of a sole entry, or the titles of several. */
export function getTriggerSummary(
  { entries }: Pick<Trigger, "entries">,
  language: string,
): string {
  const [firstEntry] = entries;
  if (firstEntry && entries.length === 1)
    return getEntrySummary(firstEntry, language);
  return entries
    .slice(0, MAX_SUMMARY_ENTRY_COUNT)
    .map(getEntryTitle)
    .join(" · ");
}

/** `getTriggerSummary` as a template, in which only the text of entries holds tokens. */
export function getSummaryTemplate(
  { entries }: Pick<Trigger, "entries">,
  language: string,
): string {
  const [firstEntry] = entries;
  if (firstEntry && entries.length === 1) {
    return firstEntry.kind === "text"
      ? firstEntry.text
      : escapeTemplate(getEntrySummary(firstEntry, language));
  }
  return entries
    .slice(0, MAX_SUMMARY_ENTRY_COUNT)
    .map((entry) =>
      entry.kind === "text" && entry.label === ""
        ? getEntryTitle(entry)
        : escapeTemplate(getEntryTitle(entry)),
    )
    .join(" · ");
}

export function getEntryIcon(entry: Entry): OverlayIcon {
  return entry.kind === "text" && hasPrompts(entry.text)
    ? "template"
    : entry.kind;
}

export function getTriggerIcon({
  entries,
}: Pick<Trigger, "entries">): OverlayIcon {
  const [firstEntry] = entries;
  return firstEntry && entries.length === 1
    ? getEntryIcon(firstEntry)
    : "entries";
}
