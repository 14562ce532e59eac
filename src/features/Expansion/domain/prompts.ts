import type { PromptSegment } from "@/features/Templates/domain/segments";
import type { OverlayField } from "@/platform/overlayModel";

/** By prompt label. */
export type Answers = ReadonlyMap<string, string>;

/** A field starts with its draft answer, or else its default or first choice. */
export function buildPromptFields(
  prompts: readonly PromptSegment[],
  draftAnswers: Answers | undefined,
): OverlayField[] {
  return prompts.map(({ label, values }) => {
    const choices = values.length > 1 ? values : [];
    const draft = draftAnswers?.get(label);
    const isDraftValid =
      draft !== undefined && (choices.length === 0 || choices.includes(draft));
    return { label, choices, value: isDraftValid ? draft : (values[0] ?? "") };
  });
}

/** `values` are the form's field values, in the order of `prompts`. */
export function mapAnswers(
  prompts: readonly PromptSegment[],
  values: readonly string[],
): Answers {
  return new Map(
    prompts.flatMap(({ label }, promptIndex) => {
      const value = values[promptIndex];
      return value === undefined ? [] : [[label, value] as const];
    }),
  );
}
