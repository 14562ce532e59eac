export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
  /** Monotonic milliseconds since device boot, including sleep. */
  getElapsedRealtime: () => number;
  /** Unlike `setTimeout`, resolves while the React host is paused. */
  waitForDelay: (delayMs: number) => Promise<void>;
}
