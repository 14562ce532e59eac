import { normalizeKeyword } from "@/common/utils/text";

import { ImportError } from "../importError";
import type { ColumnMapping } from "../sourceFile";

// Excel writes up to 16,384 empty cells after the used columns.
const MAX_COLUMN_COUNT = 100;
const COLUMN_NAMES = {
  keyword: [
    "keyword",
    "shortcut",
    "abbreviation",
    "trigger",
    "palabra clave",
    "atajo",
    "abreviatura",
  ],
  text: [
    "text",
    "content",
    "replacement",
    "snippet",
    "expansion",
    "phrase",
    "texto",
    "contenido",
  ],
  label: ["label", "etiqueta"],
  category: ["category", "folder", "group", "categoría", "categoria"],
};

/** The index of the first of `names` that `header` has, or null. */
export function findColumn(
  header: readonly string[],
  names: readonly string[],
): number | null {
  const cells = header.slice(0, MAX_COLUMN_COUNT).map((cell) =>
    normalizeKeyword(cell)
      .replace(/[\s_-]+/g, " ")
      .trim(),
  );
  const name = names.find((candidate) => cells.includes(candidate));
  return name === undefined ? null : cells.indexOf(name);
}

export const TYPING_HERO_COLUMN_NAME = "replace after typing space";

function findNamedColumns(
  row: readonly string[],
): Record<keyof typeof COLUMN_NAMES, number | null> {
  return {
    keyword: findColumn(row, COLUMN_NAMES.keyword),
    text: findColumn(row, COLUMN_NAMES.text),
    label: findColumn(row, COLUMN_NAMES.label),
    category: findColumn(row, COLUMN_NAMES.category),
  };
}

/** Returns null unless `row` names a keyword column and a text column. */
export function parseHeader(row: readonly string[]): ColumnMapping | null {
  const { keyword, text, label, category } = findNamedColumns(row);
  if (keyword === null || text === null) return null;
  return { keyword, text, label, category, hasHeader: true };
}

/**
 * Reads a header such as `Shortcut,Reply,Category`: two known names, and an
 * unknown one for the keyword or the text. Throws when that column is absent.
 */
export function parsePartialHeader(
  row: readonly string[],
): ColumnMapping | null {
  const named = findNamedColumns(row);
  const namedIndexes = Object.values(named).filter((index) => index !== null);
  if (namedIndexes.length < 2 || (named.keyword ?? named.text) === null)
    return null;
  const otherIndex = row.findIndex((_, index) => !namedIndexes.includes(index));
  if (otherIndex < 0 || findColumn(row, [TYPING_HERO_COLUMN_NAME]) !== null)
    throw new ImportError("missingColumn");
  return {
    ...named,
    keyword: named.keyword ?? otherIndex,
    text: named.text ?? otherIndex,
    hasHeader: true,
  };
}
