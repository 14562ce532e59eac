import type { Entry } from "@/features/Triggers/domain/models";

import type { ImportedTrigger } from "../domain/importedTrigger";

/** Adapts entries that are not stored yet to the library's components. */
export function createDisplayedEntries({ entries }: ImportedTrigger): Entry[] {
  return entries.map((entry) => ({ ...entry, id: "", remainingUses: null }));
}
