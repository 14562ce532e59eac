import { countCharacters } from "@/common/utils/text";
import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";
import { MAX_KEYWORD_LENGTH } from "@/features/Triggers/domain/keyword";

import { type ImportedContent, SkipError } from "./sourceFile";

/** Throws `SkipError` unless the library can store `content` under `keyword`. */
export function validateImportedEntry(
  keyword: string,
  content: ImportedContent,
): void {
  // Counting code points is slow, and most keywords are too short to need it.
  if (
    keyword.length > MAX_KEYWORD_LENGTH &&
    countCharacters(keyword) > MAX_KEYWORD_LENGTH
  )
    throw new SkipError("keywordTooLong");
  if (content.kind === "link") return;
  if (content.text === "") throw new SkipError("textMissing");
  if (content.text.length > MAX_TEXT_LENGTH) throw new SkipError("textTooLong");
}
