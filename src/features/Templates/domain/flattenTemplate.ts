import { parseTemplate } from "./parseTemplate";
import {
  type FlatSegment,
  MAX_TEXT_LENGTH,
  type PromptSegment,
} from "./segments";

const MAX_NESTING_DEPTH = 3;
const MAX_TOKEN_COUNT = 10_000;

/** The content that a trigger contributes. */
export interface TemplateSource {
  triggerId: string;
  text: string;
  /** True for a URL, which is never parsed for tokens. */
  isLiteral: boolean;
}

/** Returns null for a missing trigger and for a file. */
export type ResolveTrigger = (reference: string) => TemplateSource | null;

export interface FlatTemplate {
  segments: FlatSegment[];
  /** The triggers whose first entry was inserted, each once. */
  nestedTriggerIds: string[];
}

/** Inlines nested triggers. Returns null once the length or token limit is passed. */
export function flattenTemplate(
  root: TemplateSource,
  resolveTrigger: ResolveTrigger,
): FlatTemplate | null {
  const segments: FlatSegment[] = [];
  const nestedTriggerIds = new Set<string>();
  let textLength = 0;
  let tokenCount = 0;

  const appendSource = (
    source: TemplateSource,
    ancestorIds: string[],
  ): boolean => {
    const path = [...ancestorIds, source.triggerId];
    const sourceSegments = source.isLiteral
      ? [{ type: "text", text: source.text } as const]
      : parseTemplate(source.text);
    for (const segment of sourceSegments) {
      if (segment.type === "text") textLength += segment.text.length;
      else tokenCount += 1;
      if (textLength > MAX_TEXT_LENGTH || tokenCount > MAX_TOKEN_COUNT)
        return false;

      if (segment.type !== "trigger") {
        segments.push(segment);
        continue;
      }
      const nested =
        path.length <= MAX_NESTING_DEPTH
          ? resolveTrigger(segment.reference)
          : null;
      if (!nested || path.includes(nested.triggerId)) continue;
      nestedTriggerIds.add(nested.triggerId);
      if (!appendSource(nested, path)) return false;
    }
    return true;
  };

  return appendSource(root, [])
    ? { segments, nestedTriggerIds: [...nestedTriggerIds] }
    : null;
}

/** The first prompt of each label, in order of appearance. */
export function collectPrompts(
  segments: readonly FlatSegment[],
): PromptSegment[] {
  const promptsByLabel = new Map<string, PromptSegment>();
  for (const segment of segments) {
    if (segment.type === "prompt" && !promptsByLabel.has(segment.label)) {
      promptsByLabel.set(segment.label, segment);
    }
  }
  return [...promptsByLabel.values()];
}
