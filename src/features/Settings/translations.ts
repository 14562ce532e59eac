import { defineTranslations } from "@/common/i18n/defineTranslations";

export const settingsTranslations = defineTranslations({
  en: {
    plan: {
      free: "Free plan",
      freeUsage: "{{triggerCount}} of {{limit}} triggers used",
      overLimitUsage: "Your {{triggerCount, number}} triggers still work",
      upgrade: "Go Premium",
      premium: "Longhand Premium",
      premiumUsage_one: "{{count}} trigger · No limits, no ads",
      premiumUsage_other: "{{count, number}} triggers · No limits, no ads",
    },
    sections: {
      expansion: "Expansion",
      typing: "While you type",
      library: "Library",
      privacy: "Privacy",
      app: "App",
    },
    permissions: {
      title: "Permissions",
      allOn: "All on",
      someOn: "{{activeCount}} of {{totalCount}} on",
    },
    layout: {
      title: "Suggestion layout",
      horizontal: {
        title: "Horizontal",
        description: "One row of keywords above the keyboard",
      },
      vertical: {
        title: "Vertical",
        description: "A list with a preview of each trigger",
      },
    },
    pause: {
      title: "Pause expansion",
      description: "Stops it in all your other apps",
    },
    undo: {
      title: "Undo with Backspace",
      description: "Brings the keyword back",
    },
    helper: {
      title: "Open the helper",
      description: "For apps that block expansion",
    },
    categories: "Categories",
    variables: "Variables",
    importExport: "Import and export",
    backup: "Backup and restore",
    lock: {
      title: "App lock",
      none: "Off",
      pin: "PIN",
      biometric: "Biometrics",
    },
    theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
    language: {
      title: "Language",
      system: "System",
      en: "English",
      es: "Español",
    },
    version: "Version",
    prefix: {
      title: "Prefix",
      hint: "1 to {{maxLength}} characters that start every keyword",
      errors: {
        empty: "Enter at least one character",
        whitespace: "A prefix can't contain spaces",
        tooLong: "Use at most {{maxLength}} characters",
      },
      suggestions: "Easy to type",
      letterWarning:
        "Keywords expand in the middle of a word too. With only letters or digits in the prefix, that can happen by accident.",
      preview: "Preview",
      example: "Example",
      change: "{{keyword}} becomes {{newKeyword}}",
      remaining: "and {{remainingCount, number}} more",
      references:
        "Triggers that include other triggers are updated too, and keep working.",
      blocked:
        "This prefix doesn't fit your library, so nothing will change. Edit these triggers or choose another prefix.",
      conflicts: {
        tooLong: "Would be longer than {{maxLength}} characters",
        duplicate: "Would get the same keyword as another trigger",
        brokenReference: "Would no longer include the same trigger",
      },
      saving: "Updating your keywords",
      saved: "Your keywords now start with {{prefix}}",
    },
    excludedApps: {
      title: "Excluded apps",
      none: "None",
      description:
        "Longhand never reads or expands anything in the apps you turn on here.",
      search: "Search apps",
      noResults: {
        title: "No apps found",
        message: "Check the spelling, or try part of the name.",
        action: "Show all apps",
      },
      empty: {
        title: "No apps to list",
        message: "Android didn't name any other app on this phone.",
      },
      failed: {
        title: "Your apps could not be listed",
        message: "The apps you excluded before are still excluded.",
      },
      notInstalled: "Not found on this phone",
    },
  },
  es: {
    plan: {
      free: "Plan gratuito",
      freeUsage: "{{triggerCount}} de {{limit}} atajos usados",
      overLimitUsage: "Tus {{triggerCount, number}} atajos siguen funcionando",
      upgrade: "Ver Premium",
      premium: "Longhand Premium",
      premiumUsage_one: "{{count}} atajo · Sin límites ni anuncios",
      premiumUsage_other: "{{count, number}} atajos · Sin límites ni anuncios",
    },
    sections: {
      expansion: "Expansión",
      typing: "Mientras escribes",
      library: "Biblioteca",
      privacy: "Privacidad",
      app: "App",
    },
    permissions: {
      title: "Permisos",
      allOn: "Todos activos",
      someOn: "{{activeCount}} de {{totalCount}} activos",
    },
    layout: {
      title: "Sugerencias",
      horizontal: {
        title: "Horizontal",
        description: "Una fila de palabras clave sobre el teclado",
      },
      vertical: {
        title: "Vertical",
        description: "Una lista con la vista previa de cada atajo",
      },
    },
    pause: {
      title: "Pausar la expansión",
      description: "La detiene en tus otras apps",
    },
    undo: {
      title: "Deshacer con Retroceso",
      description: "Recupera la palabra clave",
    },
    helper: {
      title: "Abrir el ayudante",
      description: "Para apps que no dejan expandir",
    },
    categories: "Categorías",
    variables: "Variables",
    importExport: "Importar y exportar",
    backup: "Copia de seguridad",
    lock: {
      title: "Bloqueo de la app",
      none: "No",
      pin: "PIN",
      biometric: "Biometría",
    },
    theme: { title: "Tema", system: "Sistema", light: "Claro", dark: "Oscuro" },
    language: {
      title: "Idioma",
      system: "Sistema",
      en: "English",
      es: "Español",
    },
    version: "Versión",
    prefix: {
      title: "Prefijo",
      hint: "De 1 a {{maxLength}} caracteres al inicio de cada palabra clave",
      errors: {
        empty: "Escribe al menos un carácter",
        whitespace: "El prefijo no puede tener espacios",
        tooLong: "Usa {{maxLength}} caracteres como máximo",
      },
      suggestions: "Fáciles de escribir",
      letterWarning:
        "Los atajos también se expanden en mitad de una palabra. Si el prefijo solo tiene letras o números, puede pasar sin querer.",
      preview: "Vista previa",
      example: "Ejemplo",
      change: "{{keyword}} pasa a ser {{newKeyword}}",
      remaining: "y {{remainingCount, number}} más",
      references:
        "Los atajos que incluyen otros atajos también se actualizan y siguen funcionando.",
      blocked:
        "Este prefijo no encaja en tu biblioteca, así que no cambiará nada. Edita estos atajos o elige otro prefijo.",
      conflicts: {
        tooLong: "Tendría más de {{maxLength}} caracteres",
        duplicate: "Tendría la misma palabra clave que otro atajo",
        brokenReference: "Dejaría de incluir el mismo atajo",
      },
      saving: "Actualizando tus palabras clave",
      saved: "Tus palabras clave ahora empiezan por {{prefix}}",
    },
    excludedApps: {
      title: "Apps excluidas",
      none: "Ninguna",
      description:
        "Longhand nunca lee ni expande nada en las apps que marques aquí.",
      search: "Buscar apps",
      noResults: {
        title: "No se encontró ninguna app",
        message: "Revisa lo escrito o prueba con parte del nombre.",
        action: "Ver todas las apps",
      },
      empty: {
        title: "No hay apps que mostrar",
        message: "Android no indicó ninguna otra app en este teléfono.",
      },
      failed: {
        title: "No se pudieron mostrar tus apps",
        message: "Las apps que ya excluiste siguen excluidas.",
      },
      notInstalled: "No está en este teléfono",
    },
  },
});
