import { defineTranslations } from "@/common/i18n/defineTranslations";

export const templatesTranslations = defineTranslations({ en: {}, es: {} });
