import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";

const startWithEditor = (fieldOptions, text = "Thank you", initialField = "") =>
  startTypingTest([buildTrigger("::ty", [text])], {
    fieldOptions,
    initialField,
  });

describe("editing a field", () => {
  it("replaces only the keyword's range", async () => {
    const test = await startWithEditor({}, "Thank you", "Hi ‸!");
    const applyEdit = jest.spyOn(test.textExpander, "applyEdit");

    await test.typeText("::ty");

    expect(applyEdit.mock.calls).toMatchObject([
      [
        {
          method: "inputConnection",
          startIndex: 3,
          endIndex: 7,
          replacement: "Thank you",
        },
      ],
    ]);
  });

  it("falls back to setText when the input connection ignores the edit", async () => {
    const test = await startWithEditor({});
    jest
      .spyOn(test.textExpander, "applyEdit")
      .mockResolvedValueOnce("dispatched");

    await test.typeText("::ty");
    await test.advanceTime(1000);

    expect(test.getField()).toBe("Thank you‸");
  });

  it("keeps text typed while the request is under way, with the caret after it", async () => {
    const test = await startWithEditor({ requestDelayMs: 300 });

    await test.typeText("::ty, A");
    await test.advanceTime(1000);

    expect(test.getField()).toBe("Thank you, A‸");
  });

  it("expands before an equal character in an editor that derives indexes", async () => {
    const test = await startWithEditor(
      { derivesIndexes: true },
      "Thanks ",
      "‸yes",
    );

    await test.typeText("::ty");

    expect(test.getField()).toBe("Thanks ‸yes");
  });

  it("restores text that a late setText overwrote", async () => {
    const test = await startWithEditor({
      lacksInputConnection: true,
      setTextDelayMs: 500,
    });

    await test.typeText("::ty, Ana");
    await test.advanceTime(5000);

    expect(test.getField()).toBe("Thank you, Ana‸");
  });

  it("expands a keyword that was completed during another edit", async () => {
    const test = await startWithEditor({ requestDelayMs: 900 });

    await test.typeText("::ty::ty");
    await test.advanceTime(5000);

    expect(test.getField()).toBe("Thank youThank you‸");
  });

  it("does nothing when the user changes the keyword first", async () => {
    const test = await startWithEditor({ requestDelayMs: 300 });

    await test.typeText("::ty");
    await test.pressBackspace();
    await test.advanceTime(5000);

    expect(test.getField()).toBe("::t‸");
    expect(test.getScreen().notifications).toEqual({});
  });

  it("does not expand its own output when the keyword is retyped during the edit", async () => {
    const test = await startWithEditor({ requestDelayMs: 300 }, "Type ::ty");
    await test.typeText("::ty");

    await test.pressBackspace();
    await test.typeText("y");
    await test.advanceTime(5000);

    expect(test.getField()).toBe("Type ::ty‸");
  });

  it("does not expand its own output when the edit lands after the timeout", async () => {
    const test = await startTypingTest(
      [buildTrigger("::a", ["::b"]), buildTrigger("::b", ["::a"])],
      {
        fieldOptions: { lacksInputConnection: true, setTextDelayMs: 3000 },
      },
    );

    await test.typeText("::a");
    await test.advanceTime(7000);

    expect(test.getField()).toBe("::b‸");
  });

  it("shortens the expansion, not the user's text, in a field with a length limit", async () => {
    const test = await startWithEditor(
      { lacksInputConnection: true, maxLength: 10 },
      "Thank you",
      "‸, Bo",
    );

    await test.typeText("::ty");

    expect(test.getField()).toBe("Thank ‸, Bo");
  });

  it("verifies a result that takes the field past the length that the service reads", async () => {
    const test = await startWithEditor({}, "x".repeat(60_000));

    await test.typeText("::ty");
    await test.advanceTime(300);

    expect(test.findTrigger("::ty").useCount).toBe(1);
  });

  it("waits for a field whose window is not active yet", async () => {
    const test = await startWithEditor({});
    jest
      .spyOn(test.textExpander, "applyEdit")
      .mockResolvedValueOnce("fieldUnavailable");
    const readField = jest
      .spyOn(test.textExpander, "readField")
      .mockResolvedValue(null);
    await test.typeText("::ty");

    await test.advanceTime(850);
    readField.mockRestore();
    await test.advanceTime(100);

    expect(test.getField()).toBe("Thank you‸");
  });

  it("reports an error and keeps expanding", async () => {
    const test = await startWithEditor({});
    const error = new Error("native call failed");
    jest.spyOn(test.textExpander, "applyEdit").mockRejectedValueOnce(error);

    await test.typeText("::ty ::ty");

    expect(test.getField()).toBe("::ty Thank you‸");
    expect(
      test.services.platform.device.store.getState().reportedErrors,
    ).toEqual([error]);
  });
});

describe("a failed edit", () => {
  async function failEdit() {
    const test = await startWithEditor({});
    test.textExpander.store.setState({ ignoresEdits: true });
    await test.typeText("::ty");
    await test.advanceTime(2000);
    return test;
  }

  it("counts no use", async () => {
    const test = await failEdit();

    expect(test.findTrigger("::ty").useCount).toBe(0);
  });

  it("posts a notification that opens the helper with the resolved text", async () => {
    const test = await failEdit();

    await test.tapNotification("message");

    expect(test.getScreen().overlays.helper.fields[0].value).toBe("Thank you");
  });

  it("is reported when the user leaves the field before the edit", async () => {
    const test = await startTypingTest([
      buildTrigger("::ty", ["Thanks, [input:Name]"]),
    ]);
    await test.typeText("::ty");

    await test.switchField("::ty");
    await test.submitPrompts({ Name: "Bo" });
    await test.advanceTime(1500);

    expect(test.getField()).toBe("::ty‸");
    expect(test.getScreen().notifications.message.title).toBe(
      "::ty couldn't be expanded here",
    );
  });
});
