import { defineTranslations } from "@/common/i18n/defineTranslations";

export const settingsTranslations = defineTranslations({ en: {}, es: {} });
