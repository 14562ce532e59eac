import type { CoreServices } from "@/common/services/coreServices";
import { createId } from "@/common/utils/createId";
import type { ExternalFile } from "@/platform/filePicker";
import { joinUri } from "@/platform/fileSystem";
import type { Unsubscribe } from "@/platform/subscription";

import {
  buildEntryFilePath,
  getFileKind,
  MAX_FILE_SIZE_BYTES,
} from "../domain/entryFile";
import type { EntryContent, FileContent } from "../domain/models";

export type FileError = "tooLarge" | "unreadable" | "storageFull";

type StoreFileResult =
  { status: "stored"; content: FileContent } | { status: FileError };

type ContentLister = () => readonly EntryContent[];

export interface EntryFiles {
  getFileUri: (filePath: string) => string;
  /**
   * Copies `file` into the app's storage, and deletes the copy that a picker or
   * a share left in the cache. The stored file is cleaned up unless an entry
   * or a registered draft refers to it.
   */
  storeFile: (file: ExternalFile) => Promise<StoreFileResult>;
  /** Keeps the files of an unsaved draft, which can stay open for days. */
  registerDraft: (listContents: ContentLister) => Unsubscribe;
  listDraftContents: ContentLister;
}

export function createEntryFiles({ platform }: CoreServices): EntryFiles {
  const { fileSystem, crashReporter } = platform;
  const draftListers = new Set<ContentLister>();
  const getFileUri = (filePath: string): string =>
    joinUri(fileSystem.storageDirectoryUri, filePath);

  const copyIntoStorage = async (
    file: ExternalFile,
  ): Promise<StoreFileResult> => {
    const sourceSizeBytes = await fileSystem.getFileSize(file.uri);
    if (sourceSizeBytes === null) return { status: "unreadable" };
    if (sourceSizeBytes > MAX_FILE_SIZE_BYTES) return { status: "tooLarge" };
    if (sourceSizeBytes > (await fileSystem.getAvailableBytes()))
      return { status: "storageFull" };

    const filePath = buildEntryFilePath(createId(), file.name);
    const fileUri = getFileUri(filePath);
    // A content provider can report a wrong size, so measure the copy.
    const sizeBytes = await fileSystem.copyFile(file.uri, fileUri).then(
      () => fileSystem.getFileSize(fileUri),
      () => null,
    );
    if (sizeBytes === null || sizeBytes > MAX_FILE_SIZE_BYTES) {
      await fileSystem.deletePath(fileUri);
      return { status: sizeBytes === null ? "unreadable" : "tooLarge" };
    }
    const mimeType = file.mimeType ?? "application/octet-stream";
    return {
      status: "stored",
      content: {
        kind: getFileKind(mimeType),
        filePath,
        fileName: file.name,
        mimeType,
        sizeBytes,
      },
    };
  };

  return {
    getFileUri,
    storeFile: async (file) => {
      const result = await copyIntoStorage(file);
      if (file.uri.startsWith(fileSystem.cacheDirectoryUri)) {
        await fileSystem.deletePath(file.uri).catch(crashReporter.reportError);
      }
      return result;
    },
    registerDraft: (listContents) => {
      draftListers.add(listContents);
      return () => {
        draftListers.delete(listContents);
      };
    },
    listDraftContents: () =>
      [...draftListers].flatMap((listContents) => listContents()),
  };
}
