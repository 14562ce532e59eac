import { normalizeKeyword } from "@/common/utils/text";
import {
  type Entry,
  isFileEntry,
  type Trigger,
} from "@/features/Triggers/domain/models";

import type { ArchivedEntry, ArchivedTrigger } from "./archiveFormat";

type ArchivedFileEntry = Extract<ArchivedEntry, { fileName: string }>;

/** A file that is not in `fileIdsByPath` is recorded as missing. */
export function serializeTrigger(
  { normalizedKeyword, entries, ...fields }: Trigger,
  fileIdsByPath: ReadonlyMap<string, string>,
): ArchivedTrigger {
  return {
    ...fields,
    entries: entries.map((entry): ArchivedEntry => {
      if (!isFileEntry(entry)) return entry;
      const { filePath, ...entryFields } = entry;
      return { ...entryFields, fileId: fileIdsByPath.get(filePath) ?? null };
    }),
  };
}

export function deserializeTrigger(
  trigger: ArchivedTrigger,
  getFilePath: (entry: ArchivedFileEntry) => string,
): Trigger {
  return {
    ...trigger,
    normalizedKeyword: normalizeKeyword(trigger.keyword),
    entries: trigger.entries.map((entry): Entry => {
      if (!("fileId" in entry)) return entry;
      const { fileId, ...entryFields } = entry;
      return { ...entryFields, filePath: getFilePath(entry) };
    }),
  };
}

export function countMissingFiles(triggers: ArchivedTrigger[]): number {
  return triggers
    .flatMap(({ entries }) => entries)
    .filter((entry) => "fileId" in entry && entry.fileId === null).length;
}
