import type { ExternalFile } from "./filePicker";
import type { Unsubscribe } from "./subscription";

export type SharedContent =
  | { kind: "text"; text: string }
  | { kind: "files"; files: ExternalFile[] }
  | { kind: "unreadable" };

export interface ShareReceiver {
  /** Also delivers the share that launched the app, once. */
  onContentShared: (listener: (content: SharedContent) => void) => Unsubscribe;
}
