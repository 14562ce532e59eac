import { defineTranslations } from "@/common/i18n/defineTranslations";

export const tryItTranslations = defineTranslations({
  en: {
    title: "Try it",
    message: "Message",
    send: "Send",
    undoHint: "Backspace right after an expansion undoes it.",
    intro: {
      title: "See your triggers expand",
      message:
        "Type {{prefix}} or tap a keyword below. Nothing you send here leaves this screen.",
    },
    empty: {
      title: "Nothing to try yet",
      message: "Create a trigger, then type its keyword here.",
      action: "Create a trigger",
    },
  },
  es: {
    title: "Probar",
    message: "Mensaje",
    send: "Enviar",
    undoHint: "Pulsa Borrar tras una expansión para deshacerla.",
    intro: {
      title: "Prueba tus atajos",
      message:
        "Escribe {{prefix}} o toca una palabra clave. Nada de lo que envíes sale de esta pantalla.",
    },
    empty: {
      title: "Aún no hay nada que probar",
      message: "Crea un atajo y escribe aquí su palabra clave.",
      action: "Crear un atajo",
    },
  },
});
