export type FileKind = "image" | "pdf" | "file";

export interface FileContent {
  kind: FileKind;
  /** `entries/<directory id>/<sanitized name>`, relative to the storage directory. */
  filePath: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export type EntryContent =
  { kind: "text"; text: string } | { kind: "link"; url: string } | FileContent;

export type Entry = EntryContent & {
  id: string;
  label: string;
  /** Null for unlimited uses. */
  remainingUses: number | null;
};

/** Immutable: a change makes a new object. Timestamps are epoch milliseconds. */
export interface Trigger {
  id: string;
  keyword: string;
  /** `normalizeKeyword(keyword)`, stored so that a start need not compute it. */
  normalizedKeyword: string;
  categoryId: string | null;
  favorite: boolean;
  sortIndex: number;
  useCount: number;
  lastUsedAt: number | null;
  /** Null unless the trigger is temporary. */
  remainingUses: number | null;
  createdAt: number;
  updatedAt: number;
  /** In the user's order; never empty. */
  entries: readonly Entry[];
}

/** The fields of a trigger that the user sets. */
export type TriggerDraft = Pick<
  Trigger,
  "id" | "keyword" | "categoryId" | "favorite" | "remainingUses" | "entries"
>;

export interface Category {
  id: string;
  name: string;
  sortIndex: number;
}

export function isFileEntry<Content extends EntryContent>(
  entry: Content,
): entry is Content & FileContent {
  return entry.kind !== "text" && entry.kind !== "link";
}
