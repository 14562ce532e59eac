import { createSkippedSnippet, type ImportPreview } from "./buildPreview";
import type { ConflictResolution, ImportedTrigger } from "./importedTrigger";
import { inlineNesting } from "./inlineNesting";
import type { ImportSelection } from "./planImport";
import type { SkippedSnippet } from "./sourceFile";

/** `selectedTriggers` are those of `preview.added` that the user keeps. */
export function buildSelection(
  preview: ImportPreview,
  selectedTriggers: ReadonlySet<ImportedTrigger>,
  resolutions: ImportSelection["resolutions"],
): ImportSelection {
  const listResolved = (resolution: ConflictResolution): ImportedTrigger[] =>
    preview.conflicts
      .map(({ imported }) => imported)
      .filter(
        ({ normalizedKeyword }) =>
          resolutions.get(normalizedKeyword) === resolution,
      );
  const writtenTriggers = new Set([
    ...preview.added.filter((trigger) => selectedTriggers.has(trigger)),
    ...listResolved("replace"),
  ]);
  return {
    triggers: [...writtenTriggers, ...listResolved("append")].map((trigger) =>
      inlineNesting(preview, trigger, writtenTriggers),
    ),
    resolutions,
    variables: preview.variables,
    categories: preview.categories,
  };
}

/** Everything in the file that importing `selection` leaves out. */
export function listOmittedSnippets(
  { added, conflicts, skipped }: ImportPreview,
  selection: ImportSelection,
): SkippedSnippet[] {
  const selectedKeywords = new Set(
    selection.triggers.map(({ normalizedKeyword }) => normalizedKeyword),
  );
  const isOmitted = ({ normalizedKeyword }: ImportedTrigger): boolean =>
    !selectedKeywords.has(normalizedKeyword);
  return [
    ...conflicts
      .filter(({ imported }) => isOmitted(imported))
      .map(({ imported }) => createSkippedSnippet(imported, "keptStored")),
    ...skipped,
    // Only a free user can leave an added trigger out.
    ...added
      .filter(isOmitted)
      .map((trigger) => createSkippedSnippet(trigger, "needsPremium")),
  ];
}
