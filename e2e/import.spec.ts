import { readFile } from "node:fs/promises";

import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getHostMessage, typeInHost } from "./support/host";

const ESPANSO_FILE = `
global_vars:
  - { name: team, type: echo, params: { echo: Support } }
matches:
  - { trigger: ":thanks", replace: "Thank you from {{team}}" }
  - { trigger: ":ip", replace: "{{ip}}", vars: [{ name: ip, type: shell }] }
`;

const pressButton = (page, name) => page.getByRole("button", { name }).click();

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose file");
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

async function openImport(page) {
  await openApp(page, { premium: true });
  await pressButton(page, "Import from another app");
}

test("an imported snippet expands in the host app", async ({ page }) => {
  await openImport(page);
  await chooseFile(page, "base.yml", ESPANSO_FILE);
  await pressButton(page, "Import 1 trigger");
  await expect(page.getByText("Runs a shell command")).toBeVisible();
  await pressButton(page, "Done");

  await typeInHost(page, "::thanks");

  await expect(getHostMessage(page)).toHaveValue("Thank you from Support");
});

test("Cancel leaves the library empty", async ({ page }) => {
  const rows = Array.from({ length: 50_000 }, (_, index) => `k${index},Text`);
  await openImport(page);
  await chooseFile(page, "large.csv", rows.join("\n"));
  await pressButton(page, "Import 50,000 triggers");

  await pressButton(page, "Cancel");

  await expect(page.getByText("Import canceled")).toBeVisible();
  await page.reload();
  await expect(page.getByText("No triggers yet")).toBeVisible();
});

test("importing the exported file adds nothing", async ({ page }) => {
  await openImport(page);
  await addTriggers(page, [["::sum", ["=1+1 on {date}"]]]);
  const download = page.waitForEvent("download");
  await pressButton(page, "Save as CSV");

  await chooseFile(
    page,
    "export.csv",
    await readFile(await (await download).path()),
  );

  await expect(page.getByText("Already in your library")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Nothing to import" }),
  ).toBeDisabled();
});
