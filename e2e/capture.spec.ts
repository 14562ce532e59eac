import { readFileSync } from "node:fs";

import { getButton, getField, saveTrigger } from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, typeInHost } from "./support/host";

/** Types `keyword` in the host app, and resolves to the file that it shares. */
async function downloadSharedFile(page, keyword) {
  await typeInHost(page, keyword);
  const pendingDownload = page.waitForEvent("download");
  await getButton(getHost(page), "Send to Downloads").click();
  return pendingDownload;
}

test("acceptance 9: a shared PDF is shared again by its keyword", async ({
  page,
}) => {
  await openApp(page);
  await getHost(page)
    .getByRole("button", { name: "Share the sample PDF" })
    .click();
  await getField(getApp(page), "Keyword").fill("::cv");
  await saveTrigger(page);

  const download = await downloadSharedFile(page, "::cv");
  expect(download.suggestedFilename()).toBe("Ana Ruiz CV.pdf");
  expect(readFileSync(await download.path())).toEqual(
    readFileSync("dev/public/sample-cv.pdf"),
  );
});

test("a shared PDF replaces the entry of its keyword", async ({ page }) => {
  const app = getApp(page);
  await openApp(page);
  await addTriggers(page, [["::cv", ["Old CV"]]]);
  await getButton(getHost(page), "Share the sample PDF").click();
  await getField(app, "Keyword").fill("::cv");
  await app.getByRole("button", { name: "You already have ::cv" }).click();
  await app.getByRole("radio", { name: "Replace “Old CV”" }).click();
  await getButton(app, "Save").click();
  await expect(page.getByText("Saved to ::cv")).toBeVisible();

  const download = await downloadSharedFile(page, "::cv");
  expect(download.suggestedFilename()).toBe("Ana Ruiz CV.pdf");
});

test("acceptance 10: a QuickNote opens in the editor", async ({ page }) => {
  const app = getApp(page);
  await openApp(page);
  await typeInHost(page, "Order shipped");
  await getHost(page).getByRole("button", { name: "Add to QuickNote" }).click();
  await app.getByRole("tab", { name: "QuickNote" }).click();
  await app.getByRole("button", { name: "Convert to trigger" }).click();
  await expect(getField(app, "Text")).toHaveValue("Order shipped");
});
