import type { ArchiveEntry, Archiver } from "@/platform/archiver";
import { type FileSystem, joinUri } from "@/platform/fileSystem";
import { unzipSync, zipSync } from "fflate";

/** Reads and writes real zip archives, in memory. */
export function createFakeArchiver(fileSystem: FileSystem): Archiver {
  const readFiles = async (
    directoryUri: string,
    pathPrefix: string,
  ): Promise<[string, Uint8Array][]> => {
    const files: [string, Uint8Array][] = [];
    for (const name of await fileSystem.listDirectory(directoryUri)) {
      const uri = joinUri(directoryUri, name);
      const isDirectory = (await fileSystem.getFileSize(uri)) === null;
      if (isDirectory)
        files.push(...(await readFiles(uri, `${pathPrefix}${name}/`)));
      else files.push([pathPrefix + name, await fileSystem.readBytes(uri)]);
    }
    return files;
  };

  return {
    zipDirectory: async (directoryUri, archiveUri) => {
      await fileSystem.writeBytes(
        archiveUri,
        zipSync(Object.fromEntries(await readFiles(directoryUri, ""))),
      );
    },
    listEntries: async (archiveUri) => {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archiveUri), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    unzipArchive: async (archiveUri, directoryUri) => {
      for (const [path, bytes] of Object.entries(
        unzipSync(await fileSystem.readBytes(archiveUri)),
      )) {
        if (path.split("/").includes(".."))
          throw new Error("an archive entry leaves directoryUri");
        if (!path.endsWith("/"))
          await fileSystem.writeBytes(joinUri(directoryUri, path), bytes);
      }
    },
  };
}
