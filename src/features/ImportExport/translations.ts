import { defineTranslations } from "@/common/i18n/defineTranslations";

export const importExportTranslations = defineTranslations({ en: {}, es: {} });
