import { readFileSync } from "node:fs";

import { getButton, getField, saveTrigger } from "./support/editor";
import { expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, typeInHost } from "./support/host";

test("acceptance 9: a shared PDF is shared again by its keyword", async ({
  page,
}) => {
  await openApp(page);
  await getHost(page)
    .getByRole("button", { name: "Share the sample PDF" })
    .click();
  await getField(getApp(page), "Keyword").fill("::cv");
  await saveTrigger(page);

  await typeInHost(page, "::cv");
  const pendingDownload = page.waitForEvent("download");
  await getButton(getHost(page), "Send to Downloads").click();
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe("Ana Ruiz CV.pdf");
  expect(readFileSync(await download.path())).toEqual(
    readFileSync("dev/public/sample-cv.pdf"),
  );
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
