import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileExporter } from "../fileExporter";

const CHUNK_SIZE_BYTES = 1024 * 1024;

/** `File.copy` deletes an existing document before writing to it, and so fails. */
async function copyContents(source: File, destination: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = destination.open(FileMode.WriteOnly);
    try {
      for (let offset = 0; offset < source.size; offset += CHUNK_SIZE_BYTES) {
        await writer.writeBytes(await reader.readBytes(CHUNK_SIZE_BYTES));
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED")
      return null;
    throw error;
  }
}

export function createAndroidFileExporter(): FileExporter {
  return {
    shareFile: ({ uri, mimeType }) =>
      shareAsync(uri, { mimeType: mimeType ?? undefined }),
    saveToDirectory: async ({ uri, name, mimeType }) => {
      const directory = await pickDirectory();
      if (!directory) return false;
      // The document provider picks another name when `name` is taken.
      const destination = directory.createFile(name, mimeType);
      try {
        await copyContents(new File(uri), destination);
      } catch (error) {
        destination.delete();
        throw error;
      }
      return true;
    },
  };
}
