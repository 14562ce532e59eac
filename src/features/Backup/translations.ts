import { defineTranslations } from "@/common/i18n/defineTranslations";

import { en } from "./translations/en";
import { es } from "./translations/es";

export const backupTranslations = defineTranslations({ en, es });
