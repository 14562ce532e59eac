import { defineTranslations } from "@/common/i18n/defineTranslations";

export const premiumTranslations = defineTranslations({
  en: { badge: "Premium" },
  es: { badge: "Premium" },
});
