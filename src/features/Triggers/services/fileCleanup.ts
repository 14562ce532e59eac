import type { CoreServices } from "@/common/services/coreServices";
import { createTaskQueue } from "@/common/utils/taskQueue";
import { joinUri } from "@/platform/fileSystem";

import { ENTRIES_DIRECTORY, getDirectoryId } from "../domain/entryFile";
import { type EntryContent, isFileEntry, type Trigger } from "../domain/models";
import type { EntryFiles } from "./entryFiles";
import type { Library } from "./library";

// The app that a file was shared to may still be reading it.
const FILE_RETENTION_MS = 24 * 60 * 60 * 1000;
const STORAGE_KEY = "unreferencedFiles";

function listDirectoryIds(contents: readonly EntryContent[]): string[] {
  return contents
    .filter(isFileEntry)
    .map(({ filePath }) => getDirectoryId(filePath));
}

function listEntries(triggers: Iterable<Trigger>): EntryContent[] {
  return Array.from(triggers).flatMap(({ entries }) => entries);
}

/** Deletes each stored file 24 hours after the last entry or draft referred to it. */
export function startFileCleanup({
  platform,
  library,
  entryFiles,
}: CoreServices & { library: Library; entryFiles: EntryFiles }): void {
  const { fileSystem, keyValueStorage, clock, crashReporter, appLifecycle } =
    platform;
  const entriesUri = joinUri(fileSystem.storageDirectoryUri, ENTRIES_DIRECTORY);
  const enqueueTask = createTaskQueue();

  const deleteExpiredFiles = async (): Promise<void> => {
    const directoryIds = await fileSystem.listDirectory(entriesUri);
    if (directoryIds.length === 0) return;
    const storedJson = await keyValueStorage.getItem(STORAGE_KEY);
    const previousTimes = JSON.parse(storedJson ?? "{}") as Record<
      string,
      number
    >;
    const referencedIds = new Set(
      listDirectoryIds([
        ...listEntries(library.store.getState().triggers.values()),
        ...entryFiles.listDraftContents(),
      ]),
    );
    const currentTime = clock.getCurrentTime();

    const unreferencedTimes: Record<string, number> = {};
    for (const directoryId of directoryIds) {
      if (referencedIds.has(directoryId)) continue;
      const unreferencedAt = previousTimes[directoryId] ?? currentTime;
      if (currentTime - unreferencedAt >= FILE_RETENTION_MS) {
        await fileSystem.deletePath(joinUri(entriesUri, directoryId));
      } else {
        unreferencedTimes[directoryId] = unreferencedAt;
      }
    }
    await keyValueStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(unreferencedTimes),
    );
  };
  const scheduleCleanup = (): void => {
    enqueueTask(deleteExpiredFiles).catch(crashReporter.reportError);
  };

  scheduleCleanup();
  appLifecycle.onForegroundChanged(scheduleCleanup);
  library.onTriggersChanged(({ removedTriggers, addedTriggers }) => {
    if (
      listDirectoryIds(listEntries(removedTriggers)).join() !==
      listDirectoryIds(listEntries(addedTriggers)).join()
    )
      scheduleCleanup();
  });
}
