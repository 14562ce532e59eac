import { defineTranslations } from "@/common/i18n/defineTranslations";

export const editorTranslations = defineTranslations({
  en: {
    trigger: {
      createTitle: "New trigger",
      saved: "Trigger saved",
      editTitle: "Edit trigger",
      noCategory: "None",
      favorite: "Favorite",
      temporary: "Temporary",
      temporaryDescription: "Deletes itself after its last use",
      delete: "Delete trigger",
      keywordOverlap:
        "{{shorterKeyword}} is the start of {{longerKeyword}}, so it waits for your next character, such as a space, before it expands.",
      usedUp:
        "This trigger had its last use while you were editing. Saving brings it back.",
      entryUsedUp:
        "An entry you changed had its last use while you were editing. Saving brings it back.",
    },
    entries: {
      title: "Entries",
      freeCount: "{{entryCount}} of {{maxCount}}",
      add: "Add entry",
      options: "Entry options",
      optionsDescription: "Image, PDF, file, link or label",
      showMore: "Show more ({{count, number}})",
      menu: "Move or delete {{title}}",
      position: "Entry {{number}} of {{entryCount}}",
      invalid: "An entry is incomplete. Open it to finish it.",
    },
    entry: {
      createTitle: "New entry",
      editTitle: "Edit entry",
      kind: "Entry type",
      label: "Label",
      labelHint: "Optional, like Home or Office",
      limitUses: "Limit the number of uses",
      delete: "Delete entry",
      deleteTitle: "Delete this entry?",
      deleteMessage: "It will be gone once you save the trigger.",
      usedUp:
        "This entry had its last use while you were editing. Tap Done to bring it back.",
    },
    kinds: {
      text: "Text",
      image: "Image",
      pdf: "PDF",
      file: "File",
      link: "Link",
    },
    text: {
      label: "Text",
      placeholder: "What the keyword turns into",
      textEmpty: "Enter the text to insert",
      textTooLong: "Use at most {{maxLength, number}} characters",
      promptsLocked: "Fill-ins stay empty without Premium",
    },
    issues: {
      missingVariable: "No variable is called {{subject}}. Create it",
      missingTrigger:
        "No trigger is called {{subject}}, so that part will be empty.",
      selfReference:
        "A trigger can't include itself, so that part will be empty.",
      fileReference:
        "The trigger {{subject}} starts with a file, so that part will be empty.",
      invalidDate:
        "{{subject}} is not a valid format and will be inserted as written. Use letters such as yyyy, MM, dd, HH and mm.",
      tooLarge:
        "This is too long to expand. Shorten it, or include fewer triggers.",
    },
    triggerPicker: {
      title: "Insert a trigger",
      description: "Its first entry is inserted here.",
      search: "Search triggers",
      emptyTitle: "Nothing to include yet",
      emptyMessage:
        "Save another trigger, like your signature, and reuse it here.",
      noResultsTitle: "No matches",
      noResultsMessage: "Try another word. Files can't be included.",
      more: "Search to see the rest",
    },
    file: {
      choose: {
        image: "Choose an image",
        pdf: "Choose a PDF",
        file: "Choose a file",
      },
      hint: "Typing the keyword shares it.\nUp to 25 MB.",
      replace: "Replace",
      required: "Choose a file first",
    },
    link: {
      label: "Web address",
      placeholder: "example.com",
      hint: "Inserted as text",
      normalizedHint: "Inserted as {{url}}",
      invalid: "Enter an address like example.com",
      open: "Open link",
      noApp: "No app on this phone can open this link",
    },
    uses: {
      count: "Number of uses",
      invalid: "Enter a whole number from 1 to {{maxCount}}",
      notCounted: "Uses aren't counted without Premium",
    },
  },
  es: {
    trigger: {
      createTitle: "Nuevo atajo",
      saved: "Atajo guardado",
      editTitle: "Editar atajo",
      noCategory: "Ninguna",
      favorite: "Favorito",
      temporary: "Temporal",
      temporaryDescription: "Se elimina tras su último uso",
      delete: "Eliminar atajo",
      keywordOverlap:
        "{{shorterKeyword}} es el principio de {{longerKeyword}}, así que espera a tu siguiente carácter, como un espacio, antes de expandirse.",
      usedUp:
        "Este atajo agotó sus usos mientras lo editabas. Si guardas, se recupera.",
      entryUsedUp:
        "Una entrada que has cambiado agotó sus usos mientras editabas. Si guardas, se recupera.",
    },
    entries: {
      title: "Entradas",
      freeCount: "{{entryCount}} de {{maxCount}}",
      add: "Añadir entrada",
      options: "Opciones de la entrada",
      optionsDescription: "Imagen, PDF, archivo, enlace o etiqueta",
      showMore: "Mostrar más ({{count, number}})",
      menu: "Mover o eliminar {{title}}",
      position: "Entrada {{number}} de {{entryCount}}",
      invalid: "Hay una entrada incompleta. Ábrela para terminarla.",
    },
    entry: {
      createTitle: "Nueva entrada",
      editTitle: "Editar entrada",
      kind: "Tipo de entrada",
      label: "Etiqueta",
      labelHint: "Opcional, como Casa u Oficina",
      limitUses: "Limitar los usos",
      delete: "Eliminar entrada",
      deleteTitle: "¿Eliminar esta entrada?",
      deleteMessage: "Desaparecerá cuando guardes el atajo.",
      usedUp:
        "Esta entrada agotó sus usos mientras la editabas. Toca Listo para recuperarla.",
    },
    kinds: {
      text: "Texto",
      image: "Imagen",
      pdf: "PDF",
      file: "Archivo",
      link: "Enlace",
    },
    text: {
      label: "Texto",
      placeholder: "Lo que escribirá el atajo",
      textEmpty: "Escribe el texto que se insertará",
      textTooLong: "Usa {{maxLength, number}} caracteres como máximo",
      promptsLocked: "Sin Premium, los campos quedan vacíos",
    },
    issues: {
      missingVariable: "No existe la variable {{subject}}. Créala",
      missingTrigger:
        "No existe el atajo {{subject}}, así que esa parte quedará vacía.",
      selfReference:
        "Un atajo no puede incluirse a sí mismo, así que esa parte quedará vacía.",
      fileReference:
        "El atajo {{subject}} empieza por un archivo, así que esa parte quedará vacía.",
      invalidDate:
        "{{subject}} no es un formato válido y se insertará tal cual. Usa letras como yyyy, MM, dd, HH y mm.",
      tooLarge:
        "Es demasiado largo para expandirse. Acórtalo o incluye menos atajos.",
    },
    triggerPicker: {
      title: "Insertar un atajo",
      description: "Aquí se insertará su primera entrada.",
      search: "Buscar atajos",
      emptyTitle: "Aún no hay nada que incluir",
      emptyMessage: "Guarda otro atajo, como tu firma, y reutilízalo aquí.",
      noResultsTitle: "Sin resultados",
      noResultsMessage:
        "Prueba otra palabra. Los archivos no se pueden incluir.",
      more: "Busca para ver el resto",
    },
    file: {
      choose: {
        image: "Elegir una imagen",
        pdf: "Elegir un PDF",
        file: "Elegir un archivo",
      },
      hint: "Se comparte al escribir la palabra clave.\nHasta 25 MB.",
      replace: "Reemplazar",
      required: "Elige un archivo primero",
    },
    link: {
      label: "Dirección web",
      placeholder: "example.com",
      hint: "Se inserta como texto",
      normalizedHint: "Se inserta como {{url}}",
      invalid: "Escribe una dirección como example.com",
      open: "Abrir enlace",
      noApp: "Ninguna app de este teléfono puede abrir este enlace",
    },
    uses: {
      count: "Número de usos",
      invalid: "Escribe un número entero entre 1 y {{maxCount}}",
      notCounted: "Sin Premium, los usos no se cuentan",
    },
  },
});
