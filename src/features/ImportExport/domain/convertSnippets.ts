import { normalizeKeyword } from "@/common/utils/text";
import type {
  Segment,
  TokenSegment,
} from "@/features/Templates/domain/segments";
import { replaceTokens } from "@/features/Templates/domain/writeTemplate";
import { removePrefix } from "@/features/Triggers/domain/keyword";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";

import { buildTemplate } from "./buildTemplate";
import { createKeywordConverter, findSourcePrefix } from "./convertKeyword";
import {
  getEntryValue,
  type ImportedEntry,
  type ImportedTrigger,
  removeDuplicateEntries,
  truncateCategoryName,
} from "./importedTrigger";
import { createLimitCounter } from "./limits";
import { createNestingResolver } from "./resolveNesting";
import {
  getSkipReason,
  SkipError,
  type SkippedSnippet,
  type SourceFile,
  type SourceSnippet,
} from "./sourceFile";
import { validateImportedEntry } from "./validateImportedEntry";

interface ConvertedSnippets {
  /** By normalized keyword. */
  triggers: Map<string, ImportedTrigger>;
  skipped: SkippedSnippet[];
}

function createFileKeywordConverter(
  { prefix, snippets }: SourceFile,
  userPrefix: string,
): (keyword: string) => string {
  if (prefix === undefined) {
    const keywords = snippets.map(({ keyword }) => keyword.trim());
    const sourcePrefix = findSourcePrefix(keywords.filter(Boolean));
    return createKeywordConverter(sourcePrefix, userPrefix);
  }
  const convertKeyword = createKeywordConverter(prefix, userPrefix);
  // A stored keyword may spell its prefix in another case or width.
  return (keyword) => {
    const stem = removePrefix(keyword, prefix);
    if (!stem || /\s/.test(stem)) return convertKeyword(keyword);
    return prefix === userPrefix ? keyword : userPrefix + stem;
  };
}

function isTriggerSegment({ type }: Segment): boolean {
  return type === "trigger";
}

/** Converts each snippet to an entry, and groups the entries by keyword. */
export function convertSnippets(
  source: SourceFile,
  state: LibraryState,
  renamedVariables: ReadonlyMap<string, string>,
): ConvertedSnippets {
  const convertKeyword = createFileKeywordConverter(source, state.prefix);
  const countCharacters = createLimitCounter("tooManyCharacters");
  // Longhand's own export is reproduced exactly, identical entries included.
  const isOwnExport = source.format === "longhand";
  const changesPrefix =
    source.prefix !== undefined && source.prefix !== state.prefix;
  // Variable names are case-sensitive in espanso, but not in Longhand's export.
  const getNameKey = (name: string): string =>
    isOwnExport ? normalizeKeyword(name) : name;
  const newNames = new Map(
    Array.from(renamedVariables, ([name, newName]) => [
      getNameKey(name),
      newName,
    ]),
  );
  // Created on first use: it indexes every snippet, and most files nest none.
  let resolveNesting: ((segments: Segment[]) => Segment[]) | undefined;

  const renameToken = (token: TokenSegment): TokenSegment | null => {
    if (token.type === "variable") {
      const name = newNames.get(getNameKey(token.name));
      return name ? { type: "variable", name } : null;
    }
    if (token.type !== "trigger" || !changesPrefix) return null;
    return removePrefix(token.reference, source.prefix ?? "")
      ? { type: "trigger", reference: convertKeyword(token.reference) }
      : null;
  };

  const convertSegments = (segments: Segment[]): string => {
    if (!segments.some(isTriggerSegment)) return buildTemplate(segments);
    resolveNesting ??= createNestingResolver(
      source.snippets,
      convertKeyword,
      state,
    );
    return buildTemplate(resolveNesting(segments));
  };

  const convertEntry = (snippet: SourceSnippet): ImportedEntry => {
    const { content } = snippet;
    const label = isOwnExport ? snippet.label : snippet.label.trim();
    if (content.kind === "skipped") throw new SkipError(content.reason);
    if (content.kind === "link") return { ...content, label };
    const template =
      content.kind === "text"
        ? content.text
        : convertSegments(content.segments);
    const text =
      changesPrefix || newNames.size > 0
        ? replaceTokens(template, renameToken)
        : template;
    return { kind: "text", text, label };
  };

  const triggers = new Map<string, ImportedTrigger>();
  const skipped = [...(source.skipped ?? [])];
  for (const snippet of source.snippets) {
    try {
      const sourceKeyword = snippet.keyword.trim();
      const entry = convertEntry(snippet);
      countCharacters(getEntryValue(entry).length);
      if (sourceKeyword === "") throw new SkipError("keywordMissing");
      const keyword = convertKeyword(sourceKeyword);
      validateImportedEntry(keyword, entry);

      const category = truncateCategoryName(snippet.category);
      const normalizedKeyword = normalizeKeyword(keyword);
      const trigger = triggers.get(normalizedKeyword);
      if (trigger) {
        trigger.entries.push(entry);
        trigger.category ||= category;
      } else {
        triggers.set(normalizedKeyword, {
          keyword,
          normalizedKeyword,
          category,
          entries: [entry],
        });
      }
    } catch (error) {
      const { keyword, sourceText } = snippet;
      skipped.push({ keyword, sourceText, reason: getSkipReason(error) });
    }
  }

  if (!isOwnExport) {
    for (const trigger of triggers.values()) {
      if (trigger.entries.length > 1)
        trigger.entries = removeDuplicateEntries(trigger.entries);
    }
  }
  return { triggers, skipped };
}
