import type { Clock } from "@/platform/clock";

export interface FakeClock extends Clock {
  /** Moves both clocks, resolving each delay in order and settling its work. */
  advanceTime: (durationMs: number) => Promise<void>;
}

// Captured so that it still works in a test that disables the global timers.
const scheduleMacrotask = setImmediate;

/** Resolves once every promise chain that waits for no clock has finished. */
export function settlePendingWork(): Promise<void> {
  return new Promise((resolve) => scheduleMacrotask(resolve));
}

export function createFakeClock(
  startTime = new Date(2027, 2, 4, 9, 5).getTime(),
): FakeClock {
  let elapsedMs = 0;
  const delays: { dueMs: number; resolve: () => void }[] = [];

  return {
    getCurrentTime: () => startTime + elapsedMs,
    getElapsedRealtime: () => elapsedMs,
    waitForDelay: (delayMs) =>
      new Promise((resolve) => {
        delays.push({ dueMs: elapsedMs + delayMs, resolve });
        delays.sort((first, second) => first.dueMs - second.dueMs);
      }),
    advanceTime: async (durationMs) => {
      const endMs = elapsedMs + durationMs;
      await settlePendingWork();
      while (delays[0] && delays[0].dueMs <= endMs) {
        elapsedMs = delays[0].dueMs;
        delays.shift()?.resolve();
        await settlePendingWork();
      }
      elapsedMs = endMs;
    },
  };
}
