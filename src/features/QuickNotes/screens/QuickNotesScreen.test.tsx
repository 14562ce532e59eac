import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { parseTemplate } from "@/features/Templates/domain/parseTemplate";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

async function openNotes({ text = "Order shipped", keywords = [] } = {}) {
  const services = await createTestServices();
  await addTriggers(
    services,
    keywords.map((keyword) => buildTrigger(keyword)),
  );
  await services.quickNotes.addNote({ id: "note", text, createdAt: 0 });
  await renderApp(services);
  await userEvent.press(screen.getByRole("tab", { name: "QuickNote" }));
  return services;
}

async function convertNote(keyword) {
  await pressButton("Convert to trigger");
  await fireEvent.changeText(screen.getByLabelText("Keyword"), keyword);
  await pressButton("Save");
}

describe("Paste", () => {
  it("adds the clipboard's text", async () => {
    const { platform } = await openNotes();
    await platform.clipboard.setText("Gate code 4471");
    await pressButton("Paste");
    expect(screen.getByText("Gate code 4471")).toBeOnTheScreen();
  });

  it("adds the same text once on a double tap", async () => {
    const { platform } = await openNotes();
    await platform.clipboard.setText("Gate code 4471");
    await pressButton("Paste");
    await pressButton("Paste");
    expect(screen.getAllByText("Gate code 4471")).toHaveLength(1);
  });

  it.each([
    ["blank", " \n", /Nothing to paste/],
    ["oversized", "a".repeat(200_001), /up to 200,000 characters/],
  ])("refuses %s text", async (_description, text, expectedMessage) => {
    const { platform, quickNotes } = await openNotes();
    await platform.clipboard.setText(text);
    await pressButton("Paste");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(quickNotes.store.getState().notes).toHaveLength(1);
  });
});

describe("a note", () => {
  it("is copied", async () => {
    const { platform } = await openNotes();
    await pressButton("Copy");
    expect(await platform.clipboard.getText()).toBe("Order shipped");
  });

  it("is deleted", async () => {
    await openNotes();
    await pressButton("Delete");
    expect(screen.getByText("No notes yet")).toBeOnTheScreen();
  });

  it("returns on Undo", async () => {
    await openNotes();
    await pressButton("Delete");
    await pressButton("Undo");
    expect(screen.getByText("Order shipped")).toBeOnTheScreen();
  });

  it("returns on Undo with the note that was deleted after it", async () => {
    const { quickNotes } = await openNotes();
    await act(() => quickNotes.addNote({ id: "2", text: "Hi", createdAt: 1 }));
    await userEvent.press(screen.getAllByLabelText("Delete")[0]);
    await pressButton("Delete");
    await pressButton("Undo");
    expect(quickNotes.store.getState().notes).toHaveLength(2);
  });

  it("stays deleted once its message is gone", async () => {
    const { quickNotes, feedback } = await openNotes();
    await pressButton("Delete");
    await act(() => feedback.hideMessage());
    await act(() => quickNotes.addNote({ id: "2", text: "Hi", createdAt: 1 }));
    await pressButton("Delete");
    await pressButton("Undo");
    expect(quickNotes.store.getState().notes).toMatchObject([{ text: "Hi" }]);
  });

  it("shows the end of a long text on request", async () => {
    await openNotes({ text: `${"line\n".repeat(10)}last` });
    expect(screen.queryByText(/last/)).toBeNull();
    await pressButton("Show the whole note");
    expect(screen.getByText(/last/)).toBeOnTheScreen();
  });
});

describe("Convert to trigger", () => {
  it("keeps the note until the trigger is saved", async () => {
    const { quickNotes } = await openNotes();
    await pressButton("Convert to trigger");
    expect(screen.getByDisplayValue("Order shipped")).toBeOnTheScreen();
    expect(quickNotes.store.getState().notes).toHaveLength(1);
  });

  it("removes the note once the trigger is saved", async () => {
    await openNotes();
    await convertNote("::shipped");
    expect(await screen.findByText("No notes yet")).toBeOnTheScreen();
  });

  it("saves text that looks like a token as plain text", async () => {
    const text = "Due {date} for [input:Name]";
    const { library } = await openNotes({ text });
    await convertNote("::due");
    const [entry] = library.store.getState().triggers.get("note").entries;
    expect(parseTemplate(entry.text)).toEqual([{ type: "text", text }]);
  });

  it("stops at the free limit and keeps the draft and the note", async () => {
    const { library, quickNotes } = await openNotes({
      keywords: ["::a", "::b", "::c"],
    });
    await convertNote("::shipped");
    await screen.findByText("Restore purchases");
    await pressButton("Close");
    expect(screen.getByLabelText("Keyword")).toHaveDisplayValue("::shipped");
    expect(screen.getByDisplayValue("Order shipped")).toBeOnTheScreen();
    expect(library.store.getState().triggers.size).toBe(3);
    expect(quickNotes.store.getState().notes).toHaveLength(1);
  });
});
