import type { Unsubscribe } from "./subscription";

/** Stops the screen from timing out until the result is called. */
export type KeepScreenOn = () => Unsubscribe;
