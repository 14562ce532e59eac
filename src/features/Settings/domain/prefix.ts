import { countCharacters } from "@/common/utils/text";

export const MAX_PREFIX_LENGTH = 3;
export const EXAMPLE_STEM = "sig";

export type PrefixError = "empty" | "whitespace" | "tooLong";

export function validatePrefix(prefix: string): PrefixError | null {
  if (prefix === "") return "empty";
  if (/\s/.test(prefix)) return "whitespace";
  return countCharacters(prefix) > MAX_PREFIX_LENGTH ? "tooLong" : null;
}

/** Such a prefix is valid, but ordinary words can contain its keywords. */
export function isAlphanumeric(prefix: string): boolean {
  return /^[\p{L}\p{N}]+$/u.test(prefix);
}
