import * as z from "zod";

const countSchema = z.int().nonnegative();
const remainingUsesSchema = z.int().positive().nullable().default(null);

const entryFields = {
  label: z.string().default(""),
  remainingUses: remainingUsesSchema,
};

const entrySchema = z.union([
  z.object({ ...entryFields, text: z.string() }),
  z.object({ ...entryFields, url: z.string() }),
  z.object({ ...entryFields, fileName: z.string() }),
]);

const stepSchema = z.union([
  z.strictObject({ typeText: z.string() }),
  z.strictObject({ insertText: z.string() }),
  z.strictObject({ pressBackspace: countSchema }),
  z.strictObject({ deleteCharacters: countSchema }),
  z.strictObject({ clearField: z.literal(true) }),
  z.strictObject({ moveCaret: countSchema }),
  z.strictObject({ switchField: z.string() }),
  z.strictObject({ advanceClockMs: countSchema }),
  z.strictObject({ selectSuggestion: z.string() }),
  z.strictObject({ selectEntry: z.string() }),
  z.strictObject({ submitPrompts: z.record(z.string(), z.string()) }),
  z.strictObject({ dismissOverlay: z.literal(true) }),
]);

const outcomeSchema = z.strictObject({
  field: z.string(),
  keywords: z.array(z.string()),
  suggestions: z.array(z.string()),
  entryLabels: z.array(z.string()),
  promptLabels: z.array(z.string()),
  sharedFileNames: z.array(z.string()),
});

const scenarioSchema = z.object({
  name: z.string(),
  triggers: z.array(
    z.object({
      keyword: z.string(),
      entries: z.array(entrySchema).min(1),
      favorite: z.boolean().default(false),
      remainingUses: remainingUsesSchema,
    }),
  ),
  variables: z.record(z.string(), z.string()).default({}),
  prefix: z.string().default("::"),
  locale: z.string().default("en-US"),
  premium: z.boolean().default(true),
  initialField: z.string().default("‸"),
  ignoresEdits: z.boolean().default(false),
  steps: z.array(stepSchema),
  expected: outcomeSchema.partial().default({}),
});

export const scenarioFileSchema = z.array(scenarioSchema);

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioEntry = z.infer<typeof entrySchema>;
export type ScenarioStep = z.infer<typeof stepSchema>;
export type ScenarioOutcome = z.infer<typeof outcomeSchema>;
