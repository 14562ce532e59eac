import { useEffect, useReducer } from "react";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

const POLL_INTERVAL_MS = 250;

/** Counts down the seconds that remain of a lockout; 0 when there is none. */
export function useLockoutSeconds(): number {
  const { lock, platform } = useServices();
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = useStore(lock.pin.store, () =>
    Math.ceil(lock.pin.getRemainingLockoutMs() / 1000),
  );
  const isLockedOut = remainingSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    platform.clock
      .waitForDelay(POLL_INTERVAL_MS)
      .then(addTick, platform.crashReporter.reportError);
  }, [isLockedOut, platform, tickCount]);

  return remainingSeconds;
}
