import { createId } from "@/common/utils/createId";
import { joinUri } from "@/platform/fileSystem";

import type { StoredBackup } from "../domain/storedBackup";
import type { BackupDependencies } from "./backupDependencies";
import { collectBackup } from "./collectBackup";
import type { Operation } from "./operationRunner";
import { writeZipArchive } from "./writeArchive";

/** Archives in the app's storage. An id is a file name: `<createdAt>-<uuid>.zip`. */
export interface Snapshots {
  getSnapshotUri: (snapshotId: string) => string;
  listSnapshots: () => Promise<StoredBackup[]>;
  /** Archives the current data, and resolves to the snapshot's id. */
  writeSnapshot: (operation: Operation) => Promise<string>;
  deleteSnapshot: (snapshotId: string) => Promise<void>;
}

export function createSnapshots(dependencies: BackupDependencies): Snapshots {
  const { fileSystem } = dependencies.platform;
  const directoryUri = joinUri(fileSystem.storageDirectoryUri, "snapshots");
  const getSnapshotUri = (snapshotId: string): string =>
    joinUri(directoryUri, snapshotId);

  return {
    getSnapshotUri,
    listSnapshots: async () =>
      Promise.all(
        (await fileSystem.listDirectory(directoryUri)).map(async (id) => ({
          location: "snapshot",
          id,
          createdAt: Number.parseInt(id, 10),
          sizeBytes: (await fileSystem.getFileSize(getSnapshotUri(id))) ?? 0,
        })),
      ),
    writeSnapshot: async (operation) => {
      const source = await collectBackup(dependencies);
      const snapshotId = `${source.data.createdAt}-${createId()}.zip`;
      const archiveUri = getSnapshotUri(snapshotId);
      await writeZipArchive(dependencies, operation, source, archiveUri);
      return snapshotId;
    },
    deleteSnapshot: (snapshotId) =>
      fileSystem.deletePath(getSnapshotUri(snapshotId)),
  };
}
