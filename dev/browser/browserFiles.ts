import { createId } from "@/common/utils/createId";
import type { FileExporter } from "@/platform/fileExporter";
import type { ExternalFile, FilePicker } from "@/platform/filePicker";
import { type FileSystem, joinUri } from "@/platform/fileSystem";

/** Copies `file` to the cache, as Android's picker and share receiver do. */
export async function copyToCache(
  fileSystem: FileSystem,
  file: File,
): Promise<ExternalFile> {
  const uri = joinUri(fileSystem.cacheDirectoryUri, createId());
  await fileSystem.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, name: file.name, mimeType: file.type || null };
}

export function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      ...options,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function createBlobUrl(
  fileSystem: FileSystem,
  uri: string,
): Promise<string> {
  return URL.createObjectURL(
    new Blob([(await fileSystem.readBytes(uri)).slice()]),
  );
}

export async function downloadFile(
  fileSystem: FileSystem,
  { uri, name }: ExternalFile,
): Promise<void> {
  const href = await createBlobUrl(fileSystem, uri);
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

export function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickFile: async (mimeTypes) => {
      const [file] = await chooseFiles({
        accept: mimeTypes.join(),
        multiple: false,
      });
      return file ? copyToCache(fileSystem, file) : null;
    },
  };
}

export function createBrowserFileExporter(
  fileSystem: FileSystem,
): FileExporter {
  return {
    shareFile: (file) => downloadFile(fileSystem, file),
    saveToDirectory: async (file) => {
      await downloadFile(fileSystem, file);
      return true;
    },
  };
}
