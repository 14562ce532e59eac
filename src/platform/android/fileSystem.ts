import { Directory, File, Paths } from "expo-file-system";

import type { FileSystem } from "../fileSystem";

/** Makes each synchronous failure of `operation` a rejection. */
function runAsync<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return Promise.resolve().then(operation);
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readFileSize(uri: string): number | null {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

export function createAndroidFileSystem(): FileSystem {
  const storageDirectoryUri = Paths.document.uri;
  const cacheDirectoryUri = Paths.cache.uri;

  const deletePath = (uri: string): void => {
    // A picked `content://` URI is the user's original document.
    if (
      !uri.startsWith(storageDirectoryUri) &&
      !uri.startsWith(cacheDirectoryUri)
    )
      return;
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  };

  return {
    storageDirectoryUri,
    cacheDirectoryUri,
    getFileSize: (uri) => runAsync(() => readFileSize(uri)).catch(() => null),
    getAvailableBytes: () => runAsync(() => Paths.availableDiskSpace),
    readBytes: (uri) => runAsync(() => new File(uri).bytes()),
    writeBytes: (uri, bytes) =>
      runAsync(() => prepareDestination(uri).write(bytes)),
    copyFile: (sourceUri, destinationUri) =>
      runAsync(() =>
        new File(sourceUri).copy(prepareDestination(destinationUri), {
          overwrite: true,
        }),
      ),
    moveFile: (sourceUri, destinationUri) =>
      runAsync(() =>
        new File(sourceUri).move(prepareDestination(destinationUri), {
          overwrite: true,
        }),
      ),
    deletePath: (uri) => runAsync(() => deletePath(uri)),
    listDirectory: (uri) =>
      runAsync(() => {
        const directory = new Directory(uri);
        return directory.exists ? directory.list().map(({ name }) => name) : [];
      }),
    computeSha256: (uri) => runAsync(() => new File(uri).digest("SHA-256")),
  };
}
