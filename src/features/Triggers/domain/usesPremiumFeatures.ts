import { flattenTemplate } from "@/features/Templates/domain/flattenTemplate";

import type { LibraryState } from "./libraryState";
import type { Entry, Trigger } from "./models";
import { getTemplateSource, resolveReference } from "./references";

/**
 * Whether the trigger has what the free plan ignores: limited uses, or prompts
 * of its own or of a nested trigger.
 */
export function usesPremiumFeatures(
  state: LibraryState,
  { remainingUses, entries }: Pick<Trigger, "remainingUses" | "entries">,
): boolean {
  const hasPrompts = (entry: Entry): boolean => {
    // No trigger id is needed: a self-reference repeats only its own prompts.
    const source = getTemplateSource("", entry);
    const template =
      source &&
      flattenTemplate(source, (reference) =>
        resolveReference(state, reference),
      );
    return template?.segments.some(({ type }) => type === "prompt") ?? false;
  };
  return (
    remainingUses !== null ||
    entries.some((entry) => entry.remainingUses !== null || hasPrompts(entry))
  );
}
