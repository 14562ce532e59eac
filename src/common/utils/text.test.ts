import { normalizeKeyword, truncateText } from "./text";

it.each([
  ["::SIG", "::sig"],
  ["：：ｓｉｇ", "::sig"],
  ["::İBAN", "::iban"],
  ["::ıban", "::iban"],
  ["::ΟΔΟΣ", "::οδοσ"],
  ["::an\u0303o", "::año"],
])("normalizes %s to %s", (keyword, expected) => {
  expect(normalizeKeyword(keyword)).toBe(expected);
});

it("truncates before a surrogate pair that crosses maxLength", () => {
  expect(truncateText("a👍", 2)).toBe("a");
});
