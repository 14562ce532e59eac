import type { CoreServices } from "@/common/services/coreServices";
import { selectPalette } from "@/common/theme/palette";
import type { LockService } from "@/features/Lock/services/lockService";
import type { PermissionsService } from "@/features/Permissions/services/permissionsService";
import type { PremiumService } from "@/features/Premium/services/premiumService";
import type { VariablesService } from "@/features/Templates/services/variablesService";
import type { EntryFiles } from "@/features/Triggers/services/entryFiles";
import type { Library } from "@/features/Triggers/services/library";

import type { Presentation } from "../domain/viewModels";

export interface EngineServices extends CoreServices {
  premium: PremiumService;
  permissions: PermissionsService;
  lock: LockService;
  variables: VariablesService;
  library: Library;
  entryFiles: EntryFiles;
}

/** Each call reads the current settings and takes a new `requestId`. */
export type CreatePresentation = () => Presentation;

export function createPresentationFactory({
  platform,
  settings,
  i18n,
  lock,
}: EngineServices): CreatePresentation {
  let requestId = 0;
  return () => {
    const { theme, layout } = settings.store.getState();
    requestId += 1;
    return {
      requestId,
      t: i18n.getFixedT(null, "expansion"),
      language: i18n.language,
      colors: selectPalette(theme, platform.isSystemDark()),
      layout,
      hidesContent: lock.store.getState().lockMode !== "none",
    };
  };
}

/** An uncaught error would stop expansion, so every event handler runs through this. */
export function runHandler(
  { platform }: Pick<EngineServices, "platform">,
  handler: () => unknown,
): void {
  const { reportError } = platform.crashReporter;
  try {
    Promise.resolve(handler()).catch(reportError);
  } catch (error) {
    reportError(error);
  }
}
