import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { searchTriggers } from "./searchTriggers";

const TRIGGERS = [
  buildTrigger("::reply", ["Your refund is on its way (soon)"]),
  buildTrigger("::refund", ["Hello"]),
  buildTrigger("::addr", [
    { kind: "text", label: "Dirección", text: "14 Maple Street" },
    { kind: "link", url: "https://example.com/map" },
  ]),
  buildTrigger("::cv", [
    {
      kind: "pdf",
      filePath: "entries/1/Resume.pdf",
      fileName: "Resume.pdf",
      mimeType: "application/pdf",
      sizeBytes: 1,
    },
  ]),
];

function searchKeywords(query, triggers = TRIGGERS) {
  return searchTriggers(triggers, query).map(({ keyword }) => keyword);
}

it.each([
  ["a keyword in another case", "::ADD", ["::addr"]],
  ["a label without its accent", "direccion", ["::addr"]],
  ["a file name with added accents", "résumé", ["::cv"]],
  ["the URL of a later entry", "example.com", ["::addr"]],
  ["words in any order", "street 14", ["::addr"]],
  ["punctuation literally", "(s", ["::reply"]],
  ["nothing when one word is absent", "maple avenue", []],
])("matches %s", (_description, query, expected) => {
  expect(searchKeywords(query)).toEqual(expected);
});

it("lists keyword matches before content matches", () => {
  expect(searchKeywords("refund")).toEqual(["::refund", "::reply"]);
});

it("returns every trigger for a blank query", () => {
  expect(searchTriggers(TRIGGERS, " ")).toEqual(TRIGGERS);
});

it("searches the new keyword of an edited trigger", () => {
  searchKeywords("reply");
  const edited = { ...TRIGGERS[0], keyword: "::answer" };
  expect(searchKeywords("answer", [edited])).toEqual(["::answer"]);
});
