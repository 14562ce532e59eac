export type ImportErrorCode =
  | "unreadable"
  | "fileTooLarge"
  | "tooManyKeywords"
  | "tooManyCharacters"
  | "notUtf8"
  | "empty"
  | "unknownFormat"
  | "invalidZip"
  | "noDictionary"
  | "invalidYaml"
  | "yamlIndentation"
  | "duplicateKey"
  | "noMatches"
  | "invalidQuotes"
  | "missingColumn"
  | "singleColumn";

/** Refuses a whole file. `code` selects the message that the user sees. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** One-based; null when the cause is not on one line. */
  readonly lineNumber: number | null;

  constructor(code: ImportErrorCode, lineNumber: number | null = null) {
    super(`import refused with code ${code}`);
    this.name = "ImportError";
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
