import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";
import { createInAppEditor } from "./inAppEditor";

async function attachEditor() {
  const test = await startTypingTest([buildTrigger("::b", ["({cursor})"])]);
  const editor = createInAppEditor(test.services, "::");
  test.services.expansion.attachInAppEditor(editor.textExpander);
  return { ...test, editor };
}

describe("the in-app editor, with Android's order of events", () => {
  it("keeps the requested caret when the keystroke's selection event follows the edit", async () => {
    const { editor, advanceTime } = await attachEditor();
    editor.reportTextChange("::b", 3);
    await advanceTime(0);

    editor.reportSelectionChange({ start: 3, end: 3 });

    expect(editor.store.getState().requestedSelection).toEqual({
      start: 1,
      end: 1,
    });
  });

  it("releases the requested caret when the user moves it", async () => {
    const { editor, advanceTime } = await attachEditor();
    editor.reportTextChange("::b", 3);
    await advanceTime(0);

    editor.reportSelectionChange({ start: 0, end: 0 });

    expect(editor.store.getState().requestedSelection).toBeUndefined();
  });

  it("counts one use for a keyword and a space that arrive together", async () => {
    const { editor, advanceTime, findTrigger } = await attachEditor();

    editor.reportTextChange("::b", 3);
    editor.reportTextChange("::b ", 4);
    await advanceTime(2000);

    expect(editor.store.getState().text).toBe("( )");
    expect(findTrigger("::b").useCount).toBe(1);
  });
});
