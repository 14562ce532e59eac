import { quickNotesTable, variablesTable } from "@/common/database/schema";
import { portableSettingsSchema } from "@/common/settings/settings";
import { createId } from "@/common/utils/createId";
import { isFileEntry, type Trigger } from "@/features/Triggers/domain/models";

import { serializeTrigger } from "../domain/archivedTriggers";
import {
  ARCHIVE_FORMAT,
  type ArchiveData,
  FORMAT_VERSION,
} from "../domain/archiveFormat";
import type { BackupDependencies } from "./backupDependencies";

interface SourceFile {
  id: string;
  filePath: string;
  sizeBytes: number;
}

/** Everything that a backup will hold, before any file is read. */
export interface BackupSource {
  data: Omit<ArchiveData, "files">;
  files: SourceFile[];
  totalFileBytes: number;
}

/** Lists each stored file once, and leaves out those that are missing. */
async function listSourceFiles(
  { platform, entryFiles }: BackupDependencies,
  triggers: Trigger[],
): Promise<SourceFile[]> {
  const filePaths = new Set(
    triggers
      .flatMap(({ entries }) => entries)
      .filter(isFileEntry)
      .map(({ filePath }) => filePath),
  );
  const files: SourceFile[] = [];
  for (const filePath of filePaths) {
    const uri = entryFiles.getFileUri(filePath);
    const sizeBytes = await platform.fileSystem.getFileSize(uri);
    if (sizeBytes !== null) files.push({ id: createId(), filePath, sizeBytes });
  }
  return files;
}

export async function collectBackup(
  dependencies: BackupDependencies,
): Promise<BackupSource> {
  const { platform, database, library, settings } = dependencies;
  const tables = await database.runTransaction(async (transaction) => ({
    variables: await transaction.select().from(variablesTable),
    quickNotes: await transaction.select().from(quickNotesTable),
  }));
  const libraryState = library.store.getState();
  const triggers = [...libraryState.triggers.values()];
  const files = await listSourceFiles(dependencies, triggers);
  const fileIdsByPath = new Map(files.map((file) => [file.filePath, file.id]));

  return {
    files,
    totalFileBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    data: {
      format: ARCHIVE_FORMAT,
      version: FORMAT_VERSION,
      createdAt: platform.clock.getCurrentTime(),
      prefix: libraryState.prefix,
      settings: portableSettingsSchema.parse(settings.store.getState()),
      categories: [...libraryState.categories],
      triggers: triggers.map((trigger) =>
        serializeTrigger(trigger, fileIdsByPath),
      ),
      ...tables,
    },
  };
}
