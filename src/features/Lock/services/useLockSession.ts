import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

import { BACKGROUND_TIMEOUT_MS } from "../domain/lockRules";

interface LockSession {
  /**
   * `covered` is an unlocked app in the background. The foreground event reaches
   * JS only after Android has drawn a frame, so the content is hidden on leaving
   * and the timeout is evaluated behind that cover.
   */
  status: "unlocked" | "covered" | "locked";
  unlock: () => void;
}

/** Starts locked on every mount, because the JS runtime outlives the Activity. */
export function useLockSession(): LockSession {
  const { lock, platform } = useServices();
  const hasLock = useStore(lock.store, (state) => state.lockMode !== "none");
  const [isLocked, setIsLocked] = useState(hasLock);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let backgroundSinceMs: number | null = null;
    return platform.appLifecycle.onForegroundChanged((isForeground) => {
      const nowMs = platform.clock.getElapsedRealtime();
      backgroundSinceMs ??= nowMs;
      const hasTimedOut = nowMs - backgroundSinceMs >= BACKGROUND_TIMEOUT_MS;
      if (hasTimedOut && lock.store.getState().lockMode !== "none")
        setIsLocked(true);
      if (isForeground) backgroundSinceMs = null;
      setIsInBackground(!isForeground);
    });
  }, [lock, platform]);

  const unlockedStatus = hasLock && isInBackground ? "covered" : "unlocked";
  return {
    status: isLocked ? "locked" : unlockedStatus,
    unlock: () => setIsLocked(false),
  };
}
