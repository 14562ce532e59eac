import type { ExternalFile } from "./filePicker";

/** Hands a file in the app's storage to the user. */
export interface FileExporter {
  /** Opens the share sheet. The shared name is the last segment of `file.uri`. */
  shareFile: (file: ExternalFile) => Promise<void>;
  /** Copies to a directory that the user picks; false when the user cancels. */
  saveToDirectory: (file: ExternalFile) => Promise<boolean>;
}
