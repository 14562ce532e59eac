import { normalizeKeyword } from "@/common/utils/text";
import {
  flattenTemplate,
  type TemplateSource,
} from "@/features/Templates/domain/flattenTemplate";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import type { FlatSegment } from "@/features/Templates/domain/segments";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import { resolveReference } from "@/features/Triggers/domain/references";

import type { ImportPreview } from "./buildPreview";
import { buildTemplate } from "./buildTemplate";
import {
  getEntryValue,
  type ImportedEntry,
  type ImportedTrigger,
} from "./importedTrigger";
import { SkipError } from "./sourceFile";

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

function findFileTrigger(
  { fileTriggers, state }: ImportPreview,
  reference: string,
): ImportedTrigger | undefined {
  return (
    fileTriggers.get(normalizeKeyword(reference)) ??
    fileTriggers.get(normalizeKeyword(state.prefix + reference))
  );
}

/** Inlines nested triggers, preferring the file's to the library's. */
export function flattenEntry(
  preview: ImportPreview,
  trigger: ImportedTrigger,
  entry: ImportedEntry,
): FlatSegment[] {
  const template = flattenTemplate(getSource(trigger, entry), (reference) => {
    const nested = findFileTrigger(preview, reference);
    return nested?.entries[0]
      ? getSource(nested, nested.entries[0])
      : resolveReference(preview.state, reference);
  });
  return template?.segments ?? [];
}

function hasStoredFirstEntry(
  state: LibraryState,
  { keyword, entries: [firstEntry] }: ImportedTrigger,
): boolean {
  const storedText = resolveReference(state, keyword)?.text;
  return firstEntry !== undefined && storedText === getEntryValue(firstEntry);
}

/**
 * Copies in the text of nested triggers where a reference would insert something
 * else: the nested trigger is not one of `writtenTriggers`, which the import
 * stores whole, and the library has no such trigger or another first entry.
 */
export function inlineNesting(
  preview: ImportPreview,
  trigger: ImportedTrigger,
  writtenTriggers: ReadonlySet<ImportedTrigger>,
): ImportedTrigger {
  const needsInlining = (text: string): boolean =>
    // The substring test spares parsing most of a large file.
    text.includes("{trigger:") &&
    parseTemplate(text).some((segment) => {
      const nested =
        segment.type === "trigger" &&
        findFileTrigger(preview, segment.reference);
      return (
        nested &&
        !writtenTriggers.has(nested) &&
        !hasStoredFirstEntry(preview.state, nested)
      );
    });

  const entries = trigger.entries.map((entry) => {
    if (entry.kind !== "text" || !needsInlining(entry.text)) return entry;
    try {
      const text = buildTemplate(flattenEntry(preview, trigger, entry));
      return text === "" ? entry : { ...entry, text };
    } catch (error) {
      if (error instanceof SkipError) return entry;
      throw error;
    }
  });
  return { ...trigger, entries };
}
