import { defineTranslations } from "@/common/i18n/defineTranslations";

import type { ImportErrorCode } from "../domain/importError";

export const fileErrorTranslations = defineTranslations<
  Record<ImportErrorCode, string>
>({
  en: {
    unreadable:
      "File could not be read. Download it to this phone and choose it again.",
    fileTooLarge:
      "This file holds more than 10 MB. Split it and import the parts one by one.",
    tooManyKeywords:
      "This file has more than 50,000 keywords. Split it and import the parts one by one.",
    tooManyCharacters:
      "With its repeated parts written out, this file has more than 20 million characters. Split it or remove some of its aliases.",
    notUtf8:
      "This file is not UTF-8 text. Save it again as “CSV UTF-8” in your spreadsheet, or with the UTF-8 encoding in your text editor.",
    empty: "There are no snippets in this file. Export it again and retry.",
    unknownFormat:
      "Longhand doesn't read this kind of file. Export your snippets as CSV and choose that file.",
    invalidZip:
      "This zip is damaged or has a password. Export it from Gboard again.",
    noDictionary:
      "There is no Gboard dictionary.txt in this file. If it is a spreadsheet, save it as “CSV UTF-8” first.",
    invalidYaml:
      "The YAML has a mistake on line {{lineNumber}}. Check the quotes, colons and brackets there.",
    yamlIndentation:
      "Line {{lineNumber}} of the YAML is not indented correctly. Line it up with spaces, and check that the quotes above it are closed.",
    duplicateKey:
      "Line {{lineNumber}} of the YAML repeats a key. Remove one of the two, or start a new match with a dash.",
    noMatches:
      "This YAML has no “matches” list. Choose a file from espanso's match folder.",
    invalidQuotes:
      "A quote on line {{lineNumber}} is not closed properly. Close it, and double any quote inside the text.",
    missingColumn:
      "The header of this file lacks the Keyword column or the Text column. Add it and choose the file again.",
    singleColumn:
      "This file has only one column. It needs a keyword and a text on each line, separated by a comma, a semicolon or a tab.",
  },
  es: {
    unreadable:
      "No se pudo leer el archivo. Descárgalo en este teléfono y elígelo de nuevo.",
    fileTooLarge:
      "Este archivo contiene más de 10 MB. Divídelo e importa las partes una a una.",
    tooManyKeywords:
      "Este archivo tiene más de 50.000 palabras clave. Divídelo e importa las partes una a una.",
    tooManyCharacters:
      "Con sus partes repetidas, este archivo supera los 20 millones de caracteres. Divídelo o quita algunos alias.",
    notUtf8:
      "Este archivo no es texto UTF-8. Guárdalo de nuevo como «CSV UTF-8» en tu hoja de cálculo, o con la codificación UTF-8 en tu editor de texto.",
    empty: "No hay textos en este archivo. Expórtalo de nuevo y reinténtalo.",
    unknownFormat:
      "Longhand no lee este tipo de archivo. Exporta tus textos como CSV y elige ese archivo.",
    invalidZip:
      "Este zip está dañado o tiene contraseña. Expórtalo de nuevo desde Gboard.",
    noDictionary:
      "Este archivo no contiene el dictionary.txt de Gboard. Si es una hoja de cálculo, guárdala antes como «CSV UTF-8».",
    invalidYaml:
      "El YAML tiene un error en la línea {{lineNumber}}. Revisa ahí las comillas, los dos puntos y los corchetes.",
    yamlIndentation:
      "La línea {{lineNumber}} del YAML tiene mal la sangría. Alinéala con espacios y comprueba que las comillas anteriores estén cerradas.",
    duplicateKey:
      "La línea {{lineNumber}} del YAML repite una clave. Quita una de las dos, o empieza otro elemento con un guion.",
    noMatches:
      "Este YAML no tiene una lista «matches». Elige un archivo de la carpeta match de espanso.",
    invalidQuotes:
      "Hay unas comillas mal cerradas en la línea {{lineNumber}}. Ciérralas y duplica las que haya dentro del texto.",
    missingColumn:
      "Al encabezado de este archivo le falta la columna Palabra clave o la columna Texto. Añádela y elige el archivo de nuevo.",
    singleColumn:
      "Este archivo solo tiene una columna. Cada línea necesita una palabra clave y un texto, separados por coma, punto y coma o tabulador.",
  },
});
