import type { CoreServices } from "@/common/services/coreServices";

export type ShareInService = object;

// TODO: not built yet.
export function createShareInService(
  _services: object &
    Pick<CoreServices, keyof CoreServices> &
    Record<string, unknown>,
): ShareInService {
  return {};
}
