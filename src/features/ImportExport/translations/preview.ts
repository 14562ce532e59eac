import { defineTranslations } from "@/common/i18n/defineTranslations";

export const previewTranslations = defineTranslations({
  en: {
    title: "Import preview",
    refused: "This file can't be imported",
    chooseAnother: "Choose another file",
    tabs: { added: "Added", conflicts: "Conflicts", skipped: "Skipped" },
    tabLabel: "{{name}}: {{total, number}}",
    emptyTitles: {
      added: "Nothing new",
      conflicts: "No conflicts",
      skipped: "Nothing is skipped",
    },
    emptyMessages: {
      added: "This file has no keyword to add to your library.",
      conflicts: "Nothing in this file would change a trigger that you have.",
      skipped: "Longhand can read every snippet in this file.",
    },
    noKeyword: "No keyword",
    scriptWarning:
      "TextExpander doesn't mark scripts in this file, so any script comes in as plain text and is never run.",
    variables_one: "Also adds the variable {{names}}.",
    variables_other: "Also adds {{count, number}} variables: {{names}}.",
    renamedVariables:
      "You have other values under these names, so the file's variables are renamed: {{names}}.",
    free: {
      available_one: "The free plan has room for 1 more. Get Premium for all.",
      available_other:
        "The free plan has room for {{count}} more. Get Premium for all.",
      full: "Your free triggers are in use. Get Premium to add these.",
      premiumOnly: "Fill-ins and more than 5 entries need Premium.",
      locked: "{{keyword}} needs Premium",
      selectionFull: "Uncheck another trigger to make room for this one",
      upgrade: "Premium",
    },
    conflict: {
      stored: "Yours",
      imported: "In the file",
      applyToAll: "For all conflicts",
      skip: "Skip",
      replace: "Replace",
      append: "Add as entry",
    },
    columns: {
      title: "Columns",
      macroWarning:
        "With your own columns, the file is read as a plain spreadsheet, and its % macros stay as text.",
      hasHeader: "First row is a header",
      keyword: "Keyword",
      text: "Text",
      label: "Label",
      category: "Category",
      none: "None",
      apply: "Apply",
    },
    submit_one: "Import {{count}} trigger",
    submit_other: "Import {{count, number}} triggers",
    submitVariables: "Import variables",
    nothingToImport: "Nothing to import",
    progress: "Importing",
    progressMessage: "Nothing changes until the import is complete.",
    canceled: "Import canceled. Nothing was changed.",
    result: {
      title: "Import complete",
      triggers_one: "{{count}} trigger imported",
      triggers_other: "{{count, number}} triggers imported",
      variables_one: "{{count}} variable imported",
      variables_other: "{{count, number}} variables imported",
      ready: "Ready to type in any app.",
      leftOut_one:
        "{{count}} trigger was not selected. Import this file again to add it.",
      leftOut_other:
        "{{count, number}} triggers were not selected. Import this file again to add them.",
      undo: "Undo import",
      undone: "Import undone",
    },
  },
  es: {
    title: "Vista previa",
    refused: "No se puede importar este archivo",
    chooseAnother: "Elegir otro archivo",
    tabs: { added: "Nuevos", conflicts: "Conflictos", skipped: "Omitidos" },
    tabLabel: "{{name}}: {{total, number}}",
    emptyTitles: {
      added: "Nada nuevo",
      conflicts: "Sin conflictos",
      skipped: "No se omite nada",
    },
    emptyMessages: {
      added: "Este archivo no tiene palabras clave que añadir a tu biblioteca.",
      conflicts: "Nada de este archivo cambiaría un atajo que ya tienes.",
      skipped: "Longhand puede leer todos los textos de este archivo.",
    },
    noKeyword: "Sin palabra clave",
    scriptWarning:
      "TextExpander no marca los scripts en este archivo, así que llegan como texto normal y nunca se ejecutan.",
    variables_one: "También añade la variable {{names}}.",
    variables_other: "También añade {{count, number}} variables: {{names}}.",
    renamedVariables:
      "Ya tienes otros valores con estos nombres, así que las variables del archivo se renombran: {{names}}.",
    free: {
      available_one: "En el plan gratis cabe 1 más. Con Premium, todos.",
      available_other:
        "En el plan gratis caben {{count}} más. Con Premium, todos.",
      full: "Ya usas tus atajos gratis. Añade estos con Premium.",
      premiumOnly: "Las plantillas y más de 5 entradas requieren Premium.",
      locked: "{{keyword}} requiere Premium",
      selectionFull: "Desmarca otro atajo para hacerle sitio a este",
      upgrade: "Premium",
    },
    conflict: {
      stored: "El tuyo",
      imported: "En el archivo",
      applyToAll: "Para todos los conflictos",
      skip: "Omitir",
      replace: "Reemplazar",
      append: "Añadir entrada",
    },
    columns: {
      title: "Columnas",
      macroWarning:
        "Con tus propias columnas, el archivo se lee como una hoja de cálculo y sus macros % quedan como texto.",
      hasHeader: "La primera fila es el encabezado",
      keyword: "Palabra clave",
      text: "Texto",
      label: "Etiqueta",
      category: "Categoría",
      none: "Ninguna",
      apply: "Aplicar",
    },
    submit_one: "Importar {{count}} atajo",
    submit_other: "Importar {{count, number}} atajos",
    submitVariables: "Importar variables",
    nothingToImport: "Nada que importar",
    progress: "Importando",
    progressMessage: "Nada cambia hasta que termine la importación.",
    canceled: "Importación cancelada. No ha cambiado nada.",
    result: {
      title: "Importación completa",
      triggers_one: "{{count}} atajo importado",
      triggers_other: "{{count, number}} atajos importados",
      variables_one: "{{count}} variable importada",
      variables_other: "{{count, number}} variables importadas",
      ready: "Ya puedes escribir con ellos en cualquier app.",
      leftOut_one:
        "{{count}} atajo no se seleccionó. Importa de nuevo este archivo para añadirlo.",
      leftOut_other:
        "{{count, number}} atajos no se seleccionaron. Importa de nuevo este archivo para añadirlos.",
      undo: "Deshacer importación",
      undone: "Importación deshecha",
    },
  },
});
