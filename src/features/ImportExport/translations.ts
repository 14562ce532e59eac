import { defineTranslations } from "@/common/i18n/defineTranslations";

import { fileErrorTranslations } from "./translations/fileErrors";
import { previewTranslations } from "./translations/preview";
import { skipReasonTranslations } from "./translations/skipReasons";

export const importExportTranslations = defineTranslations({
  en: {
    title: "Import and export",
    import: {
      title: "Bring your snippets",
      description: "You see everything before it is added.",
      chooseFile: "Choose file",
      sources: "Where to find your file",
    },
    formats: {
      espanso: "espanso",
      textExpander: "TextExpander",
      typingHero: "Typing Hero",
      gboard: "Gboard",
      spreadsheet: "Spreadsheet",
      longhand: "Longhand",
    },
    sources: {
      espanso: "A .yml file from its match folder",
      textExpander: "A snippet group, downloaded as CSV",
      typingHero: "Your snippets, exported as CSV",
      gboard: "The zip that Personal dictionary exports",
      spreadsheet: "A CSV with a keyword and a text column",
    },
    export: {
      title: "Export",
      entryCount_one: "{{count}} entry",
      entryCount_other: "{{count, number}} entries",
      save: "Save as CSV",
      saveDescription: "Your text, links, categories and variables",
      share: "Share as CSV",
      shareDescription: "Send it to a computer or another app",
      empty: "Once you have a text or link entry, you can export it here.",
      omitted_one:
        "{{count}} file entry is left out, because a CSV can't hold it. A backup includes files.",
      omitted_other:
        "{{count, number}} file entries are left out, because a CSV can't hold them. A backup includes files.",
      saved: "Your CSV file is saved",
      overLimit:
        "Exported. To import this file later, split it: it is over 10 MB or 50,000 keywords.",
    },
    preview: previewTranslations.en,
    errors: fileErrorTranslations.en,
    reasons: skipReasonTranslations.en,
  },
  es: {
    title: "Importar y exportar",
    import: {
      title: "Trae tus textos",
      description: "Lo verás todo antes de añadirlo.",
      chooseFile: "Elegir archivo",
      sources: "Dónde está tu archivo",
    },
    formats: {
      espanso: "espanso",
      textExpander: "TextExpander",
      typingHero: "Typing Hero",
      gboard: "Gboard",
      spreadsheet: "Hoja de cálculo",
      longhand: "Longhand",
    },
    sources: {
      espanso: "Un archivo .yml de su carpeta match",
      textExpander: "Un grupo descargado como CSV",
      typingHero: "Tus textos, exportados como CSV",
      gboard: "El zip que exporta el Diccionario personal",
      spreadsheet: "Un CSV con columnas de palabra clave y texto",
    },
    export: {
      title: "Exportar",
      entryCount_one: "{{count}} entrada",
      entryCount_other: "{{count, number}} entradas",
      save: "Guardar como CSV",
      saveDescription: "Tus textos, enlaces, categorías y variables",
      share: "Compartir como CSV",
      shareDescription: "Envíalo a un ordenador o a otra app",
      empty:
        "Cuando tengas una entrada de texto o enlace, podrás exportarla aquí.",
      omitted_one:
        "{{count}} entrada de archivo se queda fuera, porque un CSV no puede guardarla. Una copia de seguridad sí incluye los archivos.",
      omitted_other:
        "{{count, number}} entradas de archivo se quedan fuera, porque un CSV no puede guardarlas. Una copia de seguridad sí incluye los archivos.",
      saved: "Tu archivo CSV está guardado",
      overLimit:
        "Exportado. Para importarlo después, divídelo: supera los 10 MB o las 50.000 palabras clave.",
    },
    preview: previewTranslations.es,
    errors: fileErrorTranslations.es,
    reasons: skipReasonTranslations.es,
  },
});
