import { defineTranslations } from "@/common/i18n/defineTranslations";

import { en } from "./locales/en";
import { es } from "./locales/es";

export const backupTranslations = defineTranslations({ en, es });
