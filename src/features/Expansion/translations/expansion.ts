import { defineTranslations } from "@/common/i18n/defineTranslations";

export const expansionTranslations = defineTranslations({ en: {}, es: {} });
