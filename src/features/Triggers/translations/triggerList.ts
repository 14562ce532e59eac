import { defineTranslations } from "@/common/i18n/defineTranslations";

export const triggerListTranslations = defineTranslations({ en: {}, es: {} });
