import {
  createEventChannel,
  type EventChannel,
} from "@/common/utils/eventChannel";

/** Like a launch intent, an event that has no listener waits for the first one. */
export function createLaunchChannel<Event>(): EventChannel<Event> {
  const channel = createEventChannel<Event>();
  const pendingEvents: Event[] = [];
  let listenerCount = 0;
  return {
    subscribe: (listener) => {
      listenerCount += 1;
      const unsubscribe = channel.subscribe(listener);
      pendingEvents.splice(0).forEach(channel.emit);
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    emit: (event) => {
      if (listenerCount > 0) channel.emit(event);
      else pendingEvents.push(event);
    },
  };
}
