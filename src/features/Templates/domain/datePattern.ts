import { format } from "date-fns/format";

/** Lets a pattern use `DDD` (day of year) without date-fns logging a warning. */
export const PATTERN_OPTIONS = { useAdditionalDayOfYearTokens: true };

const QUOTED_TEXT = /'[^']*(?:'|$)/g;
// date-fns reads these as week-year and day of year, which nobody means by
// `YYYY-MM-DD`. Flagging them is safer than inserting a wrong date.
const MISTAKEN_TOKENS = /Y|(?<!D)DD?(?![Do])/;

export function isValidDatePattern(pattern: string): boolean {
  if (MISTAKEN_TOKENS.test(pattern.replace(QUOTED_TEXT, " "))) return false;
  try {
    format(0, pattern, PATTERN_OPTIONS);
    return true;
  } catch {
    return false;
  }
}
