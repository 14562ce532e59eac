import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";

export interface QuickNote {
  /** Also the id of the trigger that the note is converted to. */
  id: string;
  text: string;
  createdAt: number;
}

export type NoteError = "empty" | "tooLong";

const INBOX_FILE_NAME_PATTERN = /^(\d+)_([\da-f-]{36})\.txt$/;

export function validateNoteText(text: string): NoteError | null {
  if (text.length > MAX_TEXT_LENGTH) return "tooLong";
  return text.trim() === "" ? "empty" : null;
}

/** Parses `<epoch ms>_<uuid>.txt`; null for any other name. */
export function parseInboxFileName(
  fileName: string,
): Omit<QuickNote, "text"> | null {
  const [, createdAt, id] = INBOX_FILE_NAME_PATTERN.exec(fileName) ?? [];
  return id ? { id, createdAt: Number(createdAt) } : null;
}
