import { parseTemplate } from "@/features/Templates/domain/parseTemplate";

import { parseSharedText } from "./share";

it("makes a link of a lone web address", () => {
  expect(parseSharedText(" https://example.com/a?b={date}\n").entries).toEqual([
    expect.objectContaining({
      kind: "link",
      url: "https://example.com/a?b={date}",
    }),
  ]);
});

it.each([
  "See https://example.com",
  "report.pdf",
  "  indented\n",
  "Due {date}, \\{time} for [input:Name] {trigger:sig}",
])("makes text that expands to exactly %j", (text) => {
  const [entry] = parseSharedText(text).entries;
  expect(parseTemplate(entry.text)).toEqual([{ type: "text", text }]);
});

it.each([
  ["blank text", " \n", "textEmpty"],
  ["text over the limit", "a".repeat(200_001), "textTooLong"],
  [
    "text that escaping takes over the limit",
    "{date}".repeat(33_000),
    "textTooLong",
  ],
])("refuses %s", (_description, text, error) => {
  expect(parseSharedText(text)).toEqual({ entries: [], failures: [{ error }] });
});
