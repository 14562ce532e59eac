import type { Clock } from "@/platform/clock";

export interface BrowserClock extends Clock {
  /** Moves both clocks forward, as if the user had been away. */
  skipTime: (durationMs: number) => void;
}

export function createBrowserClock(): BrowserClock {
  let skippedMs = 0;
  return {
    getCurrentTime: () => Date.now() + skippedMs,
    // A device's monotonic clock continues across restarts of the app.
    getElapsedRealtime: () =>
      performance.timeOrigin + performance.now() + skippedMs,
    waitForDelay: (delayMs) =>
      new Promise((resolve) => setTimeout(resolve, delayMs)),
    skipTime: (durationMs) => {
      skippedMs += durationMs;
    },
  };
}
