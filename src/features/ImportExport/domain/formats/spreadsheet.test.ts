import { summarizeImport } from "../../../../../dev/testing/importFixtures";
import { readSourceFile } from "../readSourceFile";

it.each([
  ["a header", 'keyword,text\na,"x, y"\nb,z\n'],
  ["no header", 'a,"x, y"\nb,z'],
  ["a byte order mark and CRLF", '\ufeffkeyword,text\r\na,"x, y"\r\nb,z\r\n'],
  ["mixed line endings", 'keyword,text\r\na,"x, y"\nb,z\r'],
  ["semicolons and no header", "a;x, y\nb;z"],
  ["tabs", "Trigger\tContent\na\tx, y\nb\tz"],
  ["a space after each comma", 'keyword, text\na, "x, y"\nb, z'],
  ["a space after only some commas", 'keyword, text\na,"x, y"\nb, z'],
  ["an unknown name for the text", "Shortcut;Reply;Category\na;x, y;\nb;z;"],
  ["a sep line", "sep=|\na|x, y\nb|z"],
  ["another order and case", ' TEXT ,notes,Shortcut\n"x, y",,a\nz,,b'],
  ["a title and empty rows", "Replies, 2027;\n;\nkeyword;text\na;x, y\n;\nb;z"],
  ["a title and no header", 'My replies\na,"x, y"\nb,z'],
  ["an empty first column", ',a,"x, y"\n,b,z'],
  ["keywords that start with a semicolon", ';a,"x, y"\n;b,z'],
])("reads a file with %s", (_title, csv) => {
  expect(summarizeImport(csv)).toEqual({ "::a": ["x, y"], "::b": ["z"] });
});

it.each(["007", "+34600111222", "C:\\temp\\new", " padded ", "100%d", "'=1"])(
  "keeps the text %j",
  (text) => {
    expect(summarizeImport(`keyword,text\na,${text}`)["::a"]).toEqual([text]);
  },
);

it.each([
  ["semicolons", "keyword,text\n", "color: red; margin: 0"],
  ["tabs", "keyword,text\n", "Small\t10"],
  ["tabs, with no header", "", "Small\t10"],
])("keeps a cell of many lines that hold %s", (_title, header, line) => {
  const text = Array(12).fill(line).join("\n");
  expect(summarizeImport(`${header}a,"${text}"\nb,z`)).toEqual({
    "::a": [text],
    "::b": ["z"],
  });
});

it("skips a cell of eight million quotes", () => {
  const csv = `keyword, text\na, ${'"'.repeat(8_000_000)}\nb, z`;
  expect(summarizeImport(csv)).toEqual({ a: "textTooLong", "::b": ["z"] });
});

it("escapes text that looks like a token", () => {
  expect(summarizeImport("a,{date}")).toEqual({ "::a": ["\\{date}"] });
});

it("groups equal keywords and drops identical entries", () => {
  expect(summarizeImport("A,x\na,y\na,x")).toEqual({ "::A": ["x", "y"] });
});

it("is not mistaken for YAML by a cell that holds some", () => {
  expect(summarizeImport('a,"# base\nmatches:"')).toEqual({
    "::a": ["# base\nmatches:"],
  });
});

it.each([
  ["an unquoted comma", "b,Hello, world", { b: "extraCells" }],
  ["no keyword", ",x", { "": "keywordMissing" }],
  ["no text", "b,", { b: "textMissing" }],
  [
    "a long keyword",
    `${"b".repeat(31)},x`,
    { ["b".repeat(31)]: "keywordTooLong" },
  ],
  ["a long text", `b,${"x".repeat(200_001)}`, { b: "textTooLong" }],
])("skips only the row with %s", (_title, row, expected) => {
  expect(summarizeImport(`keyword,text\n${row}\na,x`)).toEqual({
    "::a": ["x"],
    ...expected,
  });
});

it("reads the columns that the user chose", () => {
  const columns = {
    keyword: 2,
    text: 0,
    label: 1,
    category: null,
    hasHeader: true,
  };
  const bytes = new TextEncoder().encode("Reply,Name,Code\nHello,Greeting,hi");
  expect(readSourceFile("a.csv", bytes, columns).snippets).toMatchObject([
    { keyword: "hi", sourceText: "Hello", label: "Greeting" },
  ]);
});
