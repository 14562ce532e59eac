import { createStore, type StoreApi } from "zustand/vanilla";

import { type FileSystem, joinUri } from "@/platform/fileSystem";

import { BackupError } from "../domain/backupError";
import type { BackupDependencies } from "./backupDependencies";

export type OperationStage =
  | "preparing"
  | "uploading"
  | "downloading"
  | "verifying"
  | "snapshotting"
  | "restoring";

interface OperationState {
  /** Null when idle, and while the user is being asked something. */
  progress: { stage: OperationStage; fraction: number } | null;
}

/** One backup or restore in progress. */
export interface Operation {
  signal: AbortSignal;
  /** A path in a temporary directory that is deleted when the operation ends. */
  getTemporaryUri: (relativePath: string) => string;
  startStage: (stage: OperationStage) => void;
  /** `fraction` is the completed part of the current stage, from 0 to 1. */
  reportProgress: (fraction: number) => void;
  hideProgress: () => void;
  throwIfCanceled: () => void;
}

export interface OperationRunner {
  store: StoreApi<OperationState>;
  /** Rejects as `canceled` while another operation runs. */
  runOperation: <Result>(
    work: (operation: Operation) => Promise<Result>,
  ) => Promise<Result>;
  cancelOperation: () => void;
}

/** Runs `work` on each item in turn, reporting progress and honoring a cancel. */
export async function processItems<Item>(
  operation: Operation,
  items: readonly Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    operation.throwIfCanceled();
    await work(item);
    operation.reportProgress((index + 1) / items.length);
  }
}

export async function assertAvailableBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw new BackupError(
      "storageFull",
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}

export function createOperationRunner({
  platform,
  premium,
}: BackupDependencies): OperationRunner {
  const { fileSystem, crashReporter } = platform;
  const temporaryUri = joinUri(fileSystem.cacheDirectoryUri, "backup");
  const store = createStore<OperationState>(() => ({ progress: null }));
  let controller: AbortController | null = null;

  const createOperation = (signal: AbortSignal): Operation => ({
    signal,
    getTemporaryUri: (relativePath) => joinUri(temporaryUri, relativePath),
    startStage: (stage) => store.setState({ progress: { stage, fraction: 0 } }),
    reportProgress: (fraction) =>
      store.setState(({ progress }) => ({
        progress: progress && { ...progress, fraction },
      })),
    hideProgress: () => store.setState({ progress: null }),
    throwIfCanceled: () => {
      if (signal.aborted) throw new BackupError("canceled", "signal aborted");
    },
  });

  return {
    store,
    cancelOperation: () => controller?.abort(),
    runOperation: async (work) => {
      if (!premium.store.getState().premium)
        throw new BackupError("premiumRequired", "the plan is free");
      if (controller)
        throw new BackupError("canceled", "another operation is running");
      controller = new AbortController();
      try {
        // A process that was killed during an operation leaves its files.
        await fileSystem.deletePath(temporaryUri);
        return await work(createOperation(controller.signal));
      } finally {
        await fileSystem
          .deletePath(temporaryUri)
          .catch(crashReporter.reportError);
        controller = null;
        store.setState({ progress: null });
      }
    },
  };
}
