import type { CoreServices } from "@/common/services/coreServices";
import type { Trigger } from "@/features/Triggers/domain/models";
import type { Unsubscribe } from "@/platform/subscription";
import type { TextExpander } from "@/platform/textExpander";

export interface ExpansionService {
  /**
   * Runs the engine on a field inside the app until the result is called.
   * Permissions and the pause setting do not apply there. `demoTrigger` also
   * expands, and is never stored.
   */
  attachInAppEditor: (
    editor: TextExpander,
    demoTrigger?: Trigger,
  ) => Unsubscribe;
  /** Shows the helper, or opens the Try it screen where no overlay can be shown. */
  openHelper: () => Promise<void>;
  /** The text of a helper that could not be shown, once; otherwise null. */
  takeHelperText: () => string | null;
  /** Forgets the last expansion, so that Backspace cannot undo it. */
  clearUndoLog: () => void;
}

// TODO: not built yet.
export function createExpansionService(
  _services: CoreServices,
): Promise<ExpansionService> {
  return Promise.resolve({
    attachInAppEditor: () => () => undefined,
    openHelper: () => Promise.resolve(),
    takeHelperText: () => null,
    clearUndoLog: () => undefined,
  });
}
