import { normalizeKeyword } from "@/common/utils/text";
import {
  flattenTemplate,
  type TemplateSource,
} from "@/features/Templates/domain/flattenTemplate";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import type { FlatSegment } from "@/features/Templates/domain/segments";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import { resolveReference } from "@/features/Triggers/domain/references";

import { buildTemplate } from "./buildTemplate";
import {
  getEntryValue,
  type ImportedEntry,
  type ImportedTrigger,
} from "./importedTrigger";
import { SkipError } from "./sourceFile";

/** The triggers that a reference in an imported entry can name. */
export interface NestingScope {
  /** Every trigger of the file, by normalized keyword. */
  fileTriggers: ReadonlyMap<string, ImportedTrigger>;
  /** The library that the file is compared with. */
  state: LibraryState;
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

function findFileTrigger(
  { fileTriggers, state }: NestingScope,
  reference: string,
): ImportedTrigger | undefined {
  return (
    fileTriggers.get(normalizeKeyword(reference)) ??
    fileTriggers.get(normalizeKeyword(state.prefix + reference))
  );
}

/** Inlines nested triggers, preferring the file's to the library's. */
export function flattenEntry(
  scope: NestingScope,
  trigger: ImportedTrigger,
  entry: ImportedEntry,
): FlatSegment[] {
  const template = flattenTemplate(getSource(trigger, entry), (reference) => {
    const nested = findFileTrigger(scope, reference);
    return nested?.entries[0]
      ? getSource(nested, nested.entries[0])
      : resolveReference(scope.state, reference);
  });
  return template?.segments ?? [];
}

// A substring test, which spares parsing most of a large file.
function hasReference({ text }: { text: string }): boolean {
  return text.includes("{trigger:");
}

/** Returns `entry` itself when it nests nothing, or cannot be written inlined. */
export function inlineEntry(
  scope: NestingScope,
  trigger: ImportedTrigger,
  entry: ImportedEntry,
): ImportedEntry {
  if (entry.kind !== "text" || !hasReference(entry)) return entry;
  try {
    const text = buildTemplate(flattenEntry(scope, trigger, entry));
    return text === "" ? entry : { ...entry, text };
  } catch (error) {
    if (error instanceof SkipError) return entry;
    throw error;
  }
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
  scope: NestingScope,
  trigger: ImportedTrigger,
  writtenTriggers: ReadonlySet<ImportedTrigger>,
): ImportedTrigger {
  const needsInlining = (entry: ImportedEntry): boolean =>
    entry.kind === "text" &&
    hasReference(entry) &&
    parseTemplate(entry.text).some((segment) => {
      const nested =
        segment.type === "trigger" && findFileTrigger(scope, segment.reference);
      return (
        nested &&
        !writtenTriggers.has(nested) &&
        !hasStoredFirstEntry(scope.state, nested)
      );
    });

  const entries = trigger.entries.map((entry) =>
    needsInlining(entry) ? inlineEntry(scope, trigger, entry) : entry,
  );
  return { ...trigger, entries };
}
