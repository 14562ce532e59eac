import * as z from "zod/mini";

const SCHEME_PATTERN =
  /^(?:[a-z][a-z\d+.-]*:\/\/|(?:mailto|tel|sms|geo):)\S+$/i;
const schemelessUrlSchema = z.url({ hostname: /[^.]\.[^.]/ });

/** Returns the URL to store for what the user typed, or null when it is no link. */
export function normalizeUrl(input: string): string | null {
  const url = input.trim();
  if (SCHEME_PATTERN.test(url)) return url;
  const webUrl = `https://${url}`;
  const isWebAddress =
    !/\s|^[^/]*@/.test(url) && schemelessUrlSchema.safeParse(webUrl).success;
  return isWebAddress ? webUrl : null;
}
