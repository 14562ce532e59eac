import { ImportError } from "../importError";
import { createLimitCounter } from "../limits";
import type { SkippedSnippet, SourceFile, SourceSnippet } from "../sourceFile";
import { convertMatch, createFileScope } from "./espansoContent";
import {
  enforceAliasLimit,
  getItems,
  getString,
  isMapping,
  parseYaml,
} from "./yamlDocument";

const TOP_LEVEL_KEY =
  /(?:^|\{)[ \t]*["']?(?:matches|global_vars)["']?[ \t]*:/im;
// Skips blank lines, comments, directives and the document marker.
const FIRST_CONTENT_LINE = /^[ \t]*(?!---|%YAML)[^#\s].*/m;
const MAPPING_START = /^\s*(?:\{|["']?[\w-]+["']?\s*:(?:\s|$))/;

export function isEspansoText(text: string, fileName: string): boolean {
  const firstLine = FIRST_CONTENT_LINE.exec(text)?.[0] ?? "";
  // A quoted cell of a CSV file can also hold a line such as `matches:`.
  const isCsvRow =
    /^"|\S[,;\t]/.test(firstLine) && !MAPPING_START.test(firstLine);
  return !isCsvRow && (TOP_LEVEL_KEY.test(text) || /\.ya?ml$/i.test(fileName));
}

export function readEspanso(text: string): SourceFile {
  const documents = parseYaml(text);
  enforceAliasLimit(documents);
  const groups = documents.filter(isMapping);
  const collectItems = (key: string): unknown[] =>
    groups.flatMap((group) => getItems(group[key]));
  if (!groups.some((group) => "matches" in group || "global_vars" in group))
    throw new ImportError(documents.length === 0 ? "empty" : "noMatches");

  const scope = createFileScope(collectItems("global_vars"));
  const countKeywords = createLimitCounter("tooManyKeywords");
  const snippets: SourceSnippet[] = [];
  const skipped = collectItems("imports").map((path): SkippedSnippet => ({
    keyword: getString(path),
    sourceText: "",
    reason: "otherFile",
  }));

  for (const match of collectItems("matches")) {
    if (!isMapping(match)) {
      const sourceText = getString(match);
      skipped.push({ keyword: "", sourceText, reason: "malformed" });
      continue;
    }
    const sourceText = getString(
      match.replace ?? match.form ?? match.markdown ?? match.html,
    );
    const keywords = getItems(match.trigger).concat(getItems(match.triggers));
    countKeywords(keywords.length);
    if (keywords.length === 0) {
      const keyword = getString(match.regex);
      const reason = keyword === "" ? "keywordMissing" : "regex";
      skipped.push({ keyword, sourceText, reason });
      continue;
    }
    const label = getString(match.label);
    const content = convertMatch(match, scope);
    for (const keyword of keywords) {
      snippets.push({
        keyword: getString(keyword),
        label,
        category: "",
        sourceText,
        content,
      });
    }
  }

  const variables = Array.from(scope.constants, ([name, value]) => ({
    name,
    value,
  }));
  return { format: "espanso", snippets, skipped, variables };
}
