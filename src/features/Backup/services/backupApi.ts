import * as z from "zod/mini";

import type {
  FilePart,
  HttpRequest,
  HttpResponse,
} from "@/platform/fileTransfer";
import type { Platform } from "@/platform/platform";

import { BackupError, type BackupFailure } from "../domain/backupError";
import type { StoredBackup } from "../domain/storedBackup";
import type { components } from "./api.generated";
import { startInactivityTimeout } from "./inactivityTimeout";

type Schemas = components["schemas"];

const INACTIVITY_TIMEOUT_MS = 30_000;

const backupListSchema = z.array(
  z.object({
    id: z.uuid(),
    createdAt: z.iso.datetime({ offset: true }),
    sizeBytes: z.int(),
  }),
) satisfies z.ZodMiniType<Schemas["Backup"][]>;

const quotaErrorSchema = z.object({
  code: z.literal("quota_exceeded" satisfies Schemas["Error"]["code"]),
});

// By status, because a refused download has no body on Android.
const FAILURES_BY_STATUS: Partial<Record<number, BackupFailure>> = {
  401: "invalidInstallToken",
  403: "invalidReceipt",
  404: "notFound",
  413: "tooLargeForCloud",
  429: "rateLimited",
};

interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Each call rejects with a `BackupError`. */
export interface BackupApi {
  /** Newest first. */
  listBackups: (options?: TransferOptions) => Promise<StoredBackup[]>;
  uploadBackup: (parts: FilePart[], options?: TransferOptions) => Promise<void>;
  downloadBackup: (
    backupId: string,
    destinationUri: string,
    options?: TransferOptions,
  ) => Promise<void>;
  deleteBackup: (backupId: string) => Promise<void>;
}

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseBody({ body }: HttpResponse): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function getRefusal(response: HttpResponse): BackupFailure {
  if (quotaErrorSchema.safeParse(parseBody(response)).success)
    return "quotaExceeded";
  return FAILURES_BY_STATUS[response.status] ?? "serverError";
}

export function createBackupApi(
  platform: Pick<Platform, "clock" | "fileTransfer" | "networkState">,
  account: { apiUrl: string; installToken: string; receipt: string },
): BackupApi {
  const { clock, fileTransfer, networkState } = platform;
  const backupsUrl = `${account.apiUrl.replace(/\/$/, "")}/backups`;
  const headers = {
    Authorization: `Bearer ${account.installToken}`,
    "X-Purchase-Receipt": account.receipt,
  };

  const callRoute = async (
    route: Pick<HttpRequest, "method" | "url"> & { successStatus: number },
    sendRequest: (request: HttpRequest) => Promise<HttpResponse>,
    { signal = new AbortController().signal, onProgress }: TransferOptions = {},
  ): Promise<HttpResponse> => {
    const { method, url, successStatus } = route;
    if (!(await networkState.isOnline()))
      throw new BackupError("offline", "the device has no network");

    const timeout = startInactivityTimeout(clock, INACTIVITY_TIMEOUT_MS);
    const response = await sendRequest({
      method,
      url,
      headers,
      signal: AbortSignal.any([signal, timeout.signal]),
      onProgress: (transferredBytes, totalBytes) => {
        timeout.recordActivity();
        if (totalBytes > 0) onProgress?.(transferredBytes / totalBytes);
      },
    })
      .catch(() => {
        if (signal.aborted) throw new BackupError("canceled", method);
        const failure = timeout.signal.aborted ? "timeout" : "offline";
        throw new BackupError(failure, `${method} got no complete response`);
      })
      .finally(timeout.stop);

    if (response.status !== successStatus) {
      throw new BackupError(
        getRefusal(response),
        `${method} returned status ${response.status}`,
      );
    }
    return response;
  };

  return {
    listBackups: async (options) => {
      const response = await callRoute(
        { method: "GET", url: backupsUrl, successStatus: 200 },
        fileTransfer.sendRequest,
        options,
      );
      const backups = backupListSchema.safeParse(parseBody(response)).data;
      if (!backups)
        throw new BackupError("serverError", "GET returned no backup list");
      return backups.map((backup) => ({
        ...backup,
        location: "cloud",
        createdAt: Date.parse(backup.createdAt),
      }));
    },
    uploadBackup: async (parts, options) => {
      await callRoute(
        { method: "POST", url: backupsUrl, successStatus: 201 },
        (request) => fileTransfer.uploadFiles(request, parts),
        options,
      );
    },
    downloadBackup: async (backupId, destinationUri, options) => {
      await callRoute(
        { method: "GET", url: `${backupsUrl}/${backupId}`, successStatus: 200 },
        (request) => fileTransfer.downloadFile(request, destinationUri),
        options,
      );
    },
    deleteBackup: async (backupId) => {
      const url = `${backupsUrl}/${backupId}`;
      await callRoute(
        { method: "DELETE", url, successStatus: 204 },
        fileTransfer.sendRequest,
      );
    },
  };
}
