import { countMissingFiles } from "../domain/archivedTriggers";
import type { ArchiveData } from "../domain/archiveFormat";
import { BackupError } from "../domain/backupError";
import type { BackupSummary, StoredBackup } from "../domain/storedBackup";
import type { BackupContext } from "./backupContext";
import { assertAvailableBytes, type Operation } from "./operationRunner";
import { readArchive } from "./readArchive";
import { applyRestoredData, replaceData } from "./replaceData";

export type RestoreSource = StoredBackup | { location: "file"; uri: string };
export type ConfirmRestore = (summary: BackupSummary) => Promise<boolean>;

export interface RestoreResult {
  /** False when the tables were replaced but a later step failed. */
  isFullyApplied: boolean;
}

async function downloadArchive(
  { account, platform: { fileSystem } }: BackupContext,
  operation: Operation,
  backup: StoredBackup,
  archiveUri: string,
): Promise<void> {
  operation.startStage("downloading");
  await assertAvailableBytes(fileSystem, backup.sizeBytes);
  const api = await account.createApi(await account.getOrCreateCode());
  await api.downloadBackup(backup.id, archiveUri, {
    signal: operation.signal,
    onProgress: operation.reportProgress,
  });
  if ((await fileSystem.getFileSize(archiveUri)) !== backup.sizeBytes) {
    throw new BackupError(
      "damaged",
      `the download does not have sizeBytes ${backup.sizeBytes}`,
    );
  }
}

/** A picked document is a `content://` URI, which the archiver cannot open. */
async function copyPickedArchive(
  { platform: { fileSystem } }: BackupContext,
  pickedUri: string,
  archiveUri: string,
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(pickedUri);
  await assertAvailableBytes(fileSystem, sizeBytes ?? 0);
  await fileSystem.copyFile(pickedUri, archiveUri).catch(() => {
    throw new BackupError("unreadable", "the picked file cannot be copied");
  });
}

/** Resolves to the URI of a zip in the app's own directories. */
async function fetchArchive(
  context: BackupContext,
  operation: Operation,
  source: RestoreSource,
): Promise<string> {
  if (source.location === "snapshot")
    return context.snapshots.getSnapshotUri(source.id);
  const archiveUri = operation.getTemporaryUri("incoming.zip");
  if (source.location === "file") {
    operation.startStage("verifying");
    await copyPickedArchive(context, source.uri, archiveUri);
  } else {
    await downloadArchive(context, operation, source, archiveUri);
  }
  return archiveUri;
}

function summarizeArchive(data: ArchiveData): BackupSummary {
  return {
    createdAt: data.createdAt,
    triggerCount: data.triggers.length,
    fileCount: data.files.length,
    variableCount: data.variables.length,
    noteCount: data.quickNotes.length,
    missingFileCount: countMissingFiles(data.triggers),
  };
}

/** A rejection means that the device's data is unchanged. */
export async function restoreBackup(
  context: BackupContext,
  operation: Operation,
  source: RestoreSource,
  confirmRestore: ConfirmRestore,
): Promise<RestoreResult> {
  const { platform, account, reminder, snapshots } = context;
  const archiveUri = await fetchArchive(context, operation, source);

  operation.startStage("verifying");
  const { recoveryCode } = account.store.getState();
  const archive = await readArchive(platform, operation, {
    archiveUri,
    isFromCloud: source.location === "cloud",
    cipher: recoveryCode ? await account.createCipher(recoveryCode) : null,
  });

  operation.hideProgress();
  if (!(await confirmRestore(summarizeArchive(archive.data))))
    throw new BackupError("canceled", "the restore was declined");

  operation.startStage("snapshotting");
  const snapshotId = await snapshots.writeSnapshot(operation);

  operation.startStage("restoring");
  try {
    await replaceData(context, operation, archive);
  } catch (error) {
    await snapshots
      .deleteSnapshot(snapshotId)
      .catch(platform.crashReporter.reportError);
    throw error;
  }

  const isFullyApplied = await applyRestoredData(context, archive.data);
  await snapshots
    .deleteExpiredSnapshots()
    .catch(platform.crashReporter.reportError);
  // A snapshot is lost with the device, so it does not count as a backup.
  if (source.location !== "snapshot")
    await reminder.trackBackup()(archive.data.createdAt);
  return { isFullyApplied };
}
