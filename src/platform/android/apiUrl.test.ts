import { parseApiUrl } from "./apiUrl";

it.each([
  ["https://backup.example.com/", "https://backup.example.com"],
  ["http://backup.example.com", null],
  [undefined, null],
])("parses %s as %s", (configuredUrl, expected) => {
  expect(parseApiUrl(configuredUrl)).toBe(expected);
});
