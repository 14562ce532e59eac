import { findTriggerByKeyword } from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

import type { FakeTextExpander } from "../fakes/fakeTextExpander";
import { addTriggers } from "./buildTrigger";
import { createTestServices, type TestServices } from "./createTestServices";
import {
  createTypingSession,
  type TypingSession,
  type TypingSessionOptions,
} from "./typingSession";

interface TypingTest extends TypingSession {
  services: TestServices;
  textExpander: FakeTextExpander;
  /** The overlays, notifications and share sheet. */
  getScreen: FakeTextExpander["store"]["getState"];
  findTrigger: (keyword: string) => Trigger | undefined;
  advanceTime: (durationMs: number) => Promise<void>;
}

/** The real services with `triggers`, and a user at a field of another app. */
export async function startTypingTest(
  triggers: Trigger[],
  {
    premium = true,
    ...options
  }: TypingSessionOptions & { premium?: boolean } = {},
): Promise<TypingTest> {
  const services = await createTestServices({ premium });
  await addTriggers(services, triggers);
  const { textExpander, clock } = services.platform;
  return {
    ...createTypingSession(services.platform, options),
    services,
    textExpander,
    getScreen: () => textExpander.store.getState(),
    findTrigger: (keyword) =>
      findTriggerByKeyword(services.library.store.getState(), keyword),
    advanceTime: clock.advanceTime,
  };
}
