import { strToU8, zipSync } from "fflate";

import { summarizeImport } from "../../../../../dev/testing/importFixtures";

const HEADER =
  "# Gboard Dictionary version:2\n# Gboard Dictionary format:shortcut\tword\tlanguage_tag\tpos_tag\n";

it.each([
  [
    "merges a row repeated in two languages",
    "a\tx\ten\na\tx\tes",
    { "::a": ["x"] },
  ],
  [
    "reads rows that a spreadsheet saved again",
    '"a";"x";"en"',
    { "::a": ["x"] },
  ],
  ["keeps quotes", 'a\t"x" y\ten', { "::a": ['"x" y'] }],
  [
    "reads a shortcut that starts with #",
    "#1\tx\t\na\ty\t",
    { "::#1": ["x"], "::a": ["y"] },
  ],
  ["lists a word with no shortcut", "\tBristol\ten", { "": "keywordMissing" }],
])("%s", (_title, rows, expected) => {
  expect(summarizeImport(HEADER + rows)).toEqual(expected);
});

it("finds dictionary.txt in a directory of a zip", () => {
  const archive = zipSync({
    "export/dictionary.txt": strToU8(`${HEADER}a\tx\t`),
  });
  expect(summarizeImport(archive)).toEqual({ "::a": ["x"] });
});
