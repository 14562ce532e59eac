import type { Unsubscribe } from "./subscription";

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Also delivers the URL that launched the Activity. */
  onUrlReceived: (listener: (url: string) => void) => Unsubscribe;
}
