import {
  exceedsFreeLimit,
  FREE_TRIGGER_LIMIT,
} from "@/features/Premium/domain/freeLimits";
import { collectPrompts } from "@/features/Templates/domain/flattenTemplate";

import type { Conflict, ImportPreview } from "./buildPreview";
import {
  type ConflictResolution,
  findNewEntries,
  type ImportedTrigger,
} from "./importedTrigger";
import { flattenEntry } from "./inlineNesting";

/** What the free plan lets a user import from one preview. */
export interface FreePlanRules {
  /** How many triggers can still be added. */
  availableCount: number;
  /** The first added triggers that fit. */
  defaultSelection: ReadonlySet<ImportedTrigger>;
  allowsTrigger: (trigger: ImportedTrigger) => boolean;
  allowsResolution: (
    conflict: Conflict,
    resolution: ConflictResolution,
  ) => boolean;
}

export function createFreePlanRules(preview: ImportPreview): FreePlanRules {
  const { added, state } = preview;
  const hasPrompts = (trigger: ImportedTrigger): boolean =>
    trigger.entries.some(
      (entry) =>
        collectPrompts(flattenEntry(preview, trigger, entry)).length > 0,
    );
  const allowsTrigger = (trigger: ImportedTrigger): boolean =>
    !exceedsFreeLimit("entryLimit", 0, trigger.entries.length) &&
    !hasPrompts(trigger);

  const availableCount = Math.max(0, FREE_TRIGGER_LIMIT - state.triggers.size);
  const defaultSelection = new Set<ImportedTrigger>();
  for (const trigger of added) {
    if (defaultSelection.size === availableCount) break;
    if (allowsTrigger(trigger)) defaultSelection.add(trigger);
  }

  return {
    availableCount,
    defaultSelection,
    allowsTrigger,
    allowsResolution: ({ imported, stored }, resolution) => {
      if (resolution === "skip") return true;
      const storedCount = stored.entries.length;
      const nextCount =
        resolution === "replace"
          ? imported.entries.length
          : storedCount + findNewEntries(imported.entries, stored).length;
      return (
        !exceedsFreeLimit("entryLimit", storedCount, nextCount) &&
        !hasPrompts(imported)
      );
    },
  };
}
