import { act, screen, userEvent } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  createTestServices,
  setPremium,
} from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

const FIVE_ROWS = "a,One\nb,Two\nc,Three\nd,Four\ne,Five";

let services;

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openImport({ premium = true, triggers = [] } = {}) {
  services = await createTestServices({ premium });
  await renderApp(services);
  await pressButton("Import from another app");
  await act(() => addTriggers(services, triggers));
}

async function chooseFile(content, buttonName = "Choose file") {
  const pickedFile = { uri: "file:///cache/a", name: "a.csv", mimeType: null };
  await services.platform.fileSystem.writeBytes(
    pickedFile.uri,
    new TextEncoder().encode(content),
  );
  services.platform.device.store.setState({ pickedFile });
  await pressButton(buttonName);
}

function listStoredTriggers() {
  return Array.from(
    services.library.store.getState().triggers.values(),
    ({ keyword, entries }) =>
      [keyword, ...entries.map(({ text }) => text)].join(" "),
  );
}

it("lists a skipped snippet with its reason", async () => {
  await openImport();
  await chooseFile('"a","x"\n"b","%clipboard"');
  await pressControl("tab", "Skipped: 1");
  expect(screen.getByText(/Pastes the clipboard/)).toBeOnTheScreen();
});

it("warns that TextExpander scripts come in as text", async () => {
  await openImport();
  await chooseFile('"a","x"');
  expect(await screen.findByText(/never run/)).toBeOnTheScreen();
});

it("applies the resolution chosen for a conflict", async () => {
  await openImport({ triggers: [buildTrigger("::a", ["Old"])] });
  await chooseFile("a,New");
  await pressControl("radio", "Add as entry");
  await pressButton("Import 1 trigger");
  expect(listStoredTriggers()).toEqual(["::a Old New"]);
});

it("imports with the columns that the user chose", async () => {
  await openImport();
  await chooseFile("Hello,hi");
  await pressButton("Change columns");
  await userEvent.press(screen.getAllByRole("radio", { name: "B · hi" })[0]);
  await userEvent.press(screen.getAllByRole("radio", { name: "A · Hello" })[1]);
  await pressButton("Apply");
  await pressButton("Import 1 trigger");
  expect(listStoredTriggers()).toEqual(["::hi Hello"]);
});

it("undoes a completed import", async () => {
  await openImport();
  await chooseFile(FIVE_ROWS);
  await pressButton("Import 5 triggers");
  await pressButton("Undo import");
  expect(listStoredTriggers()).toEqual([]);
});

it("names the line of a broken file", async () => {
  await openImport();
  await chooseFile('a,x\nb,"y');
  expect(await screen.findByText(/quote on line 2/)).toBeOnTheScreen();
});

it("previews another file after a refusal", async () => {
  await openImport();
  await chooseFile("");
  await chooseFile("a,x", "Choose another file");
  expect(
    await screen.findByRole("tab", { name: "Added: 1" }),
  ).toBeOnTheScreen();
});

it("imports the triggers that a free user checked", async () => {
  await openImport({ premium: false });
  await chooseFile(FIVE_ROWS);
  await pressControl("checkbox", /::a/);
  await pressControl("checkbox", /::e/);
  await pressButton("Import 3 triggers");
  expect(listStoredTriggers()).toEqual(["::b Two", "::c Three", "::e Five"]);
});

it("names the triggers that the free plan left out", async () => {
  await openImport({ premium: false });
  await chooseFile("a,One\nb,Two\nc,Three\nd,Four");
  await pressButton("Import 3 triggers");
  expect(screen.getByText(/Not on the free plan/)).toBeOnTheScreen();
});

it("names a conflict that was skipped", async () => {
  await openImport({ triggers: [buildTrigger("::a", ["Old"])] });
  await chooseFile("a,New\nb,Two");
  await pressButton("Import 1 trigger");
  expect(screen.getByText("You kept your own version")).toBeOnTheScreen();
});

it("marks a trigger that needs premium", async () => {
  await openImport({ premium: false });
  await chooseFile('"a","%fill:Name%"');
  expect(
    await screen.findByRole("button", { name: "::a needs Premium" }),
  ).toBeOnTheScreen();
});

it("offers the whole file once a free user has bought premium", async () => {
  await openImport({ premium: false });
  await chooseFile(FIVE_ROWS);
  await screen.findByRole("button", { name: "Import 3 triggers" });
  await act(() => setPremium(services, true));
  expect(
    screen.getByRole("button", { name: "Import 5 triggers" }),
  ).toBeOnTheScreen();
});

it("says how many file entries an export leaves out", async () => {
  const file = {
    kind: "file",
    filePath: "entries/1/a",
    fileName: "a",
    mimeType: "text/plain",
    sizeBytes: 1,
  };
  await openImport({ triggers: [buildTrigger("::a", [file, "x"])] });
  expect(screen.getByText(/^1 file entry is left out/)).toBeOnTheScreen();
});
