import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { createDuplicateDraft } from "./createDuplicateDraft";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";

function duplicateFirstTrigger(savedTriggers) {
  const state = applyLibraryChange(EMPTY_LIBRARY, { savedTriggers });
  return createDuplicateDraft(state, savedTriggers[0], "copy");
}

it.each([
  [["::sig"], "::copy-sig"],
  [["::sig", "::COPY-sig"], "::copy2-sig"],
  [[`::${"😀".repeat(30)}`], `::copy-${"😀".repeat(25)}`],
])("names the duplicate of the first of %j %s", (keywords, expected) => {
  const triggers = keywords.map((keyword) => buildTrigger(keyword));
  expect(duplicateFirstTrigger(triggers).keyword).toBe(expected);
});

it("copies each entry under a new id", () => {
  const trigger = buildTrigger("::sig");
  const [entry] = trigger.entries;
  expect(duplicateFirstTrigger([trigger]).entries).toEqual([
    { ...entry, id: expect.not.stringContaining(entry.id) },
  ]);
});
