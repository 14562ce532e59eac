import type { LibraryState } from "./libraryState";
import { isFileEntry, type Trigger } from "./models";

/** The triggers that `{trigger:k}` can name and get text from, most used first. */
export function listInsertableTriggers(
  state: LibraryState,
  excludedId: string,
): Trigger[] {
  return [...state.triggers.values()]
    .filter(
      ({ id, keyword, entries: [firstEntry] }) =>
        id !== excludedId &&
        !keyword.includes("}") &&
        firstEntry &&
        !isFileEntry(firstEntry),
    )
    .sort((first, second) => second.useCount - first.useCount);
}
