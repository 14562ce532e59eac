import { Unzip, UnzipInflate } from "fflate";

import { ImportError } from "../importError";
import { createLimitCounter } from "../limits";
import { createTextContent, type SourceFile } from "../sourceFile";
import { isFilledCell, parseCsvRows } from "./csvRows";
import { convertRows } from "./csvTable";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const DICTIONARY_PATH = /(?:^|[/\\])dictionary\.txt$/i;
// Deflate expands at most about 1,000 times, so a chunk yields at most 4 MB.
const CHUNK_SIZE_BYTES = 4096;
// A shortcut may itself start with `#`, as in `#1`.
const COMMENT_LINE = /^#(?: |[^\t]*$)/;
const UNQUOTED_ROW = /^(?!"[^\t]*"\t")[^\t]*\t/;
const COLUMNS = {
  keyword: 0,
  text: 1,
  label: null,
  category: null,
  hasHeader: false,
};

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export function isGboardText(text: string): boolean {
  return /^\s*# ?Gboard Dictionary/i.test(text);
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Inflates in chunks, because the size that an archive declares can be false. */
export function extractDictionary(archive: Uint8Array): Uint8Array {
  const countBytes = createLimitCounter("fileTooLarge");
  const chunks: Uint8Array[] = [];
  const dictionary = { isFound: false, isComplete: false };

  const unzip = new Unzip((file) => {
    if (dictionary.isFound || !DICTIONARY_PATH.test(file.name)) return;
    dictionary.isFound = true;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      countBytes(chunk.length);
      chunks.push(chunk);
      dictionary.isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (let start = 0; start < archive.length; start += CHUNK_SIZE_BYTES) {
      const end = start + CHUNK_SIZE_BYTES;
      unzip.push(archive.subarray(start, end), end >= archive.length);
    }
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("invalidZip");
  }
  if (!dictionary.isFound) throw new ImportError("noDictionary");
  if (!dictionary.isComplete) throw new ImportError("invalidZip");
  return concatenateChunks(chunks);
}

function parseRows(text: string): string[][] {
  const lines = text
    .split("\n")
    .map((line) => (COMMENT_LINE.test(line) ? "" : line));
  // Gboard quotes nothing, so a quote is part of its word. A spreadsheet that
  // saves the file again may add quotes or change the delimiter.
  return lines.some((line) => UNQUOTED_ROW.test(line))
    ? lines.filter(isFilledCell).map((line) => line.split("\t"))
    : parseCsvRows(lines.join("\n"));
}

export function readGboard(text: string): SourceFile {
  const rows = parseRows(text).map((row) => row.slice(0, 2));
  // Rows that differ only in their language are one.
  const distinctRows = new Map(rows.map((row) => [row.join("\t"), row]));
  return {
    format: "gboard",
    snippets: convertRows(
      [...distinctRows.values()],
      COLUMNS,
      2,
      createTextContent,
    ),
  };
}
