import type { Clock } from "@/platform/clock";

interface InactivityTimeout {
  /** Aborts once `timeoutMs` pass with no `recordActivity` call. */
  signal: AbortSignal;
  recordActivity: () => void;
  stop: () => void;
}

export function startInactivityTimeout(
  clock: Clock,
  timeoutMs: number,
): InactivityTimeout {
  const controller = new AbortController();
  let lastActivityAt = clock.getElapsedRealtime();
  let isStopped = false;

  const checkDeadline = (): void => {
    if (isStopped) return;
    const remainingMs = lastActivityAt + timeoutMs - clock.getElapsedRealtime();
    if (remainingMs <= 0) controller.abort();
    else void clock.waitForDelay(Math.ceil(remainingMs)).then(checkDeadline);
  };
  checkDeadline();

  return {
    signal: controller.signal,
    recordActivity: () => {
      lastActivityAt = clock.getElapsedRealtime();
    },
    stop: () => {
      isStopped = true;
    },
  };
}
