import { defineTranslations } from "@/common/i18n/defineTranslations";

export const shareInTranslations = defineTranslations({
  en: {
    title: "Add to Longhand",
    queued_one: "You shared something else too. It opens after this one.",
    queued_other: "You shared {{count}} more things. They open after this one.",
    removeFile: "Leave out {{fileName}}",
    destination: {
      title: "Where it goes",
      new: "New trigger",
      existing: "Existing trigger",
    },
    label: { title: "Label", hint: "Optional. Shown when you pick an entry" },
    noMatches: "No trigger matches. Try another word, or make a new trigger.",
    moreMatches_one: "{{count}} more trigger. Search to find it.",
    moreMatches_other: "{{count, number}} more triggers. Search to find them.",
    chooseTrigger: "Choose the trigger to add this to",
    useExisting: "You already have {{keyword}}. Add to it or replace an entry",
    changeTrigger: "Change",
    addEntry_one: "Add as a new entry",
    addEntry_other: "Add as {{count}} new entries",
    replaceEntry: "Replace “{{title}}”",
    saved: "Saved to {{keyword}}",
    discard: {
      title: "Discard what you shared?",
      message: "It has not been saved to a trigger.",
    },
    failed: {
      title: "Nothing was added",
      message:
        "Go back to the other app to try again, or to share something else.",
      textEmpty: "The other app shared no text",
      textTooLong: "This text is longer than {{maxLength, number}} characters",
    },
  },
  es: {
    title: "Añadir a Longhand",
    queued_one: "Has compartido algo más. Se abrirá después de esto.",
    queued_other:
      "Has compartido {{count}} cosas más. Se abrirán después de esto.",
    removeFile: "Quitar {{fileName}}",
    destination: {
      title: "Dónde se guarda",
      new: "Nuevo atajo",
      existing: "Atajo existente",
    },
    label: { title: "Etiqueta", hint: "Opcional. Se ve al elegir una entrada" },
    noMatches: "Ningún atajo coincide. Prueba otra palabra o crea uno nuevo.",
    moreMatches_one: "Hay {{count}} atajo más. Usa la búsqueda para verlo.",
    moreMatches_other:
      "Hay {{count, number}} atajos más. Usa la búsqueda para verlos.",
    chooseTrigger: "Elige el atajo al que quieres añadirlo",
    useExisting: "Ya tienes {{keyword}}. Añade o reemplaza una entrada",
    changeTrigger: "Cambiar",
    addEntry_one: "Añadir como entrada nueva",
    addEntry_other: "Añadir como {{count}} entradas nuevas",
    replaceEntry: "Reemplazar «{{title}}»",
    saved: "Guardado en {{keyword}}",
    discard: {
      title: "¿Descartar lo que has compartido?",
      message: "No se ha guardado en ningún atajo.",
    },
    failed: {
      title: "No se ha añadido nada",
      message: "Vuelve a la otra app para reintentarlo o compartir otra cosa.",
      textEmpty: "La otra app no ha compartido ningún texto",
      textTooLong: "Este texto tiene más de {{maxLength, number}} caracteres",
    },
  },
});
