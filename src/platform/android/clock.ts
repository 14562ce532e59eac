import type { Clock } from "../clock";
import { getTextExpanderModule } from "./textExpanderModule";

export function createAndroidClock(): Clock {
  const nativeModule = getTextExpanderModule();

  return {
    getCurrentTime: () => Date.now(),
    getElapsedRealtime: () => nativeModule.getElapsedRealtime(),
    waitForDelay: (delayMs) => nativeModule.waitForDelay(delayMs),
  };
}
