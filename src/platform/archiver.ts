export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

/** Zip archives, file to file. */
export interface Archiver {
  /** `archiveUri` must not exist yet, and its parent directory must. */
  zipDirectory: (directoryUri: string, archiveUri: string) => Promise<void>;
  /** Reads the archive's directory only. Rejects when the file is not a zip. */
  listEntries: (archiveUri: string) => Promise<ArchiveEntry[]>;
  /** Rejects when an entry's path leaves `directoryUri`. */
  unzipArchive: (archiveUri: string, directoryUri: string) => Promise<void>;
}
