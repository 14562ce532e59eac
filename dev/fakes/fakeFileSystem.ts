import type { FileSystem } from "@/platform/fileSystem";

import { computeSha256 } from "./webCryptography";

/** File contents by URI. A `Map` fits; the browser preview uses IndexedDB. */
export interface FileStore {
  get: (
    uri: string,
  ) => Promise<Uint8Array | undefined> | Uint8Array | undefined;
  set: (uri: string, bytes: Uint8Array) => unknown;
  delete: (uri: string) => unknown;
  keys: () => Promise<Iterable<string>> | Iterable<string>;
}

const AVAILABLE_BYTES = 2 ** 36;

export function createFakeFileSystem(
  files: FileStore = new Map<string, Uint8Array>(),
): FileSystem {
  const readBytes = async (uri: string): Promise<Uint8Array> => {
    const bytes = await files.get(uri);
    if (!bytes) throw new Error("uri names no file");
    return bytes;
  };
  const writeBytes = async (uri: string, bytes: Uint8Array): Promise<void> => {
    await files.set(uri, bytes);
  };
  const listDescendantPaths = async (
    directoryUri: string,
  ): Promise<string[]> => {
    const uriPrefix = directoryUri.replace(/\/?$/, "/");
    return [...(await files.keys())]
      .filter((uri) => uri.startsWith(uriPrefix))
      .map((uri) => uri.slice(uriPrefix.length));
  };

  return {
    storageDirectoryUri: "file:///files/",
    cacheDirectoryUri: "file:///cache/",
    readBytes,
    writeBytes,
    getFileSize: async (uri) => (await files.get(uri))?.length ?? null,
    getAvailableBytes: async () => AVAILABLE_BYTES,
    copyFile: async (sourceUri, destinationUri) =>
      writeBytes(destinationUri, await readBytes(sourceUri)),
    moveFile: async (sourceUri, destinationUri) => {
      await writeBytes(destinationUri, await readBytes(sourceUri));
      await files.delete(sourceUri);
    },
    deletePath: async (uri) => {
      await files.delete(uri);
      for (const path of await listDescendantPaths(uri))
        await files.delete(uri.replace(/\/?$/, "/") + path);
    },
    listDirectory: async (uri) => {
      const paths = await listDescendantPaths(uri);
      return [
        ...new Set(
          paths.map((path) => decodeURIComponent(path.split("/")[0] ?? "")),
        ),
      ];
    },
    computeSha256: async (uri) => {
      const digest = await computeSha256(await readBytes(uri));
      return Array.from(digest, (byte) =>
        byte.toString(16).padStart(2, "0"),
      ).join("");
    },
  };
}
