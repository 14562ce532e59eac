import { validateKeywordFormat } from "./keyword";

it.each([
  ["::sig", null],
  ["：：sig", null],
  [`::${"👍".repeat(30)}`, null],
  ["sig", "missingPrefix"],
  ["::", "empty"],
  ["::my sig", "whitespace"],
  [`::${"a".repeat(31)}`, "tooLong"],
])("validates %s as %s", (keyword, expected) => {
  expect(validateKeywordFormat(keyword, "::")).toBe(expected);
});
