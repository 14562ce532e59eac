import { insertToken } from "./insertToken";
import { parseTemplate } from "./parseTemplate";

const CURSOR = { type: "cursor" } as const;

it.each([
  ["at the caret", { start: 1, end: 1 }, "a{cursor}bc"],
  ["over the selection", { start: 1, end: 2 }, "a{cursor}c"],
  ["over a backward selection", { start: 2, end: 1 }, "a{cursor}c"],
])("inserts %s", (_description, selection, expected) => {
  expect(insertToken("abc", selection, CURSOR)).toEqual({
    template: expected,
    caretIndex: 9,
  });
});

it("keeps a preceding backslash from escaping the token", () => {
  const { template } = insertToken("C:\\", { start: 3, end: 3 }, CURSOR);
  expect(parseTemplate(template)).toEqual([
    { type: "text", text: "C:\\" },
    CURSOR,
  ]);
});
