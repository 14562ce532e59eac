import {
  previewContent,
  summarizeImport,
} from "../../../../../dev/testing/importFixtures";

const HEADER =
  "Keyword,Text,Replace after Typing Space,Position,Randomize,Folder\n";

it("orders the entries of a keyword by position", () => {
  const rows =
    "a,tenth,FALSE,10,FALSE,\nb,x,FALSE,1,FALSE,\na,second,FALSE,2,FALSE,";
  expect(summarizeImport(HEADER + rows)["::a"]).toEqual(["second", "tenth"]);
});

it("takes the category from the folder", () => {
  const { added } = previewContent(`${HEADER}a,x,FALSE,1,FALSE,Work`);
  expect(added[0].category).toBe("Work");
});

it.each([
  ["*%cursor%*", { "::a": ["*{cursor}*"] }],
  ["%dd%/%MM% %HH%:%mm%", { "::a": ["{date:dd/MM HH:mm}"] }],
  ["5% of %total%", { "::a": ["5% of %total%"] }],
  ["%clipboard%", { a: "clipboard" }],
])("converts %s under the short header", (text, expected) => {
  const csv = `Keyword,Text,Replace after Typing Space\na,${text},TRUE`;
  expect(summarizeImport(csv)).toEqual(expected);
});
