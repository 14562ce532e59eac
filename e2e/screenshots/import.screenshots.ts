import {
  addTriggers,
  expect,
  openApp,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { captureScreen, pressControl, translate } from "./capture";

const ESPANSO_FILE = `
global_vars:
  - { name: team, type: echo, params: { echo: Support } }
matches:
  - { trigger: ":thanks", replace: "Thank you for your patience. {{team}}" }
  - { trigger: ":late", form: "Hi [[Name]], your order is running late" }
  - { trigger: ":hours", replace: "We are open from 9:00 to 18:00" }
  - { trigger: ":hours", replace: "We are closed on Sundays" }
  - { trigger: ":a-keyword-of-thirty-two-chars-", replace: "The longest keyword" }
  - { trigger: ":eta", replace: "It arrives within three working days" }
  - { trigger: ":sig", replace: "Kind regards, Ana" }
  - { trigger: ":addr", replace: "4 Harbour Road, Bristol" }
  - { trigger: ":ip", replace: "My address is {{ip}}", vars: [{ name: ip, type: shell }] }
  - { trigger: ":link", replace: "[title]({{url}})", vars: [{ name: url, type: clipboard }] }
  - { regex: ':greet\\((?P<name>.*)\\)', replace: "Hi {{name}}" }
`;

async function openImport(page) {
  await pressControl(page, "tab", "common:tabs.Settings");
  await pressControl(page, "button", "importExport:title");
}

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await pressControl(page, "button", "importExport:import.chooseFile");
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

const pressSubmit = (page, count) =>
  pressControl(page, "button", "importExport:preview.submit", { count });

async function waitForResult(page) {
  await page
    .getByText(await translate(page, "importExport:preview.result.title"))
    .waitFor();
}

test("premium import", async ({ page }) => {
  await openSampleLibrary(page);
  await openImport(page);
  await captureScreen(page, "import-export");
  await chooseFile(page, "support.yml", ESPANSO_FILE);
  await captureScreen(page, "import-added");
  await pressControl(page, "tab", "importExport:preview.tabs.skipped");
  await captureScreen(page, "import-skipped");
  await pressControl(page, "tab", "importExport:preview.tabs.conflicts");
  await pressControl(page, "radio", "importExport:preview.conflict.replace");
  await captureScreen(page, "import-conflicts");
  await page.getByRole("button", { name: /^Import(ar)? \d/ }).click();
  await waitForResult(page);
  await captureScreen(page, "import-result");
});

test("free import", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig"]]);
  await openImport(page);
  await chooseFile(page, "support.yml", ESPANSO_FILE);
  await captureScreen(page, "import-free");
  await pressSubmit(page, 2);
  await waitForResult(page);
  await captureScreen(page, "import-free-result");
});

test("spreadsheet", async ({ page }) => {
  await openApp(page, { premium: true });
  await openImport(page);
  await captureScreen(page, "import-export-empty");
  await chooseFile(
    page,
    "Replies.csv",
    '"brb","Be right back","Away"\n"omw","On my way",""',
  );
  await captureScreen(page, "import-textexpander");
  await pressControl(page, "tab", "importExport:preview.tabs.conflicts");
  await captureScreen(page, "import-no-conflicts");
  await pressControl(page, "button", "importExport:preview.columns.change");
  await captureScreen(page, "import-columns");
});

test("refused file", async ({ page }) => {
  await openApp(page);
  await openImport(page);
  await chooseFile(page, "replies.csv", [0xff, 0xfe, 0x61, 0x00]);
  await captureScreen(page, "import-refused");
});

test("reading a file", async ({ page }) => {
  await openApp(page);
  await openImport(page);
  // Parsing starts from a timer, so a paused clock holds this state.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await chooseFile(page, "support.yml", ESPANSO_FILE);
  await page
    .getByText(await translate(page, "importExport:preview.reading"))
    .waitFor();
  await captureScreen(page, "import-reading");
});

test("large import", async ({ page }) => {
  await openApp(page, { premium: true });
  await openImport(page);
  const rows = Array.from(
    { length: 30_000 },
    (_, index) => `sku${index},Part number ${index}`,
  );
  await chooseFile(page, "parts.csv", rows.join("\n"));
  await pressSubmit(page, rows.length);
  await expect(
    page.getByRole("dialog").getByRole("progressbar"),
  ).not.toHaveAttribute("aria-valuenow", "0");
  await captureScreen(page, "import-progress");
});
