import {
  addTriggers,
  openApp,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { toggleHost, typeInHost } from "../support/host";
import { captureScreen, pressControl, translate } from "./capture";

const openTryIt = (page) =>
  page.evaluate(() =>
    window.longhand.platform.device.incomingUrls.emit("longhand://try-it"),
  );

test("Try it", async ({ page }) => {
  await openSampleLibrary(page);
  await openTryIt(page);
  await captureScreen(page, "try-it");
  await page.getByRole("button", { name: "::sig", exact: true }).click();
  await pressControl(page, "button", "tryIt:send");
  await page
    .getByRole("textbox", {
      name: await translate(page, "tryIt:message"),
      exact: true,
    })
    .pressSequentially("::a");
  await captureScreen(page, "try-it-suggestions");
  await page.keyboard.type("ddr");
  await captureScreen(page, "try-it-picker");
  await page.getByRole("button", { name: "::refund", exact: true }).click();
  await captureScreen(page, "try-it-prompts");
});

test("Try it with no trigger", async ({ page }) => {
  await openApp(page);
  await openTryIt(page);
  await captureScreen(page, "try-it-empty");
});

test("overlays", async ({ page }) => {
  await openSampleLibrary(page);
  await addTriggers(page, [
    ["::shirt", ["[input:Name] wears [input:Size=S|M|L]"]],
  ]);
  await page.evaluate(() =>
    window.longhand.services.settings.update({ layout: "vertical" }),
  );
  await toggleHost(page);
  await typeInHost(page, "::");
  await captureScreen(page, "overlay-vertical-suggestions");
  await typeInHost(page, "shirt");
  await captureScreen(page, "overlay-choices");
  await page.keyboard.press("Escape");
  await page.evaluate(() => window.longhand.services.expansion.openHelper());
  await captureScreen(page, "overlay-helper");
});
