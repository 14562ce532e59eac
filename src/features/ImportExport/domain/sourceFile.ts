import type { Segment } from "@/features/Templates/domain/segments";

export type ImportFormat =
  | "espanso"
  | "textExpander"
  | "typingHero"
  | "gboard"
  | "spreadsheet"
  | "longhand";

export type SkipReason =
  | "shell"
  | "script"
  | "regex"
  | "clipboard"
  | "random"
  | "html"
  | "image"
  | "keyPress"
  | "optionalSection"
  | "date"
  | "prompt"
  | "tokenSyntax"
  | "keywordMissing"
  | "keywordTooLong"
  | "textMissing"
  | "textTooLong"
  | "malformed"
  | "extraCells"
  | "aboveHeader"
  | "unknownVariable"
  | "nestedSkipped"
  | "nestedMissing"
  | "otherFile"
  | "alreadyImported"
  | "keptStored"
  | "needsPremium";

/** The content of an entry. `text` is a template. */
export type ImportedContent =
  { kind: "text"; text: string } | { kind: "link"; url: string };

export type SnippetContent =
  | ImportedContent
  /** The `reference` of a trigger segment is a keyword of the source file. */
  | { kind: "segments"; segments: Segment[] }
  | { kind: "skipped"; reason: SkipReason };

export interface SourceSnippet {
  /** As the file spells it. */
  keyword: string;
  label: string;
  category: string;
  /** The unconverted text, which identifies a skipped snippet to the user. */
  sourceText: string;
  content: SnippetContent;
}

export interface SkippedSnippet {
  keyword: string;
  sourceText: string;
  reason: SkipReason;
}

export interface SourceVariable {
  name: string;
  value: string;
}

/** Column indexes; null for a column that the table does not have. */
export interface ColumnMapping {
  keyword: number;
  text: number;
  label: number | null;
  category: number | null;
  hasHeader: boolean;
}

export interface TableLayout {
  columns: ColumnMapping;
  /** The header, or else the first data row; one cell for each column. */
  firstRow: string[];
}

/** A parsed file, independent of the library that it is imported into. */
export interface SourceFile {
  format: ImportFormat;
  snippets: SourceSnippet[];
  /** Skipped parts of the file that have no keyword to convert. */
  skipped?: SkippedSnippet[];
  variables?: SourceVariable[];
  /** Only Longhand's export declares its prefix and its categories. */
  prefix?: string;
  categories?: string[];
  /** Present when the user may choose the columns. */
  layout?: TableLayout;
}

/** Abandons the conversion of one snippet. */
export class SkipError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason) {
    super(`snippet skipped with reason ${reason}`);
    this.name = "SkipError";
    this.reason = reason;
  }
}

/** Rethrows anything but a `SkipError`. */
export function getSkipReason(error: unknown): SkipReason {
  if (error instanceof SkipError) return error.reason;
  throw error;
}

export function convertContent(parseSegments: () => Segment[]): SnippetContent {
  try {
    return { kind: "segments", segments: parseSegments() };
  } catch (error) {
    return { kind: "skipped", reason: getSkipReason(error) };
  }
}

export function createTextContent(text: string): SnippetContent {
  return { kind: "segments", segments: [{ type: "text", text }] };
}
