import { normalizeKeyword } from "@/common/utils/text";

import type { ColumnMapping } from "../sourceFile";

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
  const cells = header.map((cell) =>
    normalizeKeyword(cell)
      .replace(/[\s_-]+/g, " ")
      .trim(),
  );
  const name = names.find((candidate) => cells.includes(candidate));
  return name === undefined ? null : cells.indexOf(name);
}

/** Returns null unless `row` names a keyword column and a text column. */
export function parseHeader(row: readonly string[]): ColumnMapping | null {
  const keyword = findColumn(row, COLUMN_NAMES.keyword);
  const text = findColumn(row, COLUMN_NAMES.text);
  if (keyword === null || text === null) return null;
  return {
    keyword,
    text,
    label: findColumn(row, COLUMN_NAMES.label),
    category: findColumn(row, COLUMN_NAMES.category),
    hasHeader: true,
  };
}
