import { normalizeKeyword } from "@/common/utils/text";
import {
  MAX_TEXT_LENGTH,
  type Segment,
} from "@/features/Templates/domain/segments";
import {
  findTriggerByKeyword,
  type LibraryState,
} from "@/features/Triggers/domain/libraryState";
import { formatReference } from "@/features/Triggers/domain/references";

import { buildTemplate } from "./buildTemplate";
import { createLimitCounter } from "./limits";
import { SkipError, type SourceSnippet } from "./sourceFile";
import { validateImportedEntry } from "./validateImportedEntry";

// Longhand inserts three levels of nested triggers.
const MAX_REFERENCE_DEPTH = 3;
// Keeps a long chain of snippets from overflowing the stack.
const MAX_SOURCE_DEPTH = 32;

interface ResolvedSegments {
  segments: Segment[];
  /** The levels of references below `segments`. */
  depth: number;
}

/** Maps each key to its first snippet. */
function indexSnippets(
  snippets: readonly SourceSnippet[],
  getKey: (keyword: string) => string,
): Map<string, SourceSnippet> {
  return new Map(
    snippets
      .map((snippet) => [getKey(snippet.keyword.trim()), snippet] as const)
      .reverse(),
  );
}

/**
 * Returns the function that turns the source keywords in trigger segments into
 * references. Where a reference would insert something else (its target is not
 * a first entry, or is nested too deeply), the target's content is inlined.
 */
export function createNestingResolver(
  snippets: readonly SourceSnippet[],
  convertKeyword: (keyword: string) => string,
  state: LibraryState,
): (segments: Segment[]) => Segment[] {
  const getTriggerKey = (keyword: string): string =>
    normalizeKeyword(convertKeyword(keyword));
  const bySourceKeyword = indexSnippets(snippets, (keyword) => keyword);
  const firstEntries = indexSnippets(snippets, getTriggerKey);
  const resolvedTargets = new Map<SourceSnippet, ResolvedSegments | null>();
  const countCharacters = createLimitCounter("tooManyCharacters");

  /** Returns null when `target` is skipped. */
  const resolveTarget = (
    { keyword, content }: SourceSnippet,
    level: number,
  ): ResolvedSegments | null => {
    if (content.kind !== "segments" || level > MAX_SOURCE_DEPTH) return null;
    try {
      const resolved = resolveSegments(content.segments, level);
      const text = buildTemplate(resolved.segments);
      countCharacters(text.length);
      validateImportedEntry(convertKeyword(keyword.trim()), {
        kind: "text",
        text,
      });
      return resolved;
    } catch (error) {
      if (error instanceof SkipError) return null;
      throw error;
    }
  };

  const resolveReference = (
    sourceKeyword: string,
    level: number,
  ): ResolvedSegments => {
    const keyword = convertKeyword(sourceKeyword);
    const reference = formatReference(keyword, state.prefix);
    const firstEntry = firstEntries.get(normalizeKeyword(keyword));
    const target = bySourceKeyword.get(sourceKeyword) ?? firstEntry;
    if (!target) {
      if (reference === null || !findTriggerByKeyword(state, keyword))
        throw new SkipError("nestedMissing");
      return { segments: [{ type: "trigger", reference }], depth: 1 };
    }

    if (!resolvedTargets.has(target)) {
      // A cycle finds this null instead of recursing.
      resolvedTargets.set(target, null);
      resolvedTargets.set(target, resolveTarget(target, level + 1));
    }
    const resolved = resolvedTargets.get(target);
    if (!resolved) throw new SkipError("nestedSkipped");
    const depth = resolved.depth + 1;
    return reference !== null &&
      target === firstEntry &&
      depth <= MAX_REFERENCE_DEPTH
      ? { segments: [{ type: "trigger", reference }], depth }
      : resolved;
  };

  const resolveSegments = (
    sourceSegments: Segment[],
    level: number,
  ): ResolvedSegments => {
    const segments: Segment[] = [];
    let depth = 0;
    let textLength = 0;
    for (const sourceSegment of sourceSegments) {
      const resolved =
        sourceSegment.type === "trigger"
          ? resolveReference(sourceSegment.reference.trim(), level)
          : { segments: [sourceSegment], depth: 0 };
      depth = Math.max(depth, resolved.depth);
      for (const segment of resolved.segments) {
        textLength += segment.type === "text" ? segment.text.length || 1 : 1;
        if (textLength > MAX_TEXT_LENGTH) throw new SkipError("textTooLong");
        segments.push(segment);
      }
    }
    return { segments, depth };
  };

  return (segments) => resolveSegments(segments, 0).segments;
}
