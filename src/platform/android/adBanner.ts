import type { AdBanner } from "../adBanner";

/** The banner of a build with no ad library: it never calls `onLoad`. */
export const UnavailableAdBanner: AdBanner = Object.assign(() => null, {
  isUnavailable: true,
});
