import type { CoreServices } from "@/common/services/coreServices";

export type ImportService = object;

// TODO: not built yet.
export function createImportService(
  _services: object &
    Pick<CoreServices, keyof CoreServices> &
    Record<string, unknown>,
): ImportService {
  return {};
}
