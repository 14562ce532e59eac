import { defineTranslations } from "@/common/i18n/defineTranslations";

export const quickNotesTranslations = defineTranslations({ en: {}, es: {} });
