/** Counts Unicode code points. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Maps the spellings of a keyword or a name that count as equal to one string:
 * NFKC, then lower case in no locale, with `İ` and `ı` as `i` and `ς` as `σ`.
 * The length can change, so never index the original text by the result.
 */
export function normalizeKeyword(text: string): string {
  // This runs on every keystroke, and ASCII needs only the change of case.
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKC")
    .replace(/[İı]/g, "i")
    .toLowerCase()
    .replace(/ς/g, "σ");
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}
