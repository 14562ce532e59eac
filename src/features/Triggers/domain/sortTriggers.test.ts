import * as fc from "fast-check";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";
import { createSortedTriggersSelector, sortTriggers } from "./sortTriggers";

const STATE = applyLibraryChange(EMPTY_LIBRARY, {
  savedTriggers: [
    buildTrigger("::Zip", ["1"], { sortIndex: 0, useCount: 2, lastUsedAt: 5 }),
    buildTrigger("::bye", ["2"], { sortIndex: 3, useCount: 9, lastUsedAt: 7 }),
    buildTrigger("::área", ["3"], { sortIndex: 1, useCount: 2, updatedAt: 1 }),
    buildTrigger("::cv", ["4"], { sortIndex: 2, updatedAt: 8 }),
  ],
});

it.each([
  ["name", ["::área", "::bye", "::cv", "::Zip"]],
  ["mostUsed", ["::bye", "::área", "::Zip", "::cv"]],
  ["recent", ["::cv", "::bye", "::Zip", "::área"]],
  ["manual", ["::Zip", "::área", "::cv", "::bye"]],
])("sorts by %s", (sort, expected) => {
  expect(sortTriggers(STATE, sort).map(({ keyword }) => keyword)).toEqual(
    expected,
  );
});

it("returns the same array while the triggers are unchanged", () => {
  const selectTriggers = createSortedTriggersSelector("name");
  expect(selectTriggers(STATE)).toBe(selectTriggers({ ...STATE }));
});

it("matches a full sort after any sequence of writes", async () => {
  const writeArbitrary = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom("a", "á", "b", "c", "d", "e"),
      useCount: fc.nat(3),
      isDeleted: fc.boolean(),
    }),
    { selector: ({ id }) => id },
  );
  await fc.assert(
    fc.property(fc.array(writeArbitrary), (writes) => {
      const selectTriggers = createSortedTriggersSelector("mostUsed");
      let state = EMPTY_LIBRARY;
      for (const rows of writes) {
        state = applyLibraryChange(state, {
          deletedTriggerIds: rows
            .filter(({ isDeleted }) => isDeleted)
            .map(({ id }) => id),
          savedTriggers: rows
            .filter(({ isDeleted }) => !isDeleted)
            .map(({ id, useCount }) =>
              buildTrigger(`::${id}`, ["text"], { id, useCount }),
            ),
        });
        expect(selectTriggers(state)).toEqual(sortTriggers(state, "mostUsed"));
      }
    }),
    { seed: 1 },
  );
});
