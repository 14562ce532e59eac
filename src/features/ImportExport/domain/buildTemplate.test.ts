import * as fc from "fast-check";

import { parseTemplate } from "@/features/Templates/domain/parseTemplate";

import { buildTemplate } from "./buildTemplate";
import { SkipError } from "./sourceFile";

const CURSOR = { type: "cursor" };
const buildText = (text) => ({ type: "text", text });
const buildPrompt = (label, values = []) => ({ type: "prompt", label, values });

it.each([
  ["escapes text that looks like a token", [buildText("{date}")], "\\{date}"],
  [
    "escapes a token split over two texts",
    [buildText("{da"), buildText("te}")],
    "\\{date}",
  ],
  [
    "doubles a backslash before a token",
    [buildText("C:\\"), CURSOR],
    "C:\\\\{cursor}",
  ],
  ["keeps a final backslash", [CURSOR, buildText("\\")], "{cursor}\\"],
])("%s", (_title, segments, expected) => {
  expect(buildTemplate(segments)).toBe(expected);
});

it.each([
  [
    "text that would enclose a token",
    [buildText("[input:"), CURSOR, buildText("]")],
  ],
  ["a label with an equals sign", [buildPrompt("a=b")]],
  ["a default with a bar", [buildPrompt("Name", ["a|b"])]],
  ["a default with a line break", [buildPrompt("Name", ["a\nb"])]],
])("refuses %s", (_title, segments) => {
  expect(() => buildTemplate(segments)).toThrow(SkipError);
});

it("keeps any text on both sides of a token", async () => {
  const text = fc
    .array(fc.constantFrom("\\", "{", "}", "{date}", "[input:a]", "a"), {
      minLength: 1,
    })
    .map((parts) => buildText(parts.join("")));
  await fc.assert(
    fc.property(text, text, (before, after) => {
      const segments = [before, CURSOR, after];
      expect(parseTemplate(buildTemplate(segments))).toEqual(segments);
    }),
    { seed: 1 },
  );
});
