import { defineTranslations } from "@/common/i18n/defineTranslations";

export const editorTranslations = defineTranslations({ en: {}, es: {} });
