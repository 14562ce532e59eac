import { defineTranslations } from "@/common/i18n/defineTranslations";

export const lockTranslations = defineTranslations({ en: {}, es: {} });
