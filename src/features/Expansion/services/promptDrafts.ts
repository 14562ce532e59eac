import type { Clock } from "@/platform/clock";

import type { Answers } from "../domain/prompts";

const DRAFT_TIMEOUT_MS = 2 * 60 * 1000;

/** Unconfirmed answers by trigger, so that the user can leave to copy a value. */
export interface PromptDrafts {
  getAnswers: (triggerId: string) => Answers | undefined;
  /** Resolves once the answers have expired and left memory. */
  retainAnswers: (triggerId: string, answers: Answers) => Promise<void>;
  deleteAnswers: (triggerId: string) => void;
}

export function createPromptDrafts(clock: Clock): PromptDrafts {
  const drafts = new Map<string, { answers: Answers; expiresAt: number }>();
  return {
    getAnswers: (triggerId) => {
      const draft = drafts.get(triggerId);
      // A delay does not advance while the device sleeps; this clock does.
      return draft && clock.getElapsedRealtime() < draft.expiresAt
        ? draft.answers
        : undefined;
    },
    retainAnswers: async (triggerId, answers) => {
      const expiresAt = clock.getElapsedRealtime() + DRAFT_TIMEOUT_MS;
      const draft = { answers, expiresAt };
      drafts.set(triggerId, draft);
      await clock.waitForDelay(DRAFT_TIMEOUT_MS);
      if (drafts.get(triggerId) === draft) drafts.delete(triggerId);
    },
    deleteAnswers: (triggerId) => {
      drafts.delete(triggerId);
    },
  };
}
