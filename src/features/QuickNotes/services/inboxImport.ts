import { createTaskQueue } from "@/common/utils/taskQueue";
import { joinUri } from "@/platform/fileSystem";
import type { Platform } from "@/platform/platform";

import { parseInboxFileName, type QuickNote } from "../domain/quickNote";

/** The text-selection Activity writes one file per note here, without starting JS. */
export const INBOX_DIRECTORY = "quick-note-inbox";

/**
 * Imports the inbox now and on each return to the foreground. A file is deleted
 * only after its note is stored, so `addNote` must ignore an id that it has.
 */
export function startInboxImport(
  { fileSystem, appLifecycle, crashReporter }: Platform,
  addNote: (note: QuickNote) => Promise<void>,
): void {
  const inboxUri = joinUri(fileSystem.storageDirectoryUri, INBOX_DIRECTORY);
  const enqueueTask = createTaskQueue();

  const importFile = async (fileName: string): Promise<void> => {
    const noteFields = parseInboxFileName(fileName);
    if (!noteFields) return;
    const fileUri = joinUri(inboxUri, fileName);
    const text = new TextDecoder().decode(await fileSystem.readBytes(fileUri));
    await addNote({ ...noteFields, text });
    await fileSystem.deletePath(fileUri);
  };
  const scheduleImport = (): void => {
    enqueueTask(async () => {
      for (const fileName of await fileSystem.listDirectory(inboxUri))
        await importFile(fileName).catch(crashReporter.reportError);
    }).catch(crashReporter.reportError);
  };

  scheduleImport();
  appLifecycle.onForegroundChanged((isForeground) => {
    if (isForeground) scheduleImport();
  });
}
