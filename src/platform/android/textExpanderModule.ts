import { requireNativeModule } from "expo";

import type { Clock } from "../clock";
import type { SystemAccess, SystemStatus } from "../systemAccess";
import type { TextExpander, TextExpanderEvents } from "../textExpander";

interface TextExpanderModuleEvents extends TextExpanderEvents {
  onStatusChanged: SystemStatus;
}

/** The JavaScript interface of `TextExpanderModule.kt`. */
interface TextExpanderModule
  extends
    Omit<TextExpander, "addListener">,
    Omit<SystemAccess, "onStatusChanged" | "requestNotificationPermission">,
    Omit<Clock, "getCurrentTime"> {
  addListener: <Name extends keyof TextExpanderModuleEvents>(
    name: Name,
    listener: (event: TextExpanderModuleEvents[Name]) => void,
  ) => { remove: () => void };
  renderPdfThumbnail: (uri: string) => Promise<string | null>;
  canDecodeImage: (uri: string) => Promise<boolean>;
}

export function getTextExpanderModule(): TextExpanderModule {
  return requireNativeModule<TextExpanderModule>("TextExpander");
}
