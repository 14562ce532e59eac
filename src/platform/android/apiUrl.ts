/** A release sends its install token over HTTPS only. */
export function parseApiUrl(configuredUrl: string | undefined): string | null {
  return configuredUrl?.startsWith("https://")
    ? configuredUrl.replace(/\/+$/, "")
    : null;
}
