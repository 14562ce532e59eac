import type { AdBannerProps } from "@/platform/adBanner";
import { useEffect } from "react";

export function NoOpAdBanner({ onError }: AdBannerProps): null {
  useEffect(onError, [onError]);
  return null;
}
