import { type Services, useServices } from "@/common/services/useServices";

import type { BrowserPlatform } from "../browserPlatform";

export type PreviewServices = Services & { platform: BrowserPlatform };

export function usePreviewServices(): PreviewServices {
  return useServices() as PreviewServices;
}
