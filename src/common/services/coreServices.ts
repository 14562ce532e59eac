import type { i18n } from "i18next";

import type { Database } from "@/common/database/database";
import type { Feedback } from "@/common/feedback/feedback";
import type { SettingsService } from "@/common/settings/settings";
import type { Platform } from "@/platform/platform";

/** What every feature's services may depend on. */
export interface CoreServices {
  platform: Platform;
  database: Database;
  settings: SettingsService;
  i18n: i18n;
  feedback: Feedback;
}
