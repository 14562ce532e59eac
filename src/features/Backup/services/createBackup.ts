import { lightFormat } from "date-fns/lightFormat";

import { joinUri } from "@/platform/fileSystem";

import { countMissingFiles } from "../domain/archivedTriggers";
import { BackupError } from "../domain/backupError";
import { assertCloudQuota } from "../domain/cloudLimits";
import type { BackupContext } from "./backupContext";
import { type BackupSource, collectBackup } from "./collectBackup";
import type { Operation } from "./operationRunner";
import { writeEncryptedParts, writeZipArchive } from "./writeArchive";

export type BackupDestination = "cloud" | "directory" | "shareSheet";

export interface BackupResult {
  /** Entries whose file was not on the device, and so is not in the backup. */
  missingFileCount: number;
}

async function uploadBackup(
  context: BackupContext,
  operation: Operation,
  source: BackupSource,
): Promise<void> {
  const { account } = context;
  const code = await account.getOrCreateCode();
  const api = await account.createApi(code);
  // Listing first finds a full quota, a refused receipt or a missing network
  // before any file is encrypted and sent.
  const storedBackups = await api.listBackups({ signal: operation.signal });
  assertCloudQuota(storedBackups.length);

  const cipher = await account.createCipher(code);
  const parts = await writeEncryptedParts(context, operation, source, cipher);
  operation.startStage("uploading");
  await api.uploadBackup(parts, {
    signal: operation.signal,
    onProgress: operation.reportProgress,
  });
}

async function exportBackup(
  context: BackupContext,
  operation: Operation,
  source: BackupSource,
  destination: Exclude<BackupDestination, "cloud">,
): Promise<void> {
  const { fileSystem, fileExporter } = context.platform;
  // The app that receives a shared file reads it after this operation ends, so
  // that file stays in the cache until the next export.
  const sharedUri = joinUri(fileSystem.cacheDirectoryUri, "shared-backup");
  await fileSystem.deletePath(sharedUri);

  const name = `longhand-backup-${lightFormat(source.data.createdAt, "yyyy-MM-dd-HHmmss")}.zip`;
  const uri =
    destination === "shareSheet"
      ? joinUri(sharedUri, name)
      : operation.getTemporaryUri(name);
  await writeZipArchive(context, operation, source, uri);
  operation.reportProgress(1);

  const file = { uri, name, mimeType: "application/zip" };
  if (destination === "shareSheet") await fileExporter.shareFile(file);
  else if (!(await fileExporter.saveToDirectory(file)))
    throw new BackupError("canceled", "no directory was picked");
}

export async function createBackup(
  context: BackupContext,
  operation: Operation,
  destination: BackupDestination,
): Promise<BackupResult> {
  operation.startStage("preparing");
  const recordBackup = context.reminder.trackBackup();
  const source = await collectBackup(context);
  if (destination === "cloud") await uploadBackup(context, operation, source);
  else await exportBackup(context, operation, source, destination);
  await recordBackup(source.data.createdAt);
  return { missingFileCount: countMissingFiles(source.data.triggers) };
}
