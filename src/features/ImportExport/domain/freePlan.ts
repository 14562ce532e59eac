import { normalizeKeyword } from "@/common/utils/text";
import {
  exceedsFreeLimit,
  FREE_TRIGGER_LIMIT,
} from "@/features/Premium/domain/freeLimits";
import {
  collectPrompts,
  flattenTemplate,
  type TemplateSource,
} from "@/features/Templates/domain/flattenTemplate";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import type { FlatSegment } from "@/features/Templates/domain/segments";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import { resolveReference } from "@/features/Triggers/domain/references";

import type { Conflict, ImportPreview } from "./buildPreview";
import { buildTemplate } from "./buildTemplate";
import {
  type ConflictResolution,
  findNewEntries,
  getEntryValue,
  type ImportedEntry,
  type ImportedTrigger,
} from "./importedTrigger";
import { SkipError } from "./sourceFile";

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
  /** Copies in the text of nested triggers that are not in `selection`. */
  inlineUnselected: (
    trigger: ImportedTrigger,
    selection: ReadonlySet<ImportedTrigger>,
  ) => ImportedTrigger;
}

function getSource(
  { normalizedKeyword }: ImportedTrigger,
  entry: ImportedEntry,
): TemplateSource {
  return {
    triggerId: normalizedKeyword,
    text: getEntryValue(entry),
    isLiteral: entry.kind === "link",
  };
}

export function createFreePlanRules(
  { added }: ImportPreview,
  state: LibraryState,
): FreePlanRules {
  const addedByKeyword = new Map(
    added.map((trigger) => [trigger.normalizedKeyword, trigger]),
  );
  const findAddedTrigger = (reference: string): ImportedTrigger | undefined =>
    addedByKeyword.get(normalizeKeyword(reference)) ??
    addedByKeyword.get(normalizeKeyword(state.prefix + reference));

  const flattenEntry = (
    trigger: ImportedTrigger,
    entry: ImportedEntry,
  ): FlatSegment[] | undefined =>
    flattenTemplate(getSource(trigger, entry), (reference) => {
      const nested = findAddedTrigger(reference);
      return nested?.entries[0]
        ? getSource(nested, nested.entries[0])
        : resolveReference(state, reference);
    })?.segments;

  const hasPrompts = (trigger: ImportedTrigger): boolean =>
    trigger.entries.some(
      (entry) => collectPrompts(flattenEntry(trigger, entry) ?? []).length > 0,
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
    inlineUnselected: (trigger, selection) => {
      const nestsUnselected = (text: string): boolean =>
        parseTemplate(text).some((segment) => {
          const nested =
            segment.type === "trigger" && findAddedTrigger(segment.reference);
          return nested && !selection.has(nested);
        });
      const entries = trigger.entries.map((entry) => {
        if (entry.kind !== "text" || !nestsUnselected(entry.text)) return entry;
        try {
          const text = buildTemplate(flattenEntry(trigger, entry) ?? []);
          return text === "" ? entry : { ...entry, text };
        } catch (error) {
          if (error instanceof SkipError) return entry;
          throw error;
        }
      });
      return { ...trigger, entries };
    },
  };
}
