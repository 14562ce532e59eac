import type { Clock } from "@/platform/clock";
import type { FileSystem } from "@/platform/fileSystem";
import type { FileTransfer } from "@/platform/fileTransfer";

// TODO: not built yet.
export function createFakeFileTransfer(_dependencies: {
  fileSystem: FileSystem;
  clock: Clock;
}): FileTransfer {
  return {};
}
