import * as fc from "fast-check";

import { parseTemplate } from "./parseTemplate";
import { buildPrompt, type PromptForm, validatePromptForm } from "./promptForm";
import { formatToken } from "./writeTemplate";

function buildForm(fields: Partial<PromptForm>): PromptForm {
  return {
    mode: "text",
    label: "Name",
    defaultValue: "",
    choices: "",
    ...fields,
  };
}

it.each([
  [{ label: " " }, { label: "labelEmpty" }],
  [{ label: "a=b" }, { label: "labelInvalid" }],
  [{ defaultValue: "a|b" }, { values: "valueInvalid" }],
  [{ mode: "choices", choices: "S\nS" }, { values: "tooFewChoices" }],
] as const)("rejects %j", (fields, expected) => {
  expect(validatePromptForm(buildForm(fields))).toEqual(expected);
});

it("drops blank lines from the choices", () => {
  const form = buildForm({ mode: "choices", choices: " S \n\nM\n" });
  expect(buildPrompt(form).values).toEqual(["S", "M"]);
});

it("builds a token that parses back from every valid form", async () => {
  const text = fc.string({ unit: fc.constantFrom(..."abc {}[]=|\n\\") });
  const forms = fc.record({
    mode: fc.constantFrom("text", "choices"),
    label: text,
    defaultValue: text,
    choices: text,
  });
  await fc.assert(
    fc.property(forms, (form) => {
      fc.pre(Object.keys(validatePromptForm(form)).length === 0);
      const prompt = buildPrompt(form);
      expect(parseTemplate(formatToken(prompt))).toEqual([prompt]);
    }),
    { seed: 1 },
  );
});
