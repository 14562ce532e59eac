import { act, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  fillField,
  pressControl,
  renderTriggerEditor,
  resumeAppAfter,
  submitTrigger,
} from "../../../../dev/testing/editorActions";
import { pressButton } from "../../../../dev/testing/pressButton";
import { ENTRIES_DIRECTORY, MAX_FILE_SIZE_BYTES } from "../domain/entryFile";

async function renderNewEntry() {
  const services = await renderTriggerEditor([], { premium: true });
  await fillField("Keyword", "::new");
  await pressButton("Add entry");
  return services;
}

async function submitEntries(services, keyword = "::new") {
  await pressButton("Done");
  return (await submitTrigger(services, keyword)).entries;
}

async function setPickedFile({ platform }, name, mimeType, sizeBytes = 4) {
  const uri = `file:///downloads/${name}`;
  await platform.fileSystem.writeBytes(uri, new Uint8Array(sizeBytes));
  platform.device.store.setState({ pickedFile: { uri, name, mimeType } });
}

it("appends a labeled entry with limited uses", async () => {
  const services = await renderTriggerEditor(
    [buildTrigger("::addr", ["Home"])],
    { premium: true },
  );
  await pressButton("Add entry");
  await fillField("Label", "Office");
  await fillField("Text", "200 Harbor Way");
  await pressControl("switch", /Limit the number of uses/);
  expect(await submitEntries(services, "::addr")).toMatchObject([
    { text: "Home" },
    { label: "Office", text: "200 Harbor Way", remainingUses: 1 },
  ]);
});

it("keeps the text when the kind is switched and switched back", async () => {
  await renderNewEntry();
  await fillField("Text", "Draft");
  await pressControl("radio", "Link");
  await pressControl("radio", "Text");
  expect(screen.getByLabelText("Text")).toHaveDisplayValue("Draft");
});

it("asks before it discards a change", async () => {
  await renderNewEntry();
  await fillField("Label", "Office");
  await pressButton("Back");
  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("deletes an entry after a confirmation", async () => {
  const services = await renderTriggerEditor([
    buildTrigger("::addr", ["Home", "Office"]),
  ]);
  await pressButton("Home");
  await pressButton("Delete entry");
  await pressButton("Delete");
  expect((await submitTrigger(services, "::addr")).entries).toMatchObject([
    { text: "Office" },
  ]);
});

it("keeps a use that was counted while it was open", async () => {
  const trigger = buildTrigger("::code", [
    { kind: "text", text: "Old", remainingUses: 3 },
  ]);
  const services = await renderTriggerEditor([trigger], { premium: true });
  await pressButton(/Entry options/);
  await fillField("Text", "New");
  const entries = [{ ...trigger.entries[0], remainingUses: 2 }];
  await act(() => addTriggers(services, [{ ...trigger, entries }]));
  expect(await submitEntries(services, "::code")).toMatchObject([
    { text: "New", remainingUses: 2 },
  ]);
});

describe("a link", () => {
  async function renderLinkEntry(url) {
    const services = await renderNewEntry();
    await pressControl("radio", "Link");
    await fillField("Web address", url);
    return services;
  }

  it("is stored with a scheme", async () => {
    const services = await renderLinkEntry("example.com");
    expect(await submitEntries(services)).toMatchObject([
      { kind: "link", url: "https://example.com" },
    ]);
  });

  it("can be opened", async () => {
    const { platform } = await renderLinkEntry("example.com");
    await pressButton("Open link");
    expect(platform.device.store.getState().openedUrl).toBe(
      "https://example.com",
    );
  });

  it("is refused when it is no address", async () => {
    await renderLinkEntry("not a link");
    await pressButton("Done");
    expect(
      screen.getByText("Enter an address like example.com"),
    ).toBeOnTheScreen();
  });
});

describe("a file", () => {
  async function renderFileEntry(name, mimeType) {
    const services = await renderNewEntry();
    await setPickedFile(services, name, mimeType);
    await pressControl("radio", "File");
    await pressButton("Choose a file");
    await screen.findByText(name);
    return services;
  }

  it.each([
    ["image", "logo.png", "image/png"],
    ["pdf", "cv.pdf", "application/pdf"],
    ["file", "notes.zip", "application/zip"],
  ])("is stored with kind %s for %s", async (kind, fileName, mimeType) => {
    const services = await renderFileEntry(fileName, mimeType);
    expect(await submitEntries(services)).toMatchObject([{ kind, fileName }]);
  });

  it("can be replaced", async () => {
    const services = await renderFileEntry("old.pdf", "application/pdf");
    await setPickedFile(services, "new.pdf", "application/pdf");
    await pressButton("Replace");
    await screen.findByText("new.pdf");
    expect(await submitEntries(services)).toMatchObject([
      { fileName: "new.pdf" },
    ]);
  });

  function getStoredSize({ platform, entryFiles }, { filePath }) {
    return platform.fileSystem.getFileSize(entryFiles.getFileUri(filePath));
  }

  it("is kept while the Entry editor stays open for a day", async () => {
    const services = await renderFileEntry("cv.pdf", "application/pdf");
    await resumeAppAfter(services, millisecondsInDay);
    const [entry] = await submitEntries(services);
    expect(await getStoredSize(services, entry)).toBe(4);
  });

  it("is kept while the Trigger editor stays open for a day", async () => {
    const services = await renderFileEntry("cv.pdf", "application/pdf");
    await pressButton("Done");
    await resumeAppAfter(services, millisecondsInDay);
    const { entries } = await submitTrigger(services, "::new");
    expect(await getStoredSize(services, entries[0])).toBe(4);
  });

  it("is deleted a day after its draft was discarded", async () => {
    const services = await renderFileEntry("cv.pdf", "application/pdf");
    await pressButton("Back");
    await pressButton("Discard");
    await resumeAppAfter(services, millisecondsInDay);
    const entriesUri = services.entryFiles.getFileUri(ENTRIES_DIRECTORY);
    expect(
      await services.platform.fileSystem.listDirectory(entriesUri),
    ).toEqual([]);
  });

  it("stays when its replacement is too large", async () => {
    const services = await renderFileEntry("old.pdf", "application/pdf");
    await setPickedFile(
      services,
      "new.pdf",
      "application/pdf",
      MAX_FILE_SIZE_BYTES + 1,
    );
    await pressButton("Replace");
    await screen.findByText("This file is larger than 25 MB");
    expect(await submitEntries(services)).toMatchObject([
      { fileName: "old.pdf" },
    ]);
  });

  it("cannot be confirmed while its replacement is loading", async () => {
    const { platform } = await renderFileEntry("old.pdf", "application/pdf");
    jest
      .spyOn(platform.filePicker, "pickFile")
      .mockReturnValue(new Promise(() => undefined));
    await pressButton("Replace");
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });

  it("shows an error when the picker rejects", async () => {
    const { platform } = await renderNewEntry();
    jest
      .spyOn(platform.filePicker, "pickFile")
      .mockRejectedValue(new Error("EIO"));
    await pressControl("radio", "PDF");
    await pressButton("Choose a PDF");
    expect(await screen.findByText("File could not be read")).toBeOnTheScreen();
  });

  it("is required", async () => {
    await renderNewEntry();
    await pressControl("radio", "Image");
    await pressButton("Done");
    expect(screen.getByText("Choose a file first")).toBeOnTheScreen();
  });
});
