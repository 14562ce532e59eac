import { normalizeKeyword } from "./text";

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes the case and the accents of `text`, so that `É` equals `e`. */
export function normalizeSearchText(text: string): string {
  // Hermes normalizes Unicode through a call into Java, which ASCII can skip.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return normalizeKeyword(text)
    .normalize("NFD")
    .replace(COMBINING_ACCENT_PATTERN, "");
}

/** The normalized words of `query`; none when it is blank. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** `normalizedText` must come from `normalizeSearchText`. */
export function includesAllTerms(
  normalizedText: string,
  terms: readonly string[],
): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
