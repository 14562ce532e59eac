export type OffsetUnit = "m" | "h" | "d" | "w" | "M" | "y";

export interface DateSegment {
  type: "date" | "time";
  offset: { amount: number; unit: OffsetUnit } | null;
  /** A date-fns pattern; null selects the device's short format. */
  pattern: string | null;
}

export interface PromptSegment {
  type: "prompt";
  label: string;
  /** None for an empty field, one for a default value, several for choices. */
  values: string[];
}

export type TokenSegment =
  | DateSegment
  | PromptSegment
  | { type: "cursor" }
  | { type: "variable"; name: string }
  | { type: "trigger"; reference: string };

export type Segment = { type: "text"; text: string } | TokenSegment;

/** A segment once nested triggers have been replaced by their content. */
export type FlatSegment = Exclude<Segment, { type: "trigger" }>;

/** The limit of an entry's text and of an expansion, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 200_000;
