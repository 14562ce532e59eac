import { createInstance, type i18n } from "i18next";

import { commonTranslations } from "@/common/i18n/translations";
import type { SettingsService } from "@/common/settings/settings";
import { backupTranslations } from "@/features/Backup/translations";
import { expansionTranslations } from "@/features/Expansion/translations/expansion";
import { tryItTranslations } from "@/features/Expansion/translations/tryIt";
import { importExportTranslations } from "@/features/ImportExport/translations";
import { lockTranslations } from "@/features/Lock/translations";
import { onboardingTranslations } from "@/features/Onboarding/translations";
import { permissionsTranslations } from "@/features/Permissions/translations";
import { premiumTranslations } from "@/features/Premium/translations";
import { quickNotesTranslations } from "@/features/QuickNotes/translations";
import { settingsTranslations } from "@/features/Settings/translations";
import { shareInTranslations } from "@/features/ShareIn/translations";
import { templatesTranslations } from "@/features/Templates/translations";
import { editorTranslations } from "@/features/Triggers/translations/editor";
import { triggerListTranslations } from "@/features/Triggers/translations/triggerList";
import { triggersTranslations } from "@/features/Triggers/translations/triggers";
import type { Platform } from "@/platform/platform";

export const NAMESPACES = {
  backup: backupTranslations,
  common: commonTranslations,
  editor: editorTranslations,
  expansion: expansionTranslations,
  importExport: importExportTranslations,
  lock: lockTranslations,
  onboarding: onboardingTranslations,
  permissions: permissionsTranslations,
  premium: premiumTranslations,
  quickNotes: quickNotesTranslations,
  settings: settingsTranslations,
  shareIn: shareInTranslations,
  templates: templatesTranslations,
  triggerList: triggerListTranslations,
  triggers: triggersTranslations,
  tryIt: tryItTranslations,
};

type Namespaces = typeof NAMESPACES;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof Namespaces]: Namespaces[Name]["en"] };
  }
}

function selectResources(language: "en" | "es"): Record<string, object> {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, translations]) => [
      name,
      translations[language],
    ]),
  );
}

/** Creates a translator that follows the language setting and the device. */
export function createI18n(
  platform: Platform,
  settings: SettingsService,
): i18n {
  const getLanguage = (): "en" | "es" => {
    const { language } = settings.store.getState();
    if (language !== "system") return language;
    return platform.getDeviceLocale().languageTag.split("-")[0] === "es"
      ? "es"
      : "en";
  };

  const translator = createInstance();
  // Without `initAsync: false`, i18next waits for a JS timer, which never fires
  // when the accessibility service starts the app.
  void translator.init({
    initAsync: false,
    lng: getLanguage(),
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en: selectResources("en"), es: selectResources("es") },
    interpolation: { escapeValue: false },
  });

  const updateLanguage = (): void => {
    if (getLanguage() !== translator.language)
      void translator.changeLanguage(getLanguage());
  };
  settings.store.subscribe(updateLanguage);
  platform.appLifecycle.onForegroundChanged(updateLanguage);
  return translator;
}
