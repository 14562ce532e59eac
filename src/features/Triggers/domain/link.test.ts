import { normalizeUrl } from "./link";

it.each([
  ["example.com", "https://example.com"],
  [" example.com:8080/a?b=@c ", "https://example.com:8080/a?b=@c"],
  ["http://intranet/{date}", "http://intranet/{date}"],
  ["mailto:ana@example.com", "mailto:ana@example.com"],
  ["", null],
  ["example", null],
  ["see example.com", null],
  ["ana@example.com", null],
  ["https://", null],
])("normalizes %j to %j", (input, expected) => {
  expect(normalizeUrl(input)).toBe(expected);
});
