import { parseCsvTable } from "./formats/csvTable";
import { isEspansoText, readEspanso } from "./formats/espanso";
import {
  extractDictionary,
  isGboardText,
  isZipArchive,
  readGboard,
} from "./formats/gboard";
import {
  isLonghandTable,
  isUnmodifiedExport,
  readLonghandExport,
} from "./formats/longhandCsv";
import { readSpreadsheet } from "./formats/spreadsheet";
import { isTextExpanderTable, readTextExpander } from "./formats/textExpander";
import { isTypingHeroTable, readTypingHero } from "./formats/typingHero";
import { ImportError } from "./importError";
import { enforceLimit } from "./limits";
import type { ColumnMapping, SourceFile } from "./sourceFile";

// The starts of XML, HTML, JSON, RTF and PDF, which would parse as a CSV table.
const OTHER_DOCUMENT_START =
  /^\s*(?:<\?xml|<!doctype |<html>\s*<|\{\s*"[^"\n]*"\s*:|\[\s*\{\s*"|\{\\rtf|%PDF-)/i;

function decodeText(bytes: Uint8Array): string {
  let text: string;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("notUtf8");
  }
  if (text.includes("\0")) throw new ImportError("notUtf8");
  return text;
}

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

function readContent(
  fileName: string,
  bytes: Uint8Array,
  columns?: ColumnMapping,
): SourceFile {
  if (isZipArchive(bytes))
    return readGboard(
      normalizeLineEndings(decodeText(extractDictionary(bytes))),
    );

  const rawText = decodeText(bytes);
  // A carriage return in an unmodified export belongs to an entry.
  if (isUnmodifiedExport(rawText))
    return readLonghandExport(parseCsvTable(rawText, ","));

  const text = normalizeLineEndings(rawText);
  if (isGboardText(text)) return readGboard(text);
  if (isEspansoText(text, fileName)) return readEspanso(text);
  if (OTHER_DOCUMENT_START.test(text)) throw new ImportError("unknownFormat");

  const table = parseCsvTable(text);
  if (columns) return readSpreadsheet(table, columns);
  if (isLonghandTable(table)) return readLonghandExport(table);
  if (isTypingHeroTable(table)) return readTypingHero(table);
  if (isTextExpanderTable(table, text))
    return readTextExpander(table, fileName);
  return readSpreadsheet(table, table.layout.columns);
}

/**
 * Recognizes the format of a file from its content, and parses it. With
 * `columns`, a CSV file is read as a plain spreadsheet. Throws `ImportError`.
 */
export function readSourceFile(
  fileName: string,
  bytes: Uint8Array,
  columns?: ColumnMapping,
): SourceFile {
  enforceLimit("fileTooLarge", bytes.length);
  const source = readContent(fileName, bytes, columns);
  const { snippets, skipped = [], variables = [], categories = [] } = source;
  const isEmpty = [snippets, skipped, variables, categories].every(
    ({ length }) => length === 0,
  );
  // The user can undo a choice of columns only while the preview is shown.
  if (isEmpty && !columns) throw new ImportError("empty");
  return source;
}
