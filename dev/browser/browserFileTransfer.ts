import type { FileSystem } from "@/platform/fileSystem";
import type { FileTransfer } from "@/platform/fileTransfer";

// TODO: not built yet.
export function createBrowserFileTransfer(
  _fileSystem: FileSystem,
): FileTransfer {
  return {};
}
