import { openApp, openSampleLibrary, test } from "../support/fixtures";
import { captureScreen, pressControl } from "./capture";

test("no notes", async ({ page }) => {
  await openApp(page);
  await pressControl(page, "tab", "common:tabs.QuickNotes");
  await captureScreen(page, "quick-notes-empty");
});

test("notes", async ({ page }) => {
  await openSampleLibrary(page);
  await pressControl(page, "tab", "common:tabs.QuickNotes");
  await captureScreen(page, "quick-notes");
  await pressControl(page, "button", "common:delete");
  await page.evaluate(() =>
    window.longhand.platform.clipboard.setText(
      "Returns are free within 30 days of delivery. ".repeat(10),
    ),
  );
  await pressControl(page, "button", "quickNotes:paste");
  await captureScreen(page, "quick-notes-long-and-undo");
});
