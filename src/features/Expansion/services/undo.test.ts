import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";

async function expandEntry(text = "Thank you", options = {}) {
  const test = await startTypingTest([buildTrigger("::ty", [text])], options);
  await test.typeText("::ty");
  return test;
}

describe("Backspace after an expansion", () => {
  it.each([
    [4800, "::ty‸"],
    [4801, "Thank yo‸"],
  ])("after %i ms and one step leaves %s", async (delayMs, expected) => {
    const test = await expandEntry();

    await test.advanceTime(delayMs);
    await test.pressBackspace();

    expect(test.getField()).toBe(expected);
  });

  it.each([
    [400, "Thanks‸"],
    [401, "::ty‸"],
  ])(
    "on a final newline after %i ms and one step leaves %s",
    async (delayMs, expected) => {
      const test = await expandEntry("Thanks\n");

      await test.advanceTime(delayMs);
      await test.pressBackspace();

      expect(test.getField()).toBe(expected);
    },
  );

  it("undoes when it deletes only the last code point of an emoji", async () => {
    const test = await expandEntry("Thanks 🙏🏾");

    await test.deleteCharacters(1);

    expect(test.getField()).toBe("::ty‸");
  });

  it("restores the character before an expansion that starts with the cursor", async () => {
    const test = await expandEntry("{cursor}, thanks", { initialField: "Bo" });

    await test.pressBackspace();

    expect(test.getField()).toBe("Bo::ty‸");
  });

  it("is ordinary at another index, even when the text is the same", async () => {
    const test = await expandEntry("Thanks all");

    await test.moveCaret(9);
    await test.pressBackspace();

    expect(test.getField()).toBe("Thanks a‸l");
  });

  it("is ordinary when undo is turned off", async () => {
    const test = await expandEntry();

    await test.services.settings.update({ undoEnabled: false });
    await test.pressBackspace();

    expect(test.getField()).toBe("Thank yo‸");
  });

  it("is ordinary after clearUndoLog", async () => {
    const test = await expandEntry();

    test.services.expansion.clearUndoLog();
    await test.pressBackspace();

    expect(test.getField()).toBe("Thank yo‸");
  });

  it("is ordinary after text typed during the edit", async () => {
    const test = await expandEntry("Thank you", {
      fieldOptions: { requestDelayMs: 300 },
    });

    await test.typeText("!");
    await test.advanceTime(1000);
    await test.pressBackspace();
    await test.advanceTime(1000);

    expect(test.getField()).toBe("Thank you‸");
  });

  it("undoes before an editor that never echoes has been read", async () => {
    const test = await expandEntry("Thank you", {
      fieldOptions: { echo: "never" },
    });

    await test.pressBackspace();

    expect(test.getField()).toBe("::ty‸");
  });
});

describe("a restored keyword", () => {
  it("does not expand when the keyboard autocorrects it", async () => {
    const test = await expandEntry();
    await test.pressBackspace();

    await test.replaceRange(2, 4, "TY ");

    expect(test.getField()).toBe("::TY ‸");
  });

  it("does not expand when the keyboard replaces its prefix too", async () => {
    const test = await expandEntry();
    await test.pressBackspace();

    await test.replaceRange(0, 4, "：：ty ");

    expect(test.getField()).toBe("：：ty ‸");
  });

  it("does not expand when an autocorrection is reverted", async () => {
    const test = await expandEntry();
    await test.pressBackspace();

    await test.replaceRange(2, 4, "to ");
    await test.replaceRange(2, 5, "ty");

    expect(test.getField()).toBe("::ty‸");
  });

  it("expands when the user retypes its end", async () => {
    const test = await expandEntry();

    await test.pressBackspace(2);
    await test.typeText("y");

    expect(test.getField()).toBe("Thank you‸");
  });
});

describe("uses", () => {
  const buildLimitedEntry = (label, remainingUses) => ({
    kind: "text",
    text: label,
    label,
    remainingUses,
  });

  it("stores the count and the time of a use", async () => {
    const test = await expandEntry();

    expect(test.findTrigger("::ty")).toMatchObject({
      useCount: 1,
      lastUsedAt: test.services.platform.clock.getCurrentTime(),
    });
  });

  it("lowers the remaining uses of both the entry and the trigger", async () => {
    const test = await startTypingTest([
      buildTrigger("::c", [buildLimitedEntry("A1", 3)], { remainingUses: 5 }),
    ]);

    await test.typeText("::c");

    expect(test.findTrigger("::c")).toMatchObject({
      remainingUses: 4,
      entries: [{ remainingUses: 2 }],
    });
  });

  it("deletes only the used-up entry of several", async () => {
    const test = await startTypingTest([
      buildTrigger("::c", [
        buildLimitedEntry("A1", 1),
        buildLimitedEntry("B2", 1),
      ]),
    ]);

    await test.typeText("::c");
    await test.selectEntry("B2");

    expect(test.findTrigger("::c").entries).toMatchObject([
      { label: "A1", remainingUses: 1 },
    ]);
  });

  it("lowers a nested trigger once per expansion", async () => {
    const test = await startTypingTest([
      buildTrigger("::c", ["A1"], { remainingUses: 3 }),
      buildTrigger("::both", ["{trigger:c} {trigger:c}"]),
    ]);

    await test.typeText("::both");

    expect(test.findTrigger("::c").remainingUses).toBe(2);
  });

  it("returns everything that a use changed on undo", async () => {
    const test = await startTypingTest([
      buildTrigger("::c", [buildLimitedEntry("A1", 1)]),
      buildTrigger("::m", ["Code {trigger:c}"], { remainingUses: 2 }),
    ]);
    const { triggers } = test.services.library.store.getState();

    await test.typeText("::m");
    await test.pressBackspace();

    expect(test.services.library.store.getState().triggers).toEqual(triggers);
  });

  it("does not restore a used-up trigger over a new one with its keyword", async () => {
    const test = await startTypingTest([
      buildTrigger("::c", ["A1"], { remainingUses: 1 }),
    ]);
    await test.typeText("::c");
    await addTriggers(test.services, [buildTrigger("::c", ["B2"])]);

    await test.pressBackspace();

    expect(test.findTrigger("::c").entries).toMatchObject([{ text: "B2" }]);
  });
});
