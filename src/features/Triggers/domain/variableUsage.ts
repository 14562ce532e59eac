import { normalizeKeyword } from "@/common/utils/text";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import { replaceTokens } from "@/features/Templates/domain/writeTemplate";

import type { LibraryChange, LibraryState } from "./libraryState";
import type { Entry, Trigger } from "./models";

function listVariableNames({ entries }: Trigger): string[] {
  return entries.flatMap((entry) =>
    // The substring test spares parsing most of a large library.
    entry.kind === "text" && entry.text.includes("{var:")
      ? parseTemplate(entry.text).flatMap((segment) =>
          segment.type === "variable" ? [normalizeKeyword(segment.name)] : [],
        )
      : [],
  );
}

/** The number of triggers that use each variable, by normalized name. */
export function countVariableUsage(
  triggers: Iterable<Trigger>,
): Map<string, number> {
  const usageCounts = new Map<string, number>();
  for (const trigger of triggers) {
    for (const name of new Set(listVariableNames(trigger)))
      usageCounts.set(name, (usageCounts.get(name) ?? 0) + 1);
  }
  return usageCounts;
}

/** Rewrites each `{var:oldName}` of the library as `{var:newName}`. */
export function planVariableRename(
  state: LibraryState,
  oldName: string,
  newName: string,
): LibraryChange {
  const normalizedName = normalizeKeyword(oldName);
  const rewriteEntry = (entry: Entry): Entry => {
    if (entry.kind !== "text") return entry;
    const text = replaceTokens(entry.text, (token) =>
      token.type === "variable" &&
      normalizeKeyword(token.name) === normalizedName
        ? { type: "variable", name: newName }
        : null,
    );
    return { ...entry, text };
  };
  return {
    savedTriggers: [...state.triggers.values()]
      .filter((trigger) => listVariableNames(trigger).includes(normalizedName))
      .map((trigger) => ({
        ...trigger,
        entries: trigger.entries.map(rewriteEntry),
      })),
  };
}
