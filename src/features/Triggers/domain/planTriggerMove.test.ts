import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";
import { planTriggerMove } from "./planTriggerMove";
import { sortTriggers } from "./sortTriggers";

function buildState(sortIndexes = [0, 1, 5, 6, 9]) {
  return applyLibraryChange(EMPTY_LIBRARY, {
    savedTriggers: Array.from("abcde", (id, index) =>
      buildTrigger(`::${id}`, ["text"], { id, sortIndex: sortIndexes[index] }),
    ),
  });
}

function getOrderAfterMove(state, triggerId, offset) {
  const change = planTriggerMove(state, triggerId, offset);
  return sortTriggers(applyLibraryChange(state, change), "manual")
    .map(({ id }) => id)
    .join("");
}

it.each([
  ["c", -1, "acbde"],
  ["b", 2, "acdbe"],
  ["d", -Infinity, "dabce"],
  ["b", Infinity, "acdeb"],
  ["a", -1, "abcde"],
  ["e", 1, "abcde"],
  ["missing", 1, "abcde"],
])("moves %s by %d", (triggerId, offset, expected) => {
  expect(getOrderAfterMove(buildState(), triggerId, offset)).toBe(expected);
});

it("moves among triggers that share a sortIndex", () => {
  expect(getOrderAfterMove(buildState([0, 0, 0, 0, 0]), "d", -2)).toBe("adbce");
});

it("saves only the triggers whose position changes", () => {
  const { savedTriggers } = planTriggerMove(buildState(), "c", -1);
  expect(savedTriggers.map(({ id }) => id)).toEqual(["c", "b"]);
});

it("saves one trigger for a move to the top", () => {
  const { savedTriggers } = planTriggerMove(buildState(), "e", -Infinity);
  expect(savedTriggers).toHaveLength(1);
});
