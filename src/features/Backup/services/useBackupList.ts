import { useEffect, useState } from "react";

import { useServices } from "@/common/services/useServices";

import type { StoredBackup } from "../domain/storedBackup";
import { classifyFailure, type DisplayedFailure } from "./classifyFailure";

export interface BackupListState {
  /** Cloud backups and snapshots, newest first. */
  backups: StoredBackup[];
  isLoading: boolean;
  failure: DisplayedFailure | null;
  reloadList: () => void;
}

interface LoadResult {
  requestNumber: number;
  backups: StoredBackup[];
  failure: DisplayedFailure | null;
}

/** Keeps the previous backups on screen while `loadBackups` runs again. */
function useLoadedBackups(
  loadBackups: () => Promise<StoredBackup[]>,
  requestNumber: number,
): LoadResult | null {
  const { crashReporter } = useServices().platform;
  const [result, setResult] = useState<LoadResult | null>(null);
  useEffect(() => {
    let isCurrent = true;
    loadBackups().then(
      (backups) => {
        if (isCurrent) setResult({ requestNumber, backups, failure: null });
      },
      (error: unknown) => {
        const failure = classifyFailure(error, crashReporter);
        if (isCurrent) setResult({ requestNumber, backups: [], failure });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, loadBackups, requestNumber]);
  return result;
}

/** Loads the two sources separately, so that snapshots also show offline. */
export function useBackupList(): BackupListState {
  const { backup } = useServices();
  const [requestNumber, setRequestNumber] = useState(0);
  const results = [
    useLoadedBackups(backup.account.listBackups, requestNumber),
    useLoadedBackups(backup.listSnapshots, requestNumber),
  ];
  const isLoading = results.some(
    (result) => result?.requestNumber !== requestNumber,
  );
  const failure = results.find((result) => result?.failure)?.failure ?? null;

  return {
    backups: results
      .flatMap((result) => result?.backups ?? [])
      .sort((first, second) => second.createdAt - first.createdAt),
    isLoading,
    failure: isLoading ? null : failure,
    reloadList: () => setRequestNumber((number) => number + 1),
  };
}
