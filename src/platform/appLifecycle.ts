import type { Unsubscribe } from "./subscription";

export interface AppLifecycle {
  onForegroundChanged: (
    listener: (isForeground: boolean) => void,
  ) => Unsubscribe;
}
