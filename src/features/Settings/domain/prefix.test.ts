import { isAlphanumeric, validatePrefix } from "./prefix";

it.each([
  [";", null],
  ["🙂🙂🙂", null],
  ["", "empty"],
  ["; ", "whitespace"],
  ["\u00a0", "whitespace"],
  [";;;;", "tooLong"],
])("validatePrefix(%j) returns %s", (prefix, expected) => {
  expect(validatePrefix(prefix)).toBe(expected);
});

it.each([
  ["ñ1", true],
  ["x.", false],
])("isAlphanumeric(%j) returns %s", (prefix, expected) => {
  expect(isAlphanumeric(prefix)).toBe(expected);
});
