import { MAX_FILE_SIZE_BYTES } from "@/features/Triggers/domain/entryFile";
import type { ArchiveEntry } from "@/platform/archiver";

import { DATA_PART_NAME, MAX_DATA_PART_BYTES } from "./archiveFormat";
import { BackupError } from "./backupError";
import { ENCRYPTION_OVERHEAD_BYTES } from "./partCipher";

const MAX_FILE_PART_BYTES = MAX_FILE_SIZE_BYTES + ENCRYPTION_OVERHEAD_BYTES;

export function assertDataPartSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DATA_PART_BYTES) {
    throw new BackupError(
      "dataTooLarge",
      `sizeBytes ${sizeBytes} exceeds MAX_DATA_PART_BYTES`,
    );
  }
}

/** Refuses, from a zip's directory alone, what cannot be a backup. */
export function assertArchiveEntries(entries: ArchiveEntry[]): void {
  if (!entries.some(({ path }) => path === DATA_PART_NAME))
    throw new BackupError("notABackup", "the archive has no data.json");
  for (const { path, sizeBytes } of entries) {
    if (path === DATA_PART_NAME) assertDataPartSize(sizeBytes);
    else if (sizeBytes > MAX_FILE_PART_BYTES) {
      throw new BackupError(
        "damaged",
        `sizeBytes ${sizeBytes} exceeds MAX_FILE_PART_BYTES`,
      );
    }
  }
}
