/** Files by URI. Writing, copying and moving create missing parent directories. */
export interface FileSystem {
  /** Private storage that lasts until the app is uninstalled. */
  storageDirectoryUri: string;
  /** Private storage that the system may clear. */
  cacheDirectoryUri: string;
  /** Resolves to null when the file is missing or unreadable. */
  getFileSize: (uri: string) => Promise<number | null>;
  getAvailableBytes: () => Promise<number>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Deletes a file or a directory tree, if it exists in one of the two directories above. */
  deletePath: (uri: string) => Promise<void>;
  /** Resolves to the children's names; empty when the directory is missing. */
  listDirectory: (uri: string) => Promise<string[]>;
  /** Resolves to lowercase hexadecimal. */
  computeSha256: (uri: string) => Promise<string>;
}

/** Appends a `/`-separated, unencoded `relativePath` to `directoryUri`. */
export function joinUri(directoryUri: string, relativePath: string): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${directoryUri.replace(/\/$/, "")}/${encodedPath}`;
}
