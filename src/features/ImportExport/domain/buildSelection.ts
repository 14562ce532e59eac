import type { ImportPreview } from "./buildPreview";
import type { ConflictResolution, ImportedTrigger } from "./importedTrigger";
import { inlineNesting } from "./inlineNesting";
import type { ImportSelection } from "./planImport";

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
