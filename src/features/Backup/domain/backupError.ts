export type BackupFailure =
  | "canceled"
  | "premiumRequired"
  | "storageFull"
  // The connection and the server.
  | "offline"
  | "timeout"
  | "invalidInstallToken"
  | "invalidReceipt"
  | "notFound"
  | "tooLargeForCloud"
  | "quotaExceeded"
  | "rateLimited"
  | "serverError"
  // The archive.
  | "unreadable"
  | "notABackup"
  | "newerFormat"
  | "damaged"
  | "wrongCode"
  | "dataTooLarge";

/** An expected failure, which has its own message for the user. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, detail: string) {
    super(`${failure}: ${detail}`);
    this.name = "BackupError";
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, failure: BackupFailure): boolean {
  return error instanceof BackupError && error.failure === failure;
}
