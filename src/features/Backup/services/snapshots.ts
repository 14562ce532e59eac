import { createId } from "@/common/utils/createId";
import { joinUri } from "@/platform/fileSystem";

import type { StoredBackup } from "../domain/storedBackup";
import type { BackupDependencies } from "./backupDependencies";
import { collectBackup } from "./collectBackup";
import type { Operation } from "./operationRunner";
import { writeZipArchive } from "./writeArchive";

// By age, not by count: a series of restores must not evict the snapshot of the
// data that the user had before the first one.
export const SNAPSHOT_RETENTION_DAYS = 30;
const SNAPSHOT_RETENTION_MS = SNAPSHOT_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Archives in the app's storage. An id is a file name: `<createdAt>-<uuid>.zip`. */
export interface Snapshots {
  getSnapshotUri: (snapshotId: string) => string;
  listSnapshots: () => Promise<StoredBackup[]>;
  /** Archives the current data, and resolves to the snapshot's id. */
  writeSnapshot: (operation: Operation) => Promise<string>;
  deleteSnapshot: (snapshotId: string) => Promise<void>;
  deleteExpiredSnapshots: () => Promise<void>;
}

export function createSnapshots(dependencies: BackupDependencies): Snapshots {
  const { clock, fileSystem } = dependencies.platform;
  const directoryUri = joinUri(fileSystem.storageDirectoryUri, "snapshots");
  const getSnapshotUri = (snapshotId: string): string =>
    joinUri(directoryUri, snapshotId);
  const deleteSnapshot = (snapshotId: string): Promise<void> =>
    fileSystem.deletePath(getSnapshotUri(snapshotId));
  const listSnapshots = async (): Promise<StoredBackup[]> =>
    Promise.all(
      (await fileSystem.listDirectory(directoryUri)).map(async (id) => ({
        location: "snapshot",
        id,
        createdAt: Number.parseInt(id, 10),
        sizeBytes: (await fileSystem.getFileSize(getSnapshotUri(id))) ?? 0,
      })),
    );

  return {
    getSnapshotUri,
    listSnapshots,
    deleteSnapshot,
    writeSnapshot: async (operation) => {
      const source = await collectBackup(dependencies);
      const snapshotId = `${source.data.createdAt}-${createId()}.zip`;
      const archiveUri = getSnapshotUri(snapshotId);
      await writeZipArchive(dependencies, operation, source, archiveUri);
      return snapshotId;
    },
    deleteExpiredSnapshots: async () => {
      for (const { id, createdAt } of await listSnapshots()) {
        if (clock.getCurrentTime() - createdAt > SNAPSHOT_RETENTION_MS)
          await deleteSnapshot(id);
      }
    },
  };
}
