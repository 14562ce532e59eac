import type { CrashReporter } from "@/platform/crashReporter";

import { BackupError, type BackupFailure } from "../domain/backupError";

export type DisplayedFailure =
  Exclude<BackupFailure, "canceled"> | "unexpected";

/** Returns the failure to show, or null for a cancel. Reports an unexpected error. */
export function classifyFailure(
  error: unknown,
  crashReporter: CrashReporter,
): DisplayedFailure | null {
  if (error instanceof BackupError)
    return error.failure === "canceled" ? null : error.failure;
  crashReporter.reportError(error);
  return "unexpected";
}
