import { defineTranslations } from "@/common/i18n/defineTranslations";

export const tryItTranslations = defineTranslations({ en: {}, es: {} });
