import { defineTranslations } from "@/common/i18n/defineTranslations";

export const shareInTranslations = defineTranslations({ en: {}, es: {} });
