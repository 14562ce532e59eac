import { createId } from "@/common/utils/createId";
import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";
import { escapeTemplate } from "@/features/Templates/domain/writeTemplate";
import type { Entry, EntryContent } from "@/features/Triggers/domain/models";

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

export type ShareFailure =
  | { error: "tooLarge" | "unreadable" | "storageFull"; fileName?: string }
  | { error: "textEmpty" | "textTooLong" };

export interface ShareContents {
  entries: readonly Entry[];
  /** The parts of the share that could not become entries. */
  failures: readonly ShareFailure[];
}

export interface Share {
  id: string;
  /** Null while its files are being copied. */
  contents: ShareContents | null;
}

export function createSharedEntry(content: EntryContent): Entry {
  return { ...content, id: createId(), label: "", remainingUses: null };
}

/** A lone web address becomes a link; other text expands as it was written. */
export function parseSharedText(text: string): ShareContents {
  const trimmedText = text.trim();
  if (trimmedText === "")
    return { entries: [], failures: [{ error: "textEmpty" }] };
  // The first test refuses oversized text without parsing it.
  const template = text.length > MAX_TEXT_LENGTH ? text : escapeTemplate(text);
  if (template.length > MAX_TEXT_LENGTH)
    return { entries: [], failures: [{ error: "textTooLong" }] };

  const content: EntryContent = WEB_URL_PATTERN.test(trimmedText)
    ? { kind: "link", url: trimmedText }
    : { kind: "text", text: template };
  return { entries: [createSharedEntry(content)], failures: [] };
}
