import type { Platform } from "../platform";

// TODO: not built yet.
export function createAndroidPlatform(): Platform {
  return {} as Platform;
}
