import * as fc from "fast-check";

import { findInvalidDateTokens } from "./findTokens";
import { parseTemplate } from "./parseTemplate";
import { escapeTemplate, formatToken, replaceTokens } from "./writeTemplate";

const TOKEN_CASES = [
  ["{cursor}", { type: "cursor" }],
  ["{date}", { type: "date", offset: null, pattern: null }],
  [
    "{time-2h}",
    { type: "time", offset: { amount: -2, unit: "h" }, pattern: null },
  ],
  [
    "{date+1M:d MMM}",
    { type: "date", offset: { amount: 1, unit: "M" }, pattern: "d MMM" },
  ],
  ["{var:año_1}", { type: "variable", name: "año_1" }],
  ["{trigger:::sig}", { type: "trigger", reference: "::sig" }],
  ["[input:Name]", { type: "prompt", label: "Name", values: [] }],
  ["[input:Sum=1+1=2]", { type: "prompt", label: "Sum", values: ["1+1=2"] }],
  ["[input:Size=S|M]", { type: "prompt", label: "Size", values: ["S", "M"] }],
];

it.each(TOKEN_CASES)("parses %s", (template, expected) => {
  expect(parseTemplate(template)).toEqual([expected]);
});

it.each(TOKEN_CASES)("formats %s", (expected, token) => {
  expect(formatToken(token)).toBe(expected);
});

it.each([
  '{"a": {name}}',
  "[input:",
  "[input: ]",
  "{var:two words}",
  "{date:jj}",
  "{date:YYYY-MM-DD}",
  "C:\\temp\\\\",
  "\\{date:jj}",
])("keeps %s as text", (text) => {
  expect(parseTemplate(text)).toEqual([{ type: "text", text }]);
});

it("treats a token after an odd number of backslashes as text", () => {
  expect(parseTemplate("\\\\\\{cursor}")).toEqual([
    { type: "text", text: "\\{cursor}" },
  ]);
});

it("halves an even number of backslashes before a token", () => {
  expect(parseTemplate("\\\\{cursor}")).toEqual([
    { type: "text", text: "\\" },
    { type: "cursor" },
  ]);
});

it("lists the date tokens with an invalid pattern", () => {
  expect(
    findInvalidDateTokens("{date:yyyy} {date:jj} {date:'DD' DDD}"),
  ).toEqual(["{date:jj}"]);
});

it("leaves escaped tokens out of a replacement", () => {
  const replaced = replaceTokens("{trigger:a} \\{trigger:a}", () => ({
    type: "trigger",
    reference: "b",
  }));
  expect(replaced).toBe("{trigger:b} \\{trigger:a}");
});

it("parses any escaped text back to itself", async () => {
  const fragment = fc.constantFrom(
    "\\",
    "{",
    "}",
    "[",
    "]",
    "a",
    " ",
    "{date",
    "{date}",
    ":",
    "{trigger:",
    "[input:",
    "{var:x}",
    "{cursor}",
  );
  await fc.assert(
    fc.property(fc.string({ unit: fragment, minLength: 1 }), (text) => {
      expect(parseTemplate(escapeTemplate(text))).toEqual([
        { type: "text", text },
      ]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
