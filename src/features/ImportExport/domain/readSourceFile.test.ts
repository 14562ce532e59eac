import { strToU8, zipSync } from "fflate";

import { previewContent } from "../../../../dev/testing/importFixtures";

const OVER_TEN_MEGABYTES = new Uint8Array(10 * 1024 * 1024 + 1).fill(0x61);

const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `k${index},x`).join("\n");

function buildNestedAliases() {
  const levels = Array.from(
    { length: 9 },
    (_, index) =>
      `l${index + 1}: &l${index + 1} [${Array(9).fill(`*l${index}`)}]`,
  );
  return ["l0: &l0 text", ...levels, "matches: *l9"].join("\n");
}

function buildSharedText() {
  const triggers = Array.from({ length: 101 }, (_, index) => `k${index}`);
  return JSON.stringify({
    matches: [{ triggers, replace: "x".repeat(200_000) }],
  });
}

function buildZipWithFalseSize() {
  const archive = zipSync({ "dictionary.txt": OVER_TEN_MEGABYTES });
  const uncompressedSizeOffset = 22;
  new DataView(archive.buffer).setUint32(uncompressedSizeOffset, 1, true);
  return archive;
}

it.each([
  ["more than 10 MB", () => OVER_TEN_MEGABYTES, "fileTooLarge"],
  ["a zip that inflates past 10 MB", buildZipWithFalseSize, "fileTooLarge"],
  ["50,001 keywords", () => buildRows(50_001), "tooManyKeywords"],
  ["200,001 rows", () => "a,x\n".repeat(200_001), "tooManyKeywords"],
  ["nested aliases", buildNestedAliases, "tooManyCharacters"],
  ["a circular alias", () => "matches: &a [*a]", "tooManyCharacters"],
  ["one long text under many triggers", buildSharedText, "tooManyCharacters"],
  ["Latin-1", () => Uint8Array.of(0x61, 0x2c, 0xe9), "notUtf8"],
  ["U+0000", () => "a\0,\0b\0", "notUtf8"],
  ["no content", () => "", "empty"],
  ["only a header", () => "keyword,text", "empty"],
  ["no text column", () => "keyword,category\na,Mail", "missingColumn"],
  ["one column", () => "Hello\nGoodbye", "singleColumn"],
  ["JSON", () => '[{"a": 1, "b": 2}]', "unknownFormat"],
  [
    "a zip with no dictionary",
    () => zipSync({ "a.xml": strToU8("a") }),
    "noDictionary",
  ],
  [
    "a truncated zip",
    () => zipSync({ "dictionary.txt": strToU8(buildRows(99)) }).slice(0, 99),
    "invalidZip",
  ],
])("refuses a file with %s", (_title, buildContent, code) => {
  expect(() => previewContent(buildContent())).toThrow(
    expect.objectContaining({ code }),
  );
});

it.each([
  ["invalidQuotes", 'a,"x\ny"\nb,"z\nc,x', 3],
  ["yamlIndentation", "matches:\n  - trigger: a\n\treplace: x", 3],
  ["duplicateKey", "matches:\n- trigger: a\n  trigger: b", 3],
  ["invalidYaml", 'matches:\n- replace: "\\q"', 2],
])("names the line of %s", (code, content, lineNumber) => {
  expect(() => previewContent(content)).toThrow(
    expect.objectContaining({ code, lineNumber }),
  );
});

it("accepts exactly 50,000 keywords", () => {
  expect(previewContent(buildRows(50_000)).added).toHaveLength(50_000);
});
