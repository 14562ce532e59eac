import type { TextChangedEvent } from "@/platform/textExpander";

import type { TextChange } from "../domain/textChange";

/** The field events that arrive while an edit is under way. */
export interface EventBacklog {
  /** Oldest first. The edit removes those that it accounts for. */
  events: TextChangedEvent[];
  /** Those that it has removed, oldest first. */
  removedEvents: TextChangedEvent[];
  /** The user's last change among the removed events. */
  lastUserChange: TextChange | null;
  lostFieldIds: Set<number>;
  /** Ends the edit's current wait for an event. */
  notifyWaiter: () => void;
}

export function createEventBacklog(): EventBacklog {
  return {
    events: [],
    removedEvents: [],
    lastUserChange: null,
    lostFieldIds: new Set(),
    notifyWaiter: () => undefined,
  };
}

/** Yields the leading events of `fieldId`, removing each one as it does. */
export function* takeEvents(
  { events, removedEvents }: EventBacklog,
  fieldId: number,
): Generator<TextChangedEvent> {
  for (let event = events[0]; event?.fieldId === fieldId; event = events[0]) {
    events.shift();
    removedEvents.push(event);
    yield event;
  }
}

/** Resolves to true on the next event, or to false once `timeout` resolves. */
export function waitForEvent(
  backlog: EventBacklog,
  timeout: Promise<void>,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    backlog.notifyWaiter = () => resolve(true);
    timeout.then(() => resolve(false), reject);
  });
}

export function recordUserChange(
  backlog: EventBacklog,
  change: TextChange,
): void {
  if (change.text !== change.beforeText) backlog.lastUserChange = change;
}
