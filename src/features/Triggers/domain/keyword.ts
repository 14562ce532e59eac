import { countCharacters, normalizeKeyword } from "@/common/utils/text";

export const MAX_KEYWORD_LENGTH = 32;

export type KeywordFormatError =
  "missingPrefix" | "empty" | "whitespace" | "tooLong";

/** The part of `keyword` after `prefix`, or null when it has another start. */
export function removePrefix(keyword: string, prefix: string): string | null {
  if (keyword.startsWith(prefix)) return keyword.slice(prefix.length);
  const characters = Array.from(keyword);
  const prefixLength = countCharacters(prefix);
  const start = characters.slice(0, prefixLength).join("");
  return normalizeKeyword(start) === normalizeKeyword(prefix)
    ? characters.slice(prefixLength).join("")
    : null;
}

export function validateKeywordFormat(
  keyword: string,
  prefix: string,
): KeywordFormatError | null {
  const stem = removePrefix(keyword, prefix);
  if (stem === null) return "missingPrefix";
  if (stem === "") return "empty";
  if (/\s/.test(keyword)) return "whitespace";
  return countCharacters(keyword) > MAX_KEYWORD_LENGTH ? "tooLong" : null;
}
