import { openApp, openSampleLibrary, test } from "../support/fixtures";
import { captureScreen, pressControl } from "./capture";

function shareText(page, text) {
  return page.evaluate(
    (text) =>
      window.longhand.platform.device.shares.emit({ kind: "text", text }),
    text,
  );
}

/** Shares the sample PDF under each of `names`, and one missing file under each of `missingNames`. */
function shareFiles(page, names, missingNames = []) {
  return page.evaluate(
    async ([names, missingNames]) => {
      const { fileSystem, device } = window.longhand.platform;
      const response = await fetch("/sample-cv.pdf");
      await fileSystem.writeBytes("content://pdf", await response.bytes());
      const mimeType = "application/pdf";
      const files = [
        ...names.map((name) => ({ uri: "content://pdf", name, mimeType })),
        ...missingNames.map((name) => ({ uri: "content://", name, mimeType })),
      ];
      device.shares.emit({ kind: "files", files });
    },
    [names, missingNames],
  );
}

test("a file", async ({ page }) => {
  await openSampleLibrary(page);
  await shareFiles(page, ["Ana Ruiz CV 2027.pdf"]);
  await page.getByRole("img", { name: "Ana Ruiz CV 2027.pdf" }).waitFor();
  await captureScreen(page, "share-in-file");
  await page.getByRole("textbox").first().fill("::cv");
  await captureScreen(page, "share-in-taken-keyword");
  await pressControl(page, "radio", "shareIn:destination.existing");
  await captureScreen(page, "share-in-search");
  await page.getByRole("searchbox").fill("cv");
  await page.getByRole("button", { name: /^::cv/ }).click();
  await page.getByRole("radio", { name: "Ana Ruiz CV.pdf" }).click();
  await captureScreen(page, "share-in-replace");
});

test("text, then a link", async ({ page }) => {
  await openApp(page);
  await shareText(page, "Your order ships on {date}.\nThanks for waiting!");
  await shareText(page, "https://example.com/ana/30min");
  await pressControl(page, "button", "common:save");
  await captureScreen(page, "share-in-text");
  await pressControl(page, "button", "common:back");
  await captureScreen(page, "share-in-discard");
  await pressControl(page, "button", "common:discard.confirm");
  await captureScreen(page, "share-in-link");
});

test("several files", async ({ page }) => {
  await openSampleLibrary(page);
  await shareFiles(page, ["Price list.pdf", "Terms.pdf"], ["Catalog.pdf"]);
  await captureScreen(page, "share-in-files");
});

test("an unreadable file", async ({ page }) => {
  await openApp(page);
  await shareFiles(page, [], ["Catalog.pdf"]);
  await captureScreen(page, "share-in-failed");
});
