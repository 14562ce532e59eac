import {
  applyLibraryChange,
  EMPTY_LIBRARY,
} from "@/features/Triggers/domain/libraryState";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { previewContent } from "../../../../dev/testing/importFixtures";
import { createFreePlanRules } from "./freePlan";

function createRules(rows, savedTriggers = []) {
  const preview = previewContent(
    rows.map(([keyword, text]) => `"${keyword}","${text}"`).join("\n"),
  );
  const state = applyLibraryChange(EMPTY_LIBRARY, { savedTriggers });
  return {
    ...createFreePlanRules({ ...preview, state }),
    added: preview.added,
  };
}

it("selects the first triggers that fit beside the stored ones", () => {
  const rows = [
    ["a", "%fill:n%"],
    ["b", "x"],
    ["c", "x"],
    ["d", "x"],
  ];
  const { defaultSelection } = createRules(rows, [buildTrigger("::sig")]);
  expect([...defaultSelection].map(({ keyword }) => keyword)).toEqual([
    "::b",
    "::c",
  ]);
});

it.each([
  [
    "a nested prompt",
    [
      ["a", "%snippet:b%"],
      ["b", "%fill:n%"],
    ],
  ],
  ["six entries", [..."123456"].map((text) => ["a", text])],
])("does not allow a trigger with %s", (_title, rows) => {
  const { allowsTrigger, added } = createRules(rows);
  expect(allowsTrigger(added[0])).toBe(false);
});

it("does not allow appending a sixth entry", () => {
  const { allowsResolution, added } = createRules([["a", "x"]]);
  const conflict = {
    imported: added[0],
    stored: buildTrigger("::a", [..."12345"]),
  };
  expect(allowsResolution(conflict, "append")).toBe(false);
});
