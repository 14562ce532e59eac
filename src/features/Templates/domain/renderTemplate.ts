import type { DeviceLocale } from "@/platform/deviceLocale";

import { formatDateSegment } from "./formatDateSegment";
import { type FlatSegment, MAX_TEXT_LENGTH } from "./segments";

export interface RenderContext {
  /** By prompt label. A prompt with no answer renders empty. */
  answers: ReadonlyMap<string, string>;
  findVariableValue: (name: string) => string | undefined;
  timestamp: number;
  locale: DeviceLocale;
}

export interface RenderedText {
  text: string;
  /** The index of the first `{cursor}`, or null when there is none. */
  cursorIndex: number | null;
}

export function renderSegment(
  segment: FlatSegment,
  context: RenderContext,
): string {
  switch (segment.type) {
    case "text":
      return segment.text;
    case "cursor":
      return "";
    case "prompt":
      return context.answers.get(segment.label) ?? "";
    case "variable":
      return context.findVariableValue(segment.name) ?? "";
    case "date":
    case "time":
      return formatDateSegment(segment, context.timestamp, context.locale);
  }
}

/** Returns null as soon as the result exceeds `MAX_TEXT_LENGTH`. */
export function renderTemplate(
  segments: readonly FlatSegment[],
  context: RenderContext,
): RenderedText | null {
  let text = "";
  let cursorIndex: number | null = null;
  for (const segment of segments) {
    if (segment.type === "cursor") cursorIndex ??= text.length;
    text += renderSegment(segment, context);
    if (text.length > MAX_TEXT_LENGTH) return null;
  }
  return { text, cursorIndex };
}
