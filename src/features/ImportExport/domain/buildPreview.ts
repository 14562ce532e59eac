import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

import { convertSnippets } from "./convertSnippets";
import {
  findNewEntries,
  getEntryValue,
  type ImportedTrigger,
  truncateCategoryName,
} from "./importedTrigger";
import { inlineEntry, type NestingScope } from "./inlineNesting";
import { mergeVariables } from "./mergeVariables";
import type {
  SkippedSnippet,
  SkipReason,
  SourceFile,
  SourceVariable,
} from "./sourceFile";

export interface Conflict {
  imported: ImportedTrigger;
  stored: Trigger;
}

/** What importing a file would do to a library. */
export interface ImportPreview extends NestingScope {
  added: ImportedTrigger[];
  conflicts: Conflict[];
  skipped: SkippedSnippet[];
  variables: SourceVariable[];
  renamedVariables: ReadonlyMap<string, string>;
  /** Created even when no imported trigger is in them. */
  categories: string[];
}

export function createSkippedSnippet(
  { keyword, entries }: ImportedTrigger,
  reason: SkipReason,
): SkippedSnippet {
  return {
    keyword,
    sourceText: entries.map(getEntryValue).join(" · "),
    reason,
  };
}

/** An earlier import may have stored the entries with their nesting inlined. */
function isAlreadyImported(
  scope: NestingScope,
  { imported, stored }: Conflict,
): boolean {
  const inlinedEntries = findNewEntries(imported.entries, stored).map((entry) =>
    inlineEntry(scope, imported, entry),
  );
  return findNewEntries(inlinedEntries, stored).length === 0;
}

export function buildPreview(
  source: SourceFile,
  state: LibraryState,
  storedVariables: readonly SourceVariable[],
): ImportPreview {
  const { variables, renamedVariables } = mergeVariables(
    source.variables ?? [],
    storedVariables,
  );
  const { triggers, skipped } = convertSnippets(
    source,
    state,
    renamedVariables,
  );

  const scope = { state, fileTriggers: triggers };
  const added: ImportedTrigger[] = [];
  const conflicts: Conflict[] = [];
  for (const imported of triggers.values()) {
    const stored = state.triggersByNormalizedKeyword.get(
      imported.normalizedKeyword,
    );
    if (!stored) added.push(imported);
    else if (isAlreadyImported(scope, { imported, stored }))
      skipped.push(createSkippedSnippet(imported, "alreadyImported"));
    else conflicts.push({ imported, stored });
  }

  const categories = source.categories?.map(truncateCategoryName) ?? [];
  return {
    ...scope,
    added,
    conflicts,
    skipped,
    variables,
    renamedVariables,
    categories,
  };
}
