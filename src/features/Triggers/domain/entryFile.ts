import { truncateText } from "@/common/utils/text";

import type { FileKind } from "./models";

export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;
export const ENTRIES_DIRECTORY = "entries";

// Android limits a name to 255 bytes, and a code unit takes up to 3 in UTF-8.
const MAX_FILE_NAME_LENGTH = 85;
const MAX_EXTENSION_LENGTH = 10;

/** Returns one path segment that keeps as much of `fileName` as is safe. */
export function sanitizeFileName(fileName: string): string {
  const name = fileName.replace(/[/\\\p{Cc}\p{Cs}]/gu, "_").trim();
  if (/^\.*$/.test(name)) return "file";
  const extension =
    new RegExp(`\\.\\w{1,${MAX_EXTENSION_LENGTH}}$`).exec(name)?.[0] ?? "";
  const baseName = name.slice(0, name.length - extension.length);
  return (
    truncateText(baseName, MAX_FILE_NAME_LENGTH - extension.length) + extension
  );
}

export function buildEntryFilePath(
  directoryId: string,
  fileName: string,
): string {
  return `${ENTRIES_DIRECTORY}/${directoryId}/${sanitizeFileName(fileName)}`;
}

export function getDirectoryId(filePath: string): string {
  return filePath.split("/")[1] ?? "";
}

export function getFileKind(mimeType: string): FileKind {
  if (mimeType.startsWith("image/")) return "image";
  return mimeType === "application/pdf" ? "pdf" : "file";
}
