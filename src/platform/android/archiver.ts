import { getUncompressedSize, unzip, zip } from "react-native-zip-archive";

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
    getUncompressedSize: (archiveUri) =>
      getUncompressedSize(getFilePath(archiveUri)),
    unzipArchive: async (archiveUri, directoryUri) => {
      await unzip(getFilePath(archiveUri), getFilePath(directoryUri));
    },
  };
}
