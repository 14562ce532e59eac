import * as fc from "fast-check";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";

const SETTLE_DURATION_MS = 30_000;

const startLateEditor = (fieldOptions, initialField = "Hi ‸") =>
  startTypingTest([buildTrigger("::ty", ["THANKS"])], {
    fieldOptions: {
      lacksInputConnection: true,
      setTextDelayMs: 500,
      ...fieldOptions,
    },
    initialField,
    stepDelayMs: 0,
  });

describe("a setText that the editor applies late", () => {
  it.each([
    ["typing at the caret", [7, 7, ","], "Hi THANKS,‸ Bo"],
    ["typing before the keyword", [2, 2, "!"], "Hi!‸ THANKS Bo"],
    ["typing further on", [10, 10, "b"], "Hi THANKS Bob‸"],
    ["a deletion further on", [9, 10, ""], "Hi THANKS B‸"],
    ["a change of the keyword", [6, 7, "ea"], "Hi ::tea‸ Bo"],
  ])("keeps %s", async (_name, range, expected) => {
    const test = await startLateEditor({}, "Hi ‸ Bo");
    await test.typeText("::ty");

    await test.replaceRange(...range);
    await test.advanceTime(SETTLE_DURATION_MS);

    expect(test.getField()).toBe(expected);
  });

  it("counts no use when the keyword was changed", async () => {
    const test = await startLateEditor({});
    await test.typeText("::ty");

    await test.pressBackspace();
    await test.advanceTime(SETTLE_DURATION_MS);

    expect(test.findTrigger("::ty").useCount).toBe(0);
  });

  it.each(["once", "twice", "never"])(
    "keeps a character typed again during its repair, with echo %s",
    async (echo) => {
      const test = await startLateEditor({ echo });
      await test.typeText("::ty!");
      await test.advanceTime(echo === "never" ? 1100 : 600);

      await test.typeText("!");
      await test.advanceTime(SETTLE_DURATION_MS);

      expect(test.getField()).toBe("Hi THANKS!!‸");
    },
  );
});

describe("typing through late edits and their repairs", () => {
  const editorArbitrary = fc.record({
    composesWords: fc.boolean(),
    echo: fc.constantFrom("once", "late", "twice", "never"),
    requestDelayMs: fc.constantFrom(0, 30, 250),
    setTextDelayMs: fc.constantFrom(50, 150, 400, 800),
  });
  const delaysArbitrary = fc.array(fc.constantFrom(0, 20, 120, 310, 700), {
    minLength: 1,
    maxLength: 6,
  });

  function checkInsertions(fieldOptions, insertionsArbitrary) {
    return fc.assert(
      fc.asyncProperty(
        editorArbitrary,
        insertionsArbitrary,
        delaysArbitrary,
        fc.constantFrom("", " end"),
        async (editor, insertions, delaysMs, textAfter) => {
          const test = await startLateEditor(
            { ...editor, ...fieldOptions },
            `Hi ‸${textAfter}`,
          );
          await test.typeText("::ty");

          for (const [index, insertion] of insertions.entries()) {
            await test.advanceTime(delaysMs[index % delaysMs.length]);
            await test.insertText(insertion);
          }
          await test.advanceTime(SETTLE_DURATION_MS);

          expect(test.getField().replaceAll("THANKS", "::ty")).toBe(
            `Hi ::ty${insertions.join("")}‸${textAfter}`,
          );
        },
      ),
      { seed: 6, numRuns: 150 },
    );
  }

  it("keeps every keystroke and committed word, in order", () =>
    checkInsertions(
      {},
      fc.array(fc.constantFrom("e", "e", " ", "😀", "ee", "::ty"), {
        minLength: 3,
        maxLength: 12,
      }),
    ));

  // Such an editor reports a repair and the same text typed by the user identically.
  it("keeps insertions that differ from each other, with derived indexes", () =>
    checkInsertions(
      { derivesIndexes: true },
      fc.shuffledSubarray(["a", "b", "c", "d", " ", "😀", "fg", "::ty"], {
        minLength: 3,
      }),
    ));
});
