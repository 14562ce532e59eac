import { defineTranslations } from "@/common/i18n/defineTranslations";

export const onboardingTranslations = defineTranslations({ en: {}, es: {} });
