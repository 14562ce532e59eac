import {
  applyLibraryChange,
  EMPTY_LIBRARY,
} from "@/features/Triggers/domain/libraryState";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { buildKeywordIndex } from "./keywordIndex";
import { findSuggestions } from "./suggestions";

const buildLabeledTrigger = (keyword, label) =>
  buildTrigger(keyword, [{ kind: "text", text: "Text", label }]);

function suggestKeywords(savedTriggers, text) {
  const index = buildKeywordIndex(
    applyLibraryChange(EMPTY_LIBRARY, { savedTriggers }),
  );
  return findSuggestions(index, text, text.length, null).map(
    ({ trigger }) => trigger.keyword,
  );
}

describe("findSuggestions", () => {
  it("ranks the exact keyword, then keywords that start with the query, then the rest", () => {
    const triggers = [
      buildTrigger("::repay", ["Text"], { favorite: true }),
      buildTrigger("::payday", ["Text"], { useCount: 9 }),
      buildTrigger("::pay"),
    ];

    expect(suggestKeywords(triggers, "::pay")).toEqual([
      "::pay",
      "::payday",
      "::repay",
    ]);
  });

  it("ranks a group by favorite, then useCount, then keyword", () => {
    const triggers = [
      buildTrigger("::B"),
      buildTrigger("::a"),
      buildTrigger("::c", ["Text"], { useCount: 4 }),
      buildTrigger("::d", ["Text"], { favorite: true }),
    ];

    expect(suggestKeywords(triggers, "::")).toEqual([
      "::d",
      "::c",
      "::a",
      "::B",
    ]);
  });

  it("keeps the best eight wherever they are stored", () => {
    const triggers = Array.from({ length: 20 }, (_, useCount) =>
      buildTrigger(`::t${useCount}`, ["Text"], { useCount }),
    );

    expect(suggestKeywords(triggers, "::t")).toEqual(
      [19, 18, 17, 16, 15, 14, 13, 12].map((number) => `::t${number}`),
    );
  });

  it("searches entry labels without regard to case", () => {
    expect(
      suggestKeywords([buildLabeledTrigger("::x", "Main Office")], "::OFF"),
    ).toEqual(["::x"]);
  });

  it("does not search entry content", () => {
    expect(suggestKeywords([buildTrigger("::x", ["office"])], "::off")).toEqual(
      [],
    );
  });

  it.each([
    [32, ["::x"]],
    [33, []],
  ])("limits the query length: %i characters", (length, expected) => {
    const trigger = buildLabeledTrigger("::x", "q".repeat(40));

    expect(suggestKeywords([trigger], `::${"q".repeat(length)}`)).toEqual(
      expected,
    );
  });

  it("ends the query at any whitespace", () => {
    expect(
      suggestKeywords([buildLabeledTrigger("::x", "a\tb")], "::a\tb"),
    ).toEqual([]);
  });

  it("uses the last prefix of a word that starts no keyword", () => {
    expect(suggestKeywords([buildTrigger("::pay")], "::std::p")).toEqual([
      "::pay",
    ]);
  });
});
