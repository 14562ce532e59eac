import { defineTranslations } from "@/common/i18n/defineTranslations";

export const backupTranslations = defineTranslations({ en: {}, es: {} });
