import { defineTranslations } from "@/common/i18n/defineTranslations";

export const quickNotesTranslations = defineTranslations({
  en: {
    hint: "Select text in any app and tap Add to QuickNote.",
    paste: "Paste",
    convert: "Convert to trigger",
    deleted_one: "Note deleted",
    deleted_other: "{{count}} notes deleted",
    showMore: "Show the whole note",
    showLess: "Show less",
    empty: {
      title: "No notes yet",
      message:
        "Select text in any app and tap Add to QuickNote, or paste what you copied.",
    },
    illustration: {
      menuItem: "Add to QuickNote",
      selectedText: "Thanks for your order",
    },
    pasteErrors: {
      empty: "Nothing to paste. Copy some text first.",
      repeated: "This text is already your latest note.",
      tooLong:
        "A note holds up to {{maxLength, number}} characters. Copy a shorter part.",
    },
    time: {
      now: "Just now",
      minutes_one: "{{count}} minute ago",
      minutes_other: "{{count}} minutes ago",
      hours_one: "{{count}} hour ago",
      hours_other: "{{count}} hours ago",
      yesterday: "Yesterday",
    },
  },
  es: {
    hint: "Selecciona texto en cualquier app y toca Añadir a QuickNote.",
    paste: "Pegar",
    convert: "Convertir en atajo",
    deleted_one: "Nota eliminada",
    deleted_other: "{{count}} notas eliminadas",
    showMore: "Ver la nota entera",
    showLess: "Ver menos",
    empty: {
      title: "Aún no hay notas",
      message:
        "Selecciona texto en cualquier app y toca Añadir a QuickNote, o pega lo que hayas copiado.",
    },
    illustration: {
      menuItem: "Añadir a QuickNote",
      selectedText: "Gracias por tu pedido",
    },
    pasteErrors: {
      empty: "No hay nada que pegar. Copia un texto primero.",
      repeated: "Este texto ya es tu última nota.",
      tooLong:
        "Una nota admite hasta {{maxLength, number}} caracteres. Copia una parte más corta.",
    },
    time: {
      now: "Ahora mismo",
      minutes_one: "Hace {{count}} minuto",
      minutes_other: "Hace {{count}} minutos",
      hours_one: "Hace {{count}} hora",
      hours_other: "Hace {{count}} horas",
      yesterday: "Ayer",
    },
  },
});
