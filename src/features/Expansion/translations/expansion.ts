import { defineTranslations } from "@/common/i18n/defineTranslations";

export const expansionTranslations = defineTranslations({
  en: {
    close: "Close",
    chooseEntry: "Choose an entry",
    chooseEntryFor: "Choose an entry for {{keyword}}",
    entryNumber: "Entry {{number}}",
    prompts: {
      subtitle: "Fill in the blanks",
      cancel: "Cancel",
      confirm: "Confirm",
    },
    helper: {
      title: "Helper",
      subtitle: "Type here, then copy",
      field: "Text",
      copy: "Copy",
    },
    messages: {
      editFailed: {
        title: "{{keyword}} couldn't be expanded here",
        body: "Tap to open the text in the helper, then copy and paste it.",
      },
      fileEditFailed: {
        title: "{{keyword}} couldn't be expanded here",
        body: "Tap to share the file anyway.",
      },
      fileMissing: {
        title: "The file of {{keyword}} is missing",
        body: "Open the trigger in Longhand and choose the file again.",
      },
      tooLarge: {
        title: "{{keyword}} is too long to expand",
        body: "A result can have up to 200,000 characters and 10,000 placeholders. Shorten it, or the triggers it includes.",
      },
      promptsEmpty: {
        title: "The blanks in {{keyword}} were left empty",
        body: "Fill-in templates need Premium. Check the text before you send it.",
      },
    },
  },
  es: {
    close: "Cerrar",
    chooseEntry: "Elige una entrada",
    chooseEntryFor: "Elige una entrada para {{keyword}}",
    entryNumber: "Entrada {{number}}",
    prompts: {
      subtitle: "Rellena los campos",
      cancel: "Cancelar",
      confirm: "Confirmar",
    },
    helper: {
      title: "Ayudante",
      subtitle: "Escribe aquí y copia",
      field: "Texto",
      copy: "Copiar",
    },
    messages: {
      editFailed: {
        title: "No se pudo expandir {{keyword}} aquí",
        body: "Toca para abrir el texto en el ayudante; luego cópialo y pégalo.",
      },
      fileEditFailed: {
        title: "No se pudo expandir {{keyword}} aquí",
        body: "Toca para compartir el archivo de todos modos.",
      },
      fileMissing: {
        title: "Falta el archivo de {{keyword}}",
        body: "Abre el atajo en Longhand y vuelve a elegir el archivo.",
      },
      tooLarge: {
        title: "{{keyword}} es demasiado largo para expandirlo",
        body: "El resultado admite hasta 200.000 caracteres y 10.000 marcadores. Acórtalo, o acorta los atajos que incluye.",
      },
      promptsEmpty: {
        title: "Los campos de {{keyword}} quedaron vacíos",
        body: "Las plantillas requieren Premium. Revisa el texto antes de enviarlo.",
      },
    },
  },
});
