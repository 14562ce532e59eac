import type { CoreServices } from "@/common/services/coreServices";

export type BackupService = object;

// TODO: not built yet.
export function createBackupService(
  _services: object &
    Pick<CoreServices, keyof CoreServices> &
    Record<string, unknown>,
): Promise<BackupService> {
  return Promise.resolve({});
}
