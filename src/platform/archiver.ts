/** Zip archives, file to file. */
export interface Archiver {
  /** `archiveUri` must not exist yet, and its parent directory must. */
  zipDirectory: (directoryUri: string, archiveUri: string) => Promise<void>;
  /** Reads the archive's directory only. Rejects when the file is not a zip. */
  getUncompressedSize: (archiveUri: string) => Promise<number>;
  /** Rejects when an entry's path leaves `directoryUri`. */
  unzipArchive: (archiveUri: string, directoryUri: string) => Promise<void>;
}
