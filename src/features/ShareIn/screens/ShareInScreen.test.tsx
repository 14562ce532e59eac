import { act, fireEvent, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { findTriggerByKeyword } from "@/features/Triggers/domain/libraryState";

import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import {
  pressButtonTwice,
  pressControl,
  resumeAppAfter,
} from "../../../../dev/testing/editorActions";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

const FILE_BYTES = new Uint8Array([37, 80, 68, 70]);

async function openApp(triggers = []) {
  const services = await createTestServices();
  await addTriggers(services, triggers);
  await renderApp(services);
  return services;
}

function shareContent({ platform }, content) {
  return act(async () => {
    platform.device.shares.emit(content);
    await settlePendingWork();
  });
}

function shareText(services, text) {
  return shareContent(services, { kind: "text", text });
}

async function createFile({ platform }, name, bytes = FILE_BYTES) {
  const uri = `content://provider/${name}`;
  await platform.fileSystem.writeBytes(uri, bytes);
  return { uri, name, mimeType: "application/pdf" };
}

async function saveWithKeyword(keyword) {
  await fireEvent.changeText(await screen.findByLabelText("Keyword"), keyword);
  await pressButton("Save");
}

async function chooseTrigger(keyword) {
  await pressControl("radio", "Existing trigger");
  await fireEvent.changeText(screen.getByLabelText("Search triggers"), keyword);
  await pressButton(new RegExp(`^${keyword}`));
}

async function closePaywall() {
  await screen.findByText("Restore purchases");
  await pressButton("Close");
}

function getEntries({ library }, keyword) {
  return findTriggerByKeyword(library.store.getState(), keyword)?.entries;
}

function readSavedFile(services, keyword) {
  const [{ filePath }] = getEntries(services, keyword);
  const fileUri = services.entryFiles.getFileUri(filePath);
  return services.platform.fileSystem.readBytes(fileUri);
}

describe("a new trigger", () => {
  it("is saved with its label and then listed", async () => {
    const services = await openApp();
    await shareText(services, "Order shipped");
    await fireEvent.changeText(screen.getByLabelText("Label"), "Status");
    await saveWithKeyword("::ship");
    expect(getEntries(services, "::ship")).toMatchObject([
      { text: "Order shipped", label: "Status" },
    ]);
    expect(screen.getByRole("button", { name: /^::ship/ })).toBeOnTheScreen();
  });

  it("shows a taken keyword beside its field", async () => {
    const services = await openApp([buildTrigger("::sig")]);
    await shareText(services, "Order shipped");
    await saveWithKeyword("::SIG");
    expect(
      screen.getByText("Another trigger has this keyword"),
    ).toBeOnTheScreen();
  });

  it("offers the trigger that has its keyword", async () => {
    const services = await openApp([buildTrigger("::cv", ["Old"])]);
    await shareText(services, "New");
    await fireEvent.changeText(screen.getByLabelText("Keyword"), "::CV");
    await pressButton(/You already have ::cv/);
    expect(
      screen.getByRole("radio", { name: "Replace “Old”" }),
    ).toBeOnTheScreen();
  });

  it("points out a keyword that is the start of another", async () => {
    const services = await openApp([buildTrigger("::addr")]);
    await shareText(services, "Order shipped");
    await fireEvent.changeText(screen.getByLabelText("Keyword"), "::a");
    expect(screen.getByText(/::a is the start of ::addr/)).toBeOnTheScreen();
  });

  it("previews text that looks like a token as it was written", async () => {
    await shareText(await openApp(), "Due {date}");
    expect(screen.getByText("Due {date}")).toBeOnTheScreen();
  });
});

describe("an existing trigger", () => {
  async function openShareForAddress() {
    const services = await openApp([
      buildTrigger("::addr", ["Home", "Office"]),
    ]);
    await shareText(services, "Cabin");
    await chooseTrigger("::addr");
    return () => getEntries(services, "::addr").map(({ text }) => text);
  }

  it("gains an entry", async () => {
    const getTexts = await openShareForAddress();
    await pressButton("Save");
    expect(getTexts()).toEqual(["Home", "Office", "Cabin"]);
  });

  it("gains one entry on a double tap", async () => {
    const getTexts = await openShareForAddress();
    await pressButtonTwice("Save");
    expect(getTexts()).toEqual(["Home", "Office", "Cabin"]);
  });

  it("has one entry replaced", async () => {
    const getTexts = await openShareForAddress();
    await pressControl("radio", "Replace “Home”");
    await pressButton("Save");
    expect(getTexts()).toEqual(["Cabin", "Office"]);
  });

  it("gets the replaced entry back on Undo", async () => {
    const getTexts = await openShareForAddress();
    await pressControl("radio", "Replace “Home”");
    await pressButton("Save");
    await pressButton("Undo");
    expect(getTexts()).toEqual(["Home", "Office"]);
  });
});

describe("files", () => {
  it("are saved although the source is gone by then", async () => {
    const services = await openApp();
    const { fileSystem } = services.platform;
    const file = await createFile(services, "cv.pdf");
    await shareContent(services, { kind: "files", files: [file] });
    await fileSystem.deletePath(file.uri);
    await saveWithKeyword("::cv");
    expect(await readSavedFile(services, "::cv")).toEqual(FILE_BYTES);
  });

  it("are kept while the share stays open for a day", async () => {
    const services = await openApp();
    const files = [await createFile(services, "cv.pdf")];
    await shareContent(services, { kind: "files", files });
    await resumeAppAfter(services, millisecondsInDay);
    await saveWithKeyword("::cv");
    expect(await readSavedFile(services, "::cv")).toEqual(FILE_BYTES);
  });

  it("become one entry each, except those left out", async () => {
    const services = await openApp();
    const files = await Promise.all(
      ["a.pdf", "b.pdf", "c.pdf"].map((name) => createFile(services, name)),
    );
    await shareContent(services, { kind: "files", files });
    await pressButton("Leave out b.pdf");
    await saveWithKeyword("::docs");
    expect(getEntries(services, "::docs")).toMatchObject([
      { fileName: "a.pdf" },
      { fileName: "c.pdf" },
    ]);
  });

  it("names the one that is too large and offers the rest", async () => {
    const services = await openApp();
    const files = [
      await createFile(services, "big.pdf", new Uint8Array(26 * 1024 * 1024)),
      await createFile(services, "small.pdf"),
    ];
    await shareContent(services, { kind: "files", files });
    expect(
      screen.getByText("big.pdf This file is larger than 25 MB"),
    ).toBeOnTheScreen();
    expect(screen.getByText("small.pdf")).toBeOnTheScreen();
  });

  it("reports an unreadable share", async () => {
    await shareContent(await openApp(), { kind: "unreadable" });
    expect(screen.getByText("File could not be read")).toBeOnTheScreen();
  });
});

describe("arrival", () => {
  it("opens the share that launched the app before onboarding", async () => {
    const services = await createTestServices();
    await services.settings.update({ onboardingCompleted: false });
    services.platform.device.shares.emit({ kind: "text", text: "Hello" });
    await renderApp(services);
    await saveWithKeyword("::hi");
    expect(getEntries(services, "::hi")).toMatchObject([{ text: "Hello" }]);
  });

  it("keeps the first share's draft when a second arrives", async () => {
    const services = await openApp();
    await shareText(services, "First");
    await fireEvent.changeText(screen.getByLabelText("Keyword"), "::one");
    await shareText(services, "Second");
    await pressButton("Save");
    await saveWithKeyword("::two");
    expect(getEntries(services, "::one")).toMatchObject([{ text: "First" }]);
    expect(getEntries(services, "::two")).toMatchObject([{ text: "Second" }]);
  });

  it("opens again after an earlier share was discarded", async () => {
    const services = await openApp();
    await shareText(services, "First");
    await pressButton("Back");
    await pressButton("Discard");
    expect(screen.queryByText("First")).toBeNull();
    await shareText(services, "Second");
    expect(screen.getByText("Second")).toBeOnTheScreen();
  });

  it("stays open when discarding is declined", async () => {
    await shareText(await openApp(), "First");
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByText("First")).toBeOnTheScreen();
  });
});

describe("the free limits", () => {
  it("stop a fourth trigger and keep the draft", async () => {
    const services = await openApp(
      ["::a", "::b", "::c"].map((keyword) => buildTrigger(keyword)),
    );
    await shareText(services, "Order shipped");
    await saveWithKeyword("::ship");
    await closePaywall();
    expect(getEntries(services, "::ship")).toBeUndefined();
    expect(screen.getByLabelText("Keyword")).toHaveDisplayValue("::ship");
    expect(screen.getByText("Order shipped")).toBeOnTheScreen();
  });

  it("stop a sixth entry and keep the draft", async () => {
    const services = await openApp([buildTrigger("::a", Array.from("12345"))]);
    await shareText(services, "Order shipped");
    await chooseTrigger("::a");
    await pressButton("Save");
    await closePaywall();
    expect(getEntries(services, "::a")).toHaveLength(5);
    expect(
      screen.getByRole("radio", { name: "Add as a new entry" }),
    ).toBeChecked();
  });
});
