import type { Unsubscribe } from "./subscription";

export interface BackButton {
  /** While subscribed, the newest `listener` takes Back instead of navigation. */
  interceptPresses: (listener: () => void) => Unsubscribe;
}
