import { defineTranslations } from "@/common/i18n/defineTranslations";

export const templatesTranslations = defineTranslations({
  en: { tokens: { date: "Date", time: "Time", cursor: "Cursor" } },
  es: { tokens: { date: "Fecha", time: "Hora", cursor: "Cursor" } },
});
