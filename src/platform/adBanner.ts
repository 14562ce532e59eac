import type { ComponentType } from "react";

export interface AdBannerProps {
  /** Whether the user consented to personalized ads. */
  personalized: boolean;
  onLoad: () => void;
  onError: () => void;
}

export type AdBanner = ComponentType<AdBannerProps> & {
  /** Set in a build with no ad network, which then offers no consent setting. */
  isUnavailable?: boolean;
};
