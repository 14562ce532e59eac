import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { findKeywordOverlap } from "./keywordOverlap";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";

const ADDRESS = buildTrigger("::addr");
const STATE = applyLibraryChange(EMPTY_LIBRARY, { savedTriggers: [ADDRESS] });

it.each([
  ["::A", { shorterKeyword: "::A", longerKeyword: "::addr" }],
  ["::address", { shorterKeyword: "::addr", longerKeyword: "::address" }],
  ["::addr", null],
  ["::adx", null],
  ["::", null],
])("returns for %s the overlap %j", (keyword, expected) => {
  expect(findKeywordOverlap(STATE, { id: "new", keyword })).toEqual(expected);
});

it("ignores the stored keyword of the edited trigger", () => {
  expect(
    findKeywordOverlap(STATE, { id: ADDRESS.id, keyword: "::ad" }),
  ).toBeNull();
});
