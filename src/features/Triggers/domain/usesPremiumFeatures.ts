import { hasPrompts } from "@/features/Templates/domain/parseTemplate";

import type { Trigger } from "./models";

/** Whether the trigger has prompts or limited uses, which the free plan ignores. */
export function usesPremiumFeatures({
  remainingUses,
  entries,
}: Pick<Trigger, "remainingUses" | "entries">): boolean {
  return (
    remainingUses !== null ||
    entries.some(
      (entry) =>
        entry.remainingUses !== null ||
        (entry.kind === "text" && hasPrompts(entry.text)),
    )
  );
}
