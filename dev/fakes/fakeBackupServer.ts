import { createId } from "@/common/utils/createId";
import type { components } from "@/features/Backup/services/api.generated";
import type { Clock } from "@/platform/clock";
import type { HttpRequest } from "@/platform/fileTransfer";
import { strToU8, zipSync } from "fflate";

type Backup = components["schemas"]["Backup"];
type ErrorCode = components["schemas"]["Error"]["code"];

const MEGABYTE = 1024 * 1024;
const MAX_BACKUP_COUNT = 10;
const MAX_FILE_COUNT = 2000;
const MAX_FILE_PART_BYTES = 25 * MEGABYTE + 1024;
const FILE_PART_PATTERN = /^files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const ERROR_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_install_token: 401,
  invalid_receipt: 403,
  not_found: 404,
  method_not_allowed: 405,
  file_too_large: 413,
  too_many_files: 413,
  backup_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export type Refusal = ErrorCode;
export type UploadedParts = Record<string, Uint8Array>;

export interface FakeResponse {
  status: number;
  bytes: Uint8Array;
}

interface Caller {
  installToken: string;
  receipt: string;
}

interface StoredBackup extends Caller {
  description: Backup;
  archive: Uint8Array;
}

export interface FakeBackupServer {
  /** Newest first. A test may damage an `archive`. */
  backups: StoredBackup[];
  handleRequest: (request: HttpRequest, parts: UploadedParts) => FakeResponse;
}

function buildJsonResponse(status: number, body: unknown): FakeResponse {
  return { status, bytes: strToU8(JSON.stringify(body)) };
}

export function buildRefusal(code: Refusal): FakeResponse {
  return buildJsonResponse(ERROR_STATUSES[code], { code, message: code });
}

function validateParts(parts: UploadedParts): Refusal | null {
  const { "data.json": data, ...fileParts } = parts;
  const files = Object.entries(fileParts);
  if (!data || files.some(([name]) => !FILE_PART_PATTERN.test(name)))
    return "invalid_request";
  if (files.length > MAX_FILE_COUNT) return "too_many_files";
  return files.some(([, bytes]) => bytes.length > MAX_FILE_PART_BYTES)
    ? "file_too_large"
    : null;
}

/** The four routes, in memory. It enforces no limit on total sizes or rates. */
export function createFakeBackupServer(clock: Clock): FakeBackupServer {
  const backups: StoredBackup[] = [];

  const createBackup = (caller: Caller, parts: UploadedParts): FakeResponse => {
    const backupCount = backups.filter(
      ({ receipt }) => receipt === caller.receipt,
    ).length;
    if (backupCount >= MAX_BACKUP_COUNT) return buildRefusal("quota_exceeded");
    const refusal = validateParts(parts);
    if (refusal) return buildRefusal(refusal);

    const archive = zipSync(parts, { level: 0 });
    const description = {
      id: createId(),
      createdAt: new Date(clock.getCurrentTime()).toISOString(),
      sizeBytes: archive.length,
    };
    backups.unshift({ ...caller, description, archive });
    return buildJsonResponse(201, description);
  };

  return {
    backups,
    handleRequest: ({ method, url, headers }, parts) => {
      const installToken = /^Bearer ([0-9a-f]{64})$/.exec(
        headers.Authorization ?? "",
      )?.[1];
      if (!installToken) return buildRefusal("invalid_install_token");
      const receipt = headers["X-Purchase-Receipt"];
      if (!receipt?.startsWith("dev-receipt:"))
        return buildRefusal("invalid_receipt");

      if (method === "POST")
        return createBackup({ installToken, receipt }, parts);
      const ownBackups = backups.filter(
        (backup) => backup.installToken === installToken,
      );
      if (url.endsWith("/backups")) {
        const descriptions = ownBackups.map(({ description }) => description);
        return buildJsonResponse(200, descriptions);
      }

      const backup = ownBackups.find(({ description }) =>
        url.endsWith(`/backups/${description.id}`),
      );
      if (!backup) return buildRefusal("not_found");
      if (method === "GET") return { status: 200, bytes: backup.archive };
      backups.splice(backups.indexOf(backup), 1);
      return { status: 204, bytes: new Uint8Array() };
    },
  };
}
