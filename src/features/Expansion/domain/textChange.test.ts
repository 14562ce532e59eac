import * as fc from "fast-check";

import { computeDifference, computeTextChange } from "./textChange";

const buildEvent = (beforeText, text, fromIndex, addedCount, removedCount) => ({
  beforeText,
  text,
  fromIndex,
  addedCount,
  removedCount,
});

describe("computeTextChange", () => {
  it.each([
    ["a keystroke", buildEvent("ab", "axb", 1, 1, 0), [1, "", "x", 2]],
    [
      "a repeated character at the reported index",
      buildEvent("aa", "aaa", 0, 1, 0),
      [0, "", "a", 1],
    ],
    [
      "a composed word that grew",
      buildEvent("a fo", "a foo", 2, 3, 2),
      [4, "", "o", 5],
    ],
    [
      "a composed word that shrank",
      buildEvent("fooo", "foo", 0, 3, 4),
      [3, "o", "", 3],
    ],
    [
      "a composed word that is unchanged",
      buildEvent("foo", "foo", 0, 3, 3),
      [3, "", "", 3],
    ],
    ["missing indexes", buildEvent("a b", "ax b", -1, -1, -1), [1, "", "x", 2]],
    [
      "counts that do not add up",
      buildEvent("ab", "abc", 0, 9, 0),
      [2, "", "c", 3],
    ],
    [
      "a range that contradicts the texts",
      buildEvent("ab", "abc", 0, 1, 0),
      [2, "", "c", 3],
    ],
    [
      "a hint in place of the emptied text",
      buildEvent("hi", "Message", 0, 0, 2),
      [0, "hi", "", 0],
    ],
    [
      "a hint in place of the previous text",
      buildEvent("Message", "M", 0, 1, 0),
      [0, "", "M", 1],
    ],
    [
      "emoji that share a surrogate",
      buildEvent("😀", "😁", 0, 2, 2),
      [0, "😀", "😁", 2],
    ],
  ])("reduces %s to the net change", (_name, event, expected) => {
    const change = computeTextChange(event, "unrelated");

    expect([
      change.startIndex,
      change.removedText,
      change.insertedText,
      change.caretIndex,
    ]).toEqual(expected);
  });

  it("uses knownText when beforeText is stale", () => {
    const event = buildEvent("::hi", "Hello!", 5, 1, 0);

    expect(computeTextChange(event, "Hello")).toMatchObject({
      beforeText: "Hello",
      insertedText: "!",
    });
  });
});

describe("computeDifference", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("a", "b", " ", "😀", "😁", "🈀"),
  });
  const checkProperty = (predicate) =>
    fc.assert(fc.property(textArbitrary, textArbitrary, predicate), {
      seed: 1,
      numRuns: 1000,
    });

  it("turns the first text into the second", async () => {
    await checkProperty((beforeText, text) => {
      const { startIndex, removedText, insertedText } = computeDifference(
        beforeText,
        text,
      );

      expect(
        beforeText.slice(0, startIndex) +
          insertedText +
          beforeText.slice(startIndex + removedText.length),
      ).toBe(text);
    });
  });

  it("never splits a surrogate pair", async () => {
    await checkProperty((beforeText, text) => {
      const { removedText, insertedText } = computeDifference(beforeText, text);

      expect(`${removedText} ${insertedText}`).not.toMatch(/\p{Cs}/u);
    });
  });
});
