import { openDatabase } from "@/common/database/database";
import { createFeedback } from "@/common/feedback/feedback";
import type { CoreServices } from "@/common/services/coreServices";
import type { Services } from "@/common/services/useServices";
import { createSettingsService } from "@/common/settings/settings";
import {
  type BackupService,
  createBackupService,
} from "@/features/Backup/services/backupService";
import {
  createExpansionService,
  type ExpansionService,
} from "@/features/Expansion/services/expansionService";
import {
  createImportService,
  type ImportService,
} from "@/features/ImportExport/services/importService";
import {
  createLockService,
  type LockService,
} from "@/features/Lock/services/lockService";
import {
  createPermissionsService,
  type PermissionsService,
} from "@/features/Permissions/services/permissionsService";
import {
  createPremiumService,
  type PremiumService,
} from "@/features/Premium/services/premiumService";
import {
  createQuickNotesService,
  type QuickNotesService,
} from "@/features/QuickNotes/services/quickNotesService";
import {
  createShareInService,
  type ShareInService,
} from "@/features/ShareIn/services/shareInService";
import {
  createVariablesService,
  type VariablesService,
} from "@/features/Templates/services/variablesService";
import {
  createEntryFiles,
  type EntryFiles,
} from "@/features/Triggers/services/entryFiles";
import { startFileCleanup } from "@/features/Triggers/services/fileCleanup";
import {
  createLibrary,
  type Library,
} from "@/features/Triggers/services/library";
import {
  createTriggerDraftStore,
  type TriggerDraftStore,
} from "@/features/Triggers/services/triggerDraftStore";
import type { Platform } from "@/platform/platform";

import { createI18n } from "./i18n";

declare module "@/common/services/useServices" {
  interface Services extends CoreServices {
    premium: PremiumService;
    permissions: PermissionsService;
    lock: LockService;
    variables: VariablesService;
    library: Library;
    entryFiles: EntryFiles;
    triggerDraft: TriggerDraftStore;
    expansion: ExpansionService;
    quickNotes: QuickNotesService;
    shareIn: ShareInService;
    importer: ImportService;
    backup: BackupService;
  }
}

/** The services that cannot fail to start, so that a failure can be shown. */
export type ShellServices = Omit<CoreServices, "database">;

export function createShellServices(platform: Platform): ShellServices {
  const settings = createSettingsService(platform.keyValueStorage);
  const i18n = createI18n(platform, settings);
  return {
    platform,
    settings,
    i18n,
    feedback: createFeedback(i18n, platform.crashReporter),
  };
}

/** Opens the database and creates each feature's services from those below it. */
export async function createServices(shell: ShellServices): Promise<Services> {
  await shell.settings.load();
  const core = {
    ...shell,
    database: await openDatabase(await shell.platform.openSqlConnection()),
  };

  const [premium, permissions, lock, variables] = await Promise.all([
    createPremiumService(core),
    createPermissionsService(core),
    createLockService(core),
    createVariablesService(core),
  ]);
  const library = await createLibrary({ ...core, premium });
  const libraryServices = {
    ...core,
    premium,
    permissions,
    lock,
    variables,
    library,
    entryFiles: createEntryFiles(core),
  };

  const quickNotes = await createQuickNotesService(libraryServices);
  const expansion = await createExpansionService(libraryServices);
  const backup = await createBackupService({
    ...libraryServices,
    expansion,
    quickNotes,
  });
  startFileCleanup(libraryServices);

  return {
    ...libraryServices,
    triggerDraft: createTriggerDraftStore(),
    expansion,
    quickNotes,
    shareIn: createShareInService(libraryServices),
    importer: createImportService(libraryServices),
    backup,
  };
}
