import { insertRows } from "@/common/database/insertRows";
import { quickNotesTable, variablesTable } from "@/common/database/schema";
import { createId } from "@/common/utils/createId";
import {
  buildEntryFilePath,
  ENTRIES_DIRECTORY,
  getDirectoryId,
} from "@/features/Triggers/domain/entryFile";
import type { Trigger } from "@/features/Triggers/domain/models";
import { joinUri } from "@/platform/fileSystem";

import { deserializeTrigger } from "../domain/archivedTriggers";
import { type ArchiveData, getFilePartName } from "../domain/archiveFormat";
import type { BackupDependencies } from "./backupDependencies";
import type { Operation } from "./operationRunner";
import type { VerifiedArchive } from "./readArchive";

/** Gives each file a fresh directory, so that no current file is overwritten. */
function assignFilePaths(data: ArchiveData): {
  triggers: Trigger[];
  filePathsById: Map<string, string>;
} {
  const filePathsById = new Map<string, string>();
  const triggers = data.triggers.map((trigger) =>
    deserializeTrigger(trigger, ({ fileId, fileName }) => {
      const freshPath = buildEntryFilePath(createId(), fileName);
      if (fileId === null) return freshPath;
      const filePath = filePathsById.get(fileId) ?? freshPath;
      filePathsById.set(fileId, filePath);
      return filePath;
    }),
  );
  return { triggers, filePathsById };
}

function replaceTables(
  { library }: BackupDependencies,
  operation: Operation,
  data: ArchiveData,
  triggers: Trigger[],
): Promise<void> {
  return library.commitChange(
    async (state, transaction) => {
      operation.throwIfCanceled();
      await transaction.delete(variablesTable);
      await insertRows(transaction, variablesTable, data.variables);
      await transaction.delete(quickNotesTable);
      await insertRows(transaction, quickNotesTable, data.quickNotes);

      const restoredIds = new Set(triggers.map(({ id }) => id));
      return {
        prefix: data.prefix,
        deletedTriggerIds: [...state.triggers.keys()].filter(
          (id) => !restoredIds.has(id),
        ),
        savedTriggers: triggers,
        deletedCategoryIds: state.categories.map(({ id }) => id),
        savedCategories: data.categories,
      };
    },
    {
      ignoresFreeLimits: true,
      onProgress: (fraction) => {
        operation.throwIfCanceled();
        operation.reportProgress(fraction);
      },
    },
  );
}

/**
 * Stages the files beside the current ones, then replaces the tables in one
 * transaction. A rejection means that nothing changed.
 */
export async function replaceData(
  dependencies: BackupDependencies,
  operation: Operation,
  { data, directoryUri }: VerifiedArchive,
): Promise<void> {
  const { entryFiles, platform } = dependencies;
  const { triggers, filePathsById } = assignFilePaths(data);
  try {
    for (const [fileId, filePath] of filePathsById) {
      operation.throwIfCanceled();
      await platform.fileSystem.moveFile(
        joinUri(directoryUri, getFilePartName(fileId)),
        entryFiles.getFileUri(filePath),
      );
    }
    await replaceTables(dependencies, operation, data, triggers);
  } catch (error) {
    for (const filePath of filePathsById.values()) {
      const stagedPath = `${ENTRIES_DIRECTORY}/${getDirectoryId(filePath)}`;
      await platform.fileSystem
        .deletePath(entryFiles.getFileUri(stagedPath))
        .catch(platform.crashReporter.reportError);
    }
    throw error;
  }
}

/**
 * Brings the running app up to date with the replaced tables. Every step is
 * attempted; resolves to whether all succeeded.
 */
export async function applyRestoredData(
  { settings, variables, quickNotes, expansion, platform }: BackupDependencies,
  data: ArchiveData,
): Promise<boolean> {
  expansion.clearUndoLog();
  const results = await Promise.allSettled([
    settings.update({ ...data.settings, onboardingCompleted: true }),
    variables.reloadVariables(),
    quickNotes.reloadNotes(),
  ]);
  const failures = results.filter((result) => result.status === "rejected");
  for (const { reason } of failures) platform.crashReporter.reportError(reason);
  return failures.length === 0;
}
