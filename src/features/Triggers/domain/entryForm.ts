import { normalizeUrl } from "./link";
import {
  type Entry,
  type FileContent,
  type FileKind,
  isFileEntry,
} from "./models";

/** Holds the content of every kind at once, so that switching kind loses none. */
export interface EntryForm
  extends
    Pick<Entry, "id" | "kind" | "label" | "remainingUses">,
    Partial<Record<FileKind, FileContent>> {
  text: string;
  url: string;
}

export function createEntryForm(entry: Entry): EntryForm {
  const { id, kind, label, remainingUses } = entry;
  return {
    id,
    kind,
    label,
    remainingUses,
    text: entry.kind === "text" ? entry.text : "",
    url: entry.kind === "link" ? entry.url : "",
    ...(isFileEntry(entry) && { [entry.kind]: entry }),
  };
}

/** Returns null when the selected kind needs a file and has none. */
export function buildFormEntry(form: EntryForm): Entry | null {
  const { id, kind, text, url, remainingUses } = form;
  const fields = { id, label: form.label.trim(), remainingUses };
  if (kind === "text") return { ...fields, kind, text };
  if (kind === "link")
    return { ...fields, kind, url: normalizeUrl(url) ?? url };
  const file = form[kind];
  return file ? { ...file, ...fields } : null;
}
