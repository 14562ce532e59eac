import type { LibraryState } from "@/features/Triggers/domain/libraryState";
import type { Trigger } from "@/features/Triggers/domain/models";

import { convertSnippets } from "./convertSnippets";
import {
  findNewEntries,
  getEntryValue,
  type ImportedTrigger,
  truncateCategoryName,
} from "./importedTrigger";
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
export interface ImportPreview {
  /** The library that the file was compared with. */
  state: LibraryState;
  /** Every trigger of the file, by normalized keyword. */
  fileTriggers: ReadonlyMap<string, ImportedTrigger>;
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

  const added: ImportedTrigger[] = [];
  const conflicts: Conflict[] = [];
  for (const imported of triggers.values()) {
    const { normalizedKeyword, entries } = imported;
    const stored = state.triggersByNormalizedKeyword.get(normalizedKeyword);
    if (!stored) added.push(imported);
    else if (findNewEntries(entries, stored).length > 0)
      conflicts.push({ imported, stored });
    else skipped.push(createSkippedSnippet(imported, "alreadyImported"));
  }

  const categories = source.categories?.map(truncateCategoryName) ?? [];
  return {
    state,
    fileTriggers: triggers,
    added,
    conflicts,
    skipped,
    variables,
    renamedVariables,
    categories,
  };
}
