import {
  type FreeLimit,
  FreeLimitError,
} from "@/features/Premium/domain/freeLimits";
import type { Platform } from "@/platform/platform";

import type { TriggerDraft } from "../domain/models";
import { planTriggerSave } from "../domain/planTriggerSave";
import { type TriggerErrors, validateTrigger } from "../domain/validateTrigger";
import type { Library } from "./library";

export type SaveTriggerResult =
  | { status: "saved" }
  | { status: "invalid"; errors: TriggerErrors }
  | { status: "limitReached"; limit: FreeLimit };

export async function saveTrigger(
  { library, platform }: { library: Library; platform: Platform },
  draft: TriggerDraft,
): Promise<SaveTriggerResult> {
  const errors = validateTrigger(library.store.getState(), draft);
  if (Object.keys(errors).length > 0) return { status: "invalid", errors };
  try {
    await library.commitChange((state) =>
      planTriggerSave(state, draft, platform.clock.getCurrentTime()),
    );
    return { status: "saved" };
  } catch (error) {
    if (error instanceof FreeLimitError)
      return { status: "limitReached", limit: error.limit };
    throw error;
  }
}
