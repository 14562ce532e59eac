/** A row of the backup list. A snapshot is the data as it was before a restore. */
export interface StoredBackup {
  location: "cloud" | "snapshot";
  id: string;
  createdAt: number;
  sizeBytes: number;
}

/** What a verified archive holds, for the user to confirm. */
export interface BackupSummary {
  createdAt: number;
  triggerCount: number;
  fileCount: number;
  variableCount: number;
  noteCount: number;
  missingFileCount: number;
}
