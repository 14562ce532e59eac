import { hasFailure } from "../domain/backupError";
import type { StoredBackup } from "../domain/storedBackup";
import type { BackupDependencies } from "./backupDependencies";
import { type BackupReminder, createBackupReminder } from "./backupReminder";
import { type CloudAccount, createCloudAccount } from "./cloudAccount";
import {
  type BackupDestination,
  type BackupResult,
  createBackup,
} from "./createBackup";
import { createOperationRunner, type OperationRunner } from "./operationRunner";
import {
  type ConfirmRestore,
  restoreBackup,
  type RestoreResult,
  type RestoreSource,
} from "./restoreBackup";
import { createSnapshots } from "./snapshots";

/** An expected failure, a cancel included, rejects with a `BackupError`. */
export interface BackupService extends Pick<
  OperationRunner,
  "store" | "cancelOperation"
> {
  account: CloudAccount;
  reminder: BackupReminder;
  listSnapshots: () => Promise<StoredBackup[]>;
  createBackup: (destination: BackupDestination) => Promise<BackupResult>;
  /** Calls `confirmRestore` once the archive is verified, before any change. */
  restoreBackup: (
    source: RestoreSource,
    confirmRestore: ConfirmRestore,
  ) => Promise<RestoreResult>;
  deleteBackup: (backup: StoredBackup) => Promise<void>;
}

export async function createBackupService(
  dependencies: BackupDependencies,
): Promise<BackupService> {
  const [account, reminder] = await Promise.all([
    createCloudAccount(dependencies),
    createBackupReminder(dependencies),
  ]);
  const snapshots = createSnapshots(dependencies);
  const context = { ...dependencies, account, reminder, snapshots };
  const { store, runOperation, cancelOperation } =
    createOperationRunner(dependencies);

  return {
    store,
    cancelOperation,
    account,
    reminder,
    listSnapshots: snapshots.listSnapshots,
    createBackup: (destination) =>
      runOperation((operation) =>
        createBackup(context, operation, destination),
      ),
    restoreBackup: (source, confirmRestore) =>
      runOperation((operation) =>
        restoreBackup(context, operation, source, confirmRestore),
      ),
    deleteBackup: async ({ location, id }) => {
      if (location === "snapshot") return snapshots.deleteSnapshot(id);
      const api = await account.createApi(await account.getOrCreateCode());
      await api.deleteBackup(id).catch((error: unknown) => {
        // Another device with the same code may have deleted it first.
        if (!hasFailure(error, "notFound")) throw error;
      });
    },
  };
}
