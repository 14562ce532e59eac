import type { CoreServices } from "@/common/services/coreServices";

export interface QuickNotesService {
  /** Call after writing the notes table from another service. */
  reloadNotes: () => Promise<void>;
}

// TODO: not built yet.
export function createQuickNotesService(
  _services: CoreServices,
): Promise<QuickNotesService> {
  return Promise.resolve({ reloadNotes: () => Promise.resolve() });
}
