import { BackupError } from "./backupError";

// The server's limits. Android reads a refusal only after it has sent the whole
// body, so the app checks them first.
const MAX_CLOUD_BACKUP_COUNT = 10;
const MAX_CLOUD_FILE_COUNT = 2000;
export const MAX_CLOUD_BACKUP_BYTES = 500 * 1024 * 1024;

export function assertCloudQuota(storedBackupCount: number): void {
  if (storedBackupCount >= MAX_CLOUD_BACKUP_COUNT) {
    throw new BackupError(
      "quotaExceeded",
      `storedBackupCount ${storedBackupCount} is at MAX_CLOUD_BACKUP_COUNT`,
    );
  }
}

export function assertCloudLimits(fileCount: number, sizeBytes: number): void {
  if (fileCount > MAX_CLOUD_FILE_COUNT || sizeBytes > MAX_CLOUD_BACKUP_BYTES) {
    throw new BackupError(
      "tooLargeForCloud",
      `fileCount ${fileCount} or sizeBytes ${sizeBytes} exceeds its limit`,
    );
  }
}
