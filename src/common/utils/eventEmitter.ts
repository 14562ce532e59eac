import type { Unsubscribe } from "@/platform/subscription";

import { createEventChannel, type EventChannel } from "./eventChannel";

interface EventEmitter<Events> {
  addListener: <Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ) => Unsubscribe;
  emit: <Name extends keyof Events>(name: Name, event: Events[Name]) => void;
}

/** One `EventChannel` per key of `Events`. */
export function createEventEmitter<Events>(): EventEmitter<Events> {
  const channels: { [Name in keyof Events]?: EventChannel<Events[Name]> } = {};
  return {
    addListener: (name, listener) =>
      (channels[name] ??= createEventChannel()).subscribe(listener),
    emit: (name, event) => channels[name]?.emit(event),
  };
}
