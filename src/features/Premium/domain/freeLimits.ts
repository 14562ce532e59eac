export const FREE_TRIGGER_LIMIT = 3;
export const FREE_ENTRY_LIMIT = 5;

export type FreeLimit = "triggerLimit" | "entryLimit";

const MAX_COUNTS: Record<FreeLimit, number> = {
  triggerLimit: FREE_TRIGGER_LIMIT,
  entryLimit: FREE_ENTRY_LIMIT,
};

/** Only growth counts: data from a lapsed premium can be edited and deleted. */
export function exceedsFreeLimit(
  limit: FreeLimit,
  previousCount: number,
  nextCount: number,
): boolean {
  return nextCount > previousCount && nextCount > MAX_COUNTS[limit];
}

export class FreeLimitError extends Error {
  readonly limit: FreeLimit;

  constructor(limit: FreeLimit, nextCount: number) {
    super(`nextCount ${nextCount} exceeds ${limit} ${MAX_COUNTS[limit]}`);
    this.name = "FreeLimitError";
    this.limit = limit;
  }
}
