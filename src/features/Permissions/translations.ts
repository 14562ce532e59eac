import { defineTranslations } from "@/common/i18n/defineTranslations";

export const permissionsTranslations = defineTranslations({ en: {}, es: {} });
