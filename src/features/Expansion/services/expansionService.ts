import type { Trigger } from "@/features/Triggers/domain/models";
import type { Unsubscribe } from "@/platform/subscription";
import type { TextExpander } from "@/platform/textExpander";

import {
  createPresentationFactory,
  type EngineServices,
  runHandler,
} from "./engineServices";
import { createHelper } from "./helper";
import { addUnstoredTrigger, indexLibrary } from "./indexedLibrary";
import { type RunningEngine, startEngine } from "./startEngine";

const MAX_FIELD_LENGTH = 50_000;
const IN_APP_PERMISSIONS = {
  overlayPermitted: true,
  notificationsEnabled: true,
};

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

/** Sends the service its filters, now and after each change of the settings. */
async function configureService(services: EngineServices): Promise<void> {
  const { settings, platform } = services;
  const sendConfiguration = (): Promise<void> => {
    const { expansionPaused, excludedPackages } = settings.store.getState();
    return platform.textExpander.configureService({
      enabled: !expansionPaused,
      excludedPackages,
      maxFieldLength: MAX_FIELD_LENGTH,
    });
  };
  settings.store.subscribe(() => runHandler(services, sendConfiguration));
  await sendConfiguration();
}

/** The user can change a permission without opening the app, and Android does not announce it. */
function refreshPermissionsPerField(services: EngineServices): void {
  let currentFieldId: number | null = null;
  services.platform.textExpander.addListener("onTextChanged", ({ fieldId }) => {
    if (fieldId === currentFieldId) return;
    currentFieldId = fieldId;
    runHandler(services, services.permissions.refreshStatus);
  });
}

export async function createExpansionService(
  services: EngineServices,
): Promise<ExpansionService> {
  const getLibrary = indexLibrary(services.library);
  const createPresentation = createPresentationFactory(services);
  const { openHelper, takeHelperText } = createHelper(
    services,
    createPresentation,
  );
  const options = { services, getLibrary, createPresentation, openHelper };
  const engines = new Set<RunningEngine>([
    startEngine({
      ...options,
      editor: services.platform.textExpander,
      getPermissions: () => services.permissions.store.getState(),
    }),
  ]);
  refreshPermissionsPerField(services);
  // Events are not buffered, so the engine subscribes before the service starts.
  await configureService(services);

  return {
    attachInAppEditor: (editor, demoTrigger) => {
      const engine = startEngine({
        ...options,
        editor,
        getLibrary: demoTrigger
          ? addUnstoredTrigger(getLibrary, demoTrigger)
          : getLibrary,
        getPermissions: () => IN_APP_PERMISSIONS,
      });
      engines.add(engine);
      return () => {
        engines.delete(engine);
        engine.stop();
      };
    },
    openHelper: () => openHelper(),
    takeHelperText,
    clearUndoLog: () => {
      for (const engine of engines) engine.clearUndoLog();
    },
  };
}
