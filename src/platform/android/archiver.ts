import { listContents, unzip, zip } from "react-native-zip-archive";

import type { Archiver } from "../archiver";

// The library strips the scheme of a file URI, but does not decode the rest.
function getFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

export function createAndroidArchiver(): Archiver {
  return {
    zipDirectory: async (directoryUri, archiveUri) => {
      await zip(getFilePath(directoryUri), getFilePath(archiveUri));
    },
    listEntries: async (archiveUri) => {
      const entries = await listContents(getFilePath(archiveUri));
      return entries.map(({ path, size }) => ({ path, sizeBytes: size }));
    },
    unzipArchive: async (archiveUri, directoryUri) => {
      await unzip(getFilePath(archiveUri), getFilePath(directoryUri));
    },
  };
}
