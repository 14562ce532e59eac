import * as fc from "fast-check";

import {
  applyLibraryChange,
  EMPTY_LIBRARY,
} from "@/features/Triggers/domain/libraryState";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { buildKeywordIndex, findMatch } from "./keywordIndex";

function findMatchAtEnd(keywords, text) {
  const savedTriggers = keywords.map((keyword) => buildTrigger(keyword));
  const index = buildKeywordIndex(
    applyLibraryChange(EMPTY_LIBRARY, { savedTriggers }),
  );
  const match = findMatch(index, text, text.length);
  return match && [match.trigger.keyword, match.startIndex, match.isWaiting];
}

describe("findMatch", () => {
  it.each([
    ["after an extra colon", "::go", ":::go", 1],
    ["after a line break", "::go", "a\n::go", 2],
    ["typed as a ligature", "::fin", "é ::ﬁn", 2],
    ["typed with a combining accent", "::más", "::ma\u0301s", 0],
    ["typed with a final sigma", "::οδοσ", "::ΟΔΟΣ", 0],
    ["after text that normalization lengthens", "::go", "㍿…::go", 2],
    [
      "of 32 characters outside the BMP",
      `::${"😀".repeat(30)}`,
      `x::${"😀".repeat(30)}`,
      1,
    ],
    ["at the end of a very long word", "::go", `${"字".repeat(500)}::go`, 500],
  ])("finds a keyword %s", (_name, keyword, text, startIndex) => {
    expect(findMatchAtEnd([keyword], text)).toEqual([
      keyword,
      startIndex,
      false,
    ]);
  });

  it("returns null when the keyword does not end at caretIndex", () => {
    expect(findMatchAtEnd(["::go"], "::gone")).toBeNull();
  });

  it("does not wait for a longer keyword that starts later", () => {
    expect(findMatchAtEnd(["::p::q", "::qr"], "::p::q")).toEqual([
      "::p::q",
      0,
      false,
    ]);
  });

  it("agrees with a linear scan of the keywords", async () => {
    const unit = fc.constantFrom("a", "b", ":", "::");
    const keywordArbitrary = fc
      .string({ unit, minLength: 1, maxLength: 3 })
      .map((stem) => `::${stem}`);
    const scanKeywords = (keywords, text) => {
      const [keyword] = keywords
        .filter((other) => text.endsWith(other))
        .sort((first, second) => second.length - first.length);
      if (!keyword) return null;
      const startIndex = text.length - keyword.length;
      const suffixes = Array.from({ length: startIndex + 1 }, (_, index) =>
        text.slice(index),
      );
      const isWaiting = suffixes.some((suffix) =>
        keywords.some((other) => other !== suffix && other.startsWith(suffix)),
      );
      return [keyword, startIndex, isWaiting];
    };

    await fc.assert(
      fc.property(
        fc.uniqueArray(keywordArbitrary),
        fc.string({ unit }),
        (keywords, text) => {
          expect(findMatchAtEnd(keywords, text)).toEqual(
            scanKeywords(keywords, text),
          );
        },
      ),
      { seed: 2, numRuns: 2000 },
    );
  });
});
