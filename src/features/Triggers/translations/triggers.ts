import { defineTranslations } from "@/common/i18n/defineTranslations";

export const triggersTranslations = defineTranslations({
  en: {
    entryCount_one: "{{count}} entry",
    entryCount_other: "{{count}} entries",
    triggerCount_one: "{{count}} trigger",
    triggerCount_other: "{{count, number}} triggers",
    usesLeft_one: "{{count}} use left",
    usesLeft_other: "{{count}} uses left",
    keyword: {
      label: "Keyword",
      hint: "Type this in any app",
      errors: {
        missingPrefix: "Start the keyword with {{prefix}}",
        empty: "Add at least one character after {{prefix}}",
        whitespace: "A keyword can't contain spaces",
        tooLong: "Use at most {{maxLength}} characters",
        taken: "Another trigger has this keyword",
        notReferenceable:
          "Other triggers include this one, so its keyword can't contain }",
      },
    },
    fileErrors: {
      tooLarge: "This file is larger than 25 MB",
      unreadable: "File could not be read",
      storageFull: "There is no room for this file. Free some storage first.",
    },
    category: {
      title: "Category",
      none: "No category",
      create: "New category",
      rename: "Rename category",
      name: "Name",
      errors: {
        empty: "Enter a name",
        tooLong: "Use at most {{maxLength}} characters",
        taken: "You already have a category with this name",
      },
    },
    deletion: {
      title_one: "Delete {{keyword}}?",
      title_other: "Delete {{count, number}} triggers?",
      message_one: "Its entries go with it. This can't be undone.",
      message_other: "Their entries go with them. This can't be undone.",
      references_one:
        "It is used in {{keywords}}, where that part will be empty.",
      references_other:
        "It is used in {{count}} triggers, where that part will be empty: {{keywords}}",
    },
  },
  es: {
    entryCount_one: "{{count}} entrada",
    entryCount_other: "{{count}} entradas",
    triggerCount_one: "{{count}} atajo",
    triggerCount_other: "{{count, number}} atajos",
    usesLeft_one: "Queda {{count}} uso",
    usesLeft_other: "Quedan {{count}} usos",
    keyword: {
      label: "Palabra clave",
      hint: "Escríbela en cualquier app",
      errors: {
        missingPrefix: "La palabra clave debe empezar por {{prefix}}",
        empty: "Añade al menos un carácter después de {{prefix}}",
        whitespace: "La palabra clave no puede tener espacios",
        tooLong: "Usa {{maxLength}} caracteres como máximo",
        taken: "Otro atajo ya usa esta palabra clave",
        notReferenceable:
          "Otros atajos incluyen este, así que no puede contener }",
      },
    },
    fileErrors: {
      tooLarge: "Este archivo ocupa más de 25 MB",
      unreadable: "No se pudo leer el archivo",
      storageFull: "No hay espacio para este archivo. Libera espacio primero.",
    },
    category: {
      title: "Categoría",
      none: "Sin categoría",
      create: "Nueva categoría",
      rename: "Renombrar categoría",
      name: "Nombre",
      errors: {
        empty: "Escribe un nombre",
        tooLong: "Usa {{maxLength}} caracteres como máximo",
        taken: "Ya tienes una categoría con este nombre",
      },
    },
    deletion: {
      title_one: "¿Eliminar {{keyword}}?",
      title_other: "¿Eliminar {{count, number}} atajos?",
      message_one: "También se eliminan sus entradas. No se puede deshacer.",
      message_other: "También se eliminan sus entradas. No se puede deshacer.",
      references_one: "Se usa en {{keywords}}, donde esa parte quedará vacía.",
      references_other:
        "Se usa en {{count}} atajos, donde esa parte quedará vacía: {{keywords}}",
    },
  },
});
