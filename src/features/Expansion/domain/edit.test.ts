import { buildEdit, createTarget, isEditResult, rebaseTarget } from "./edit";

const TARGET = createTarget(
  { fieldId: 1, text: "a ::go z", caretIndex: 6 },
  2,
  6,
);
const PLAIN = { text: "Going\nnow", cursorIndex: null };

function renderEdit(text, replacement) {
  const target = rebaseTarget(TARGET, text);
  if (!target) return null;
  const { resultText, request } = buildEdit({ target, replacement });
  return `${resultText.slice(0, request.caretIndex)}‸${resultText.slice(request.caretIndex)}`;
}

describe("an edit on a rebased target", () => {
  it.each([
    ["no change", "a ::go z", "a Going\nnow‸ z"],
    ["typing at the caret", "a ::go!! z", "a Going\nnow!!‸ z"],
    ["typing before the keyword", "ab ::go z", "ab‸ Going\nnow z"],
    ["typing further on", "a ::go zy", "a Going\nnow zy‸"],
    ["a shortened keyword", "a ::g z", null],
    ["a changed keyword", "a ::so z", null],
    ["an emptied field", "", null],
  ])("handles %s", (_name, text, expected) => {
    expect(renderEdit(text, PLAIN)).toBe(expected);
  });

  it("moves text typed at the caret to the cursor token", () => {
    expect(renderEdit("a ::go!! z", { text: "()", cursorIndex: 1 })).toBe(
      "a (!!‸) z",
    );
  });
});

describe("isEditResult", () => {
  it.each([
    ["the requested text", "a Going\nnow z", true],
    ["dropped newlines", "a Goingnow z", true],
    ["a truncated text", "a Going\nn", true],
    ["the unchanged text", "a ::go z", false],
    ["a keystroke", "a ::go! z", false],
    ["a committed word", "a ::go now z", false],
    ["an autocorrected keyword", "a ::to z", false],
    ["an emptied field", "", false],
  ])("classifies %s", (_name, text, expected) => {
    const edit = buildEdit({ target: TARGET, replacement: PLAIN });

    expect(isEditResult(edit, TARGET.text, text)).toBe(expected);
  });
});
