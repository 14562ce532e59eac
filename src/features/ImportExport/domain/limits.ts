import { ImportError } from "./importError";

const LIMITS = {
  fileTooLarge: 10 * 1024 * 1024,
  tooManyKeywords: 50_000,
  tooManyCharacters: 20_000_000,
};

type Limit = keyof typeof LIMITS;

export function exceedsLimit(limit: Limit, amount: number): boolean {
  return amount > LIMITS[limit];
}

export function enforceLimit(limit: Limit, amount: number): void {
  if (exceedsLimit(limit, amount)) throw new ImportError(limit);
}

export type LimitCounter = (amount: number) => void;

/** Returns a function that adds to a total, and throws once it passes `limit`. */
export function createLimitCounter(limit: Limit): LimitCounter {
  let total = 0;
  return (amount) => {
    total += amount;
    enforceLimit(limit, total);
  };
}
