import * as fc from "fast-check";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";

// Each output is one marker letter and filler, so that it can be mapped back to
// its keyword even after an editor has truncated it or dropped its newlines.
const OUTPUTS = {
  "::one": "A##\n#####",
  "::two": "B",
  "::six": "C###\n\n########",
};
const KEYWORDS = Object.keys(OUTPUTS);
const SETTLE_DURATION_MS = 30_000;

const EDITORS = {
  "behaves well": {},
  "composes whole words": { composesWords: true },
  "derives indexes from the texts": { derivesIndexes: true },
  "echoes late": { echo: "late" },
  "echoes twice": { echo: "twice" },
  "never echoes": { echo: "never" },
  "drops newlines": { dropsNewlines: true },
  truncates: { maxLength: 24 },
  "reports its hint as text": { hint: "Message" },
  "applies setText late": { setTextDelayMs: 400 },
  "ignores edits": { ignoresEdits: true },
};

const wordsArbitrary = fc.array(
  fc.constantFrom(...KEYWORDS, "hi", " ", ":", "::t", "😀"),
  { minLength: 1, maxLength: 8 },
);
const connectionArbitrary = fc.record({
  lacksInputConnection: fc.boolean(),
  requestDelayMs: fc.constantFrom(0, 30, 250),
});
const delaysArbitrary = fc.array(fc.constantFrom(0, 20, 120, 310, 700), {
  minLength: 1,
  maxLength: 6,
});
const mixedEditorArbitrary = fc.record({
  composesWords: fc.boolean(),
  echo: fc.constantFrom("once", "late", "twice", "never"),
  dropsNewlines: fc.boolean(),
  hint: fc.constantFrom("", "Message"),
});

function restoreKeywords(text) {
  return text.replace(
    /[ABC][#\n]*/g,
    (output) => KEYWORDS["ABC".indexOf(output[0])],
  );
}

function sortCharacters(text) {
  return Array.from(text).sort().join("");
}

async function startEditor(
  { ignoresEdits = false, ...fieldOptions },
  initialField = "",
) {
  const triggers = KEYWORDS.map((keyword) =>
    buildTrigger(keyword, [OUTPUTS[keyword]]),
  );
  const test = await startTypingTest(triggers, {
    fieldOptions,
    initialField,
    stepDelayMs: 0,
  });
  test.textExpander.store.setState({ ignoresEdits });
  return test;
}

/** Returns the characters that the editor accepted: a full field refuses some. */
async function typeWithDelays(test, text, delaysMs) {
  let acceptedText = "";
  for (const [index, character] of Array.from(text).entries()) {
    await test.advanceTime(delaysMs[index % delaysMs.length]);
    if (test.getField().length - 1 + character.length > test.maxLength)
      continue;
    await test.typeText(character);
    acceptedText += character;
  }
  await test.advanceTime(SETTLE_DURATION_MS);
  return acceptedText;
}

function checkTyping(
  editorArbitrary,
  checkResult,
  textAfterArbitrary = fc.constantFrom("", " end"),
) {
  return fc.assert(
    fc.asyncProperty(
      editorArbitrary,
      connectionArbitrary,
      wordsArbitrary,
      delaysArbitrary,
      textAfterArbitrary,
      async (editor, connection, words, delaysMs, textAfter) => {
        const test = await startEditor(
          { ...editor, ...connection },
          `‸${textAfter}`,
        );
        const typedText = await typeWithDelays(
          { ...test, maxLength: editor.maxLength ?? Infinity },
          words.join(""),
          delaysMs,
        );
        await checkResult(test, `${typedText}‸${textAfter}`);
        expect(
          test.services.platform.device.store.getState().reportedErrors,
        ).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
}

// The engine must work while the React host is paused, when no JS timer fires.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }),
);
afterEach(() => jest.useRealTimers());

describe.each([
  ...Object.entries(EDITORS).map(([name, editor]) => [
    name,
    fc.constant(editor),
  ]),
  ["has several faults", mixedEditorArbitrary],
])("typing at any speed in an editor that %s", (_name, editorArbitrary) => {
  it("loses and repeats no typed character", () =>
    checkTyping(editorArbitrary, (test, typedField) => {
      expect(sortCharacters(restoreKeywords(test.getField()))).toBe(
        sortCharacters(typedField),
      );
    }));

  // In mid-text, an editor that shortens the result leaves the caret too far on.
  it("keeps the order of the characters typed at the end of the field", () =>
    checkTyping(
      editorArbitrary,
      (test, typedField) => {
        expect(restoreKeywords(test.getField())).toBe(typedField);
      },
      fc.constant(""),
    ));

  it("counts one use per expansion in the field", () =>
    checkTyping(editorArbitrary, (test) => {
      const outputCounts = ["A", "B", "C"].map(
        (marker) => test.getField().split(marker).length - 1,
      );

      expect(
        KEYWORDS.map((keyword) => test.findTrigger(keyword).useCount),
      ).toEqual(outputCounts);
    }));

  it("requests no edit once the typing has settled", () =>
    checkTyping(editorArbitrary, async (test) => {
      const applyEdit = jest.spyOn(test.textExpander, "applyEdit");
      await test.advanceTime(SETTLE_DURATION_MS);

      expect(applyEdit).not.toHaveBeenCalled();
    }));
});

describe("typing more slowly than the editor answers", () => {
  it("expands every keyword", () =>
    fc.assert(
      fc.asyncProperty(
        mixedEditorArbitrary,
        connectionArbitrary,
        wordsArbitrary,
        async (editor, connection, words) => {
          const test = await startEditor({ ...editor, ...connection });
          await typeWithDelays(
            { ...test, maxLength: Infinity },
            words.join(""),
            [600],
          );

          expect(test.getField()).not.toMatch(/::(one|two|six)/);
        },
      ),
      { seed: 4, numRuns: 60 },
    ));

  it("restores the typed text on Backspace", () =>
    fc.assert(
      fc.asyncProperty(
        mixedEditorArbitrary,
        connectionArbitrary,
        fc.constantFrom("::one", "::TWO", "::Six"),
        fc.constantFrom("x‸", "hi ‸ end", "😀‸#"),
        fc.integer({ min: 900, max: 4500 }),
        async (editor, connection, keyword, initialField, delayMs) => {
          const test = await startEditor(
            { ...editor, ...connection },
            initialField,
          );
          await test.typeText(keyword);
          await test.advanceTime(delayMs);
          await test.pressBackspace();
          await test.advanceTime(SETTLE_DURATION_MS);

          expect(test.getField()).toBe(
            initialField.replace("‸", `${keyword}‸`),
          );
          expect(test.findTrigger(keyword).useCount).toBe(0);
        },
      ),
      { seed: 5, numRuns: 80 },
    ));
});
