import {
  previewContent,
  summarizeImport,
} from "../../../../../dev/testing/importFixtures";
import { readSourceFile } from "../readSourceFile";

it.each([
  ["(%|)", "({cursor})"],
  ["50%% or 5% of %20", "50% or 5% of %20"],
  ["%%Y", "%Y"],
  ["%filltop%%fill:Name%", "[input:Name]"],
  ["%filltext:name=At:default=10:30:width=5%", "[input:At=10:30]"],
  ["%fillarea:name=Notes:width=40:height=5%", "[input:Notes]"],
  ["%filltext% %filltext:width=4%", "[input:#1] [input:#2]"],
  ["%fillpopup:name=Size:S:default=M:L%", "[input:Size=M|S|L]"],
  ["%B %e, %Y", "{date:MMMM d, yyyy}"],
  ["%1I:%M %p", "{time:h:mm a}"],
  ["%d to %@+1D%d to %@+1D%d", "{date:dd} to {date+1d:dd} to {date+2d:dd}"],
  ["%@-1Y%Y", "{date-1y:yyyy}"],
  ["%date:EEEE%", "{date:EEEE}"],
])("converts %s to %s", (content, expected) => {
  expect(summarizeImport(`"a","${content}",""`)).toEqual({ "::a": [expected] });
});

it.each([
  ["%clipboard", "clipboard"],
  ["%pasteboard", "clipboard"],
  ["%fillpart:name=PS%x%fillpartend%", "optionalSection"],
  ["%key:enter%", "keyPress"],
  ["ab%<", "keyPress"],
  ["%@+1M%@-1D%d", "date"],
  ["%filltext:name=Size [cm]%", "prompt"],
])("skips %s with the reason %s", (content, expected) => {
  expect(summarizeImport(`"a","${content}",""`)).toEqual({ a: expected });
});

it("converts a nested snippet to a reference", () => {
  const summary = summarizeImport('";a","%snippet:;b%"\n";b","x"');
  expect(summary["::a"]).toEqual(["{trigger:b}"]);
});

it("takes the label from the third cell and the category from the file name", () => {
  expect(previewContent('"a","x","Label"').added).toMatchObject([
    { category: "Snippets", entries: [{ label: "Label" }] },
  ]);
});

it("is recognized by its macros once a spreadsheet has removed the quotes", () => {
  expect(summarizeImport("a,(%|),")).toEqual({ "::a": ["({cursor})"] });
});

it("offers its label column as the current choice of columns", () => {
  const bytes = new TextEncoder().encode('"a","x","Label"');
  expect(readSourceFile("a.csv", bytes).layout.columns.label).toBe(2);
});
