import type { CoreServices } from "@/common/services/coreServices";
import type { ExpansionService } from "@/features/Expansion/services/expansionService";
import type { PremiumService } from "@/features/Premium/services/premiumService";
import type { QuickNotesService } from "@/features/QuickNotes/services/quickNotesService";
import type { VariablesService } from "@/features/Templates/services/variablesService";
import type { EntryFiles } from "@/features/Triggers/services/entryFiles";
import type { Library } from "@/features/Triggers/services/library";

export interface BackupDependencies extends CoreServices {
  premium: PremiumService;
  variables: VariablesService;
  library: Library;
  entryFiles: EntryFiles;
  expansion: ExpansionService;
  quickNotes: QuickNotesService;
}
