import { expect, openApp, test } from "../support/fixtures";
import { captureScreen, pressControl } from "./capture";

/** Diverts the logged errors that contain `expectedText`; any other fails the test. */
function recordExpectedErrors(page, expectedText) {
  return page.addInitScript((expectedText) => {
    const logError = console.error;
    window.expectedErrorCount = 0;
    console.error = (...values) => {
      if (values.join(" ").includes(expectedText))
        window.expectedErrorCount += 1;
      else logError(...values);
    };
  }, expectedText);
}

const waitForExpectedError = (page) =>
  page.waitForFunction(() => window.expectedErrorCount > 0);

test("loading", async ({ page }) => {
  // The database cannot open while this request stays unanswered.
  await page.route("**/*.wasm", () => undefined);
  await page.goto("/");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "startup-loading");
});

test("startup failure", async ({ page }) => {
  await recordExpectedErrors(page, "is not valid JSON");
  await page.addInitScript(() => localStorage.setItem("app:lock", "corrupt"));
  await page.goto("/");
  await waitForExpectedError(page);
  await captureScreen(page, "startup-failure");
});

test("render failure", async ({ page }) => {
  await recordExpectedErrors(page, "appVersion is unreadable");
  await openApp(page);
  await page.evaluate(() => {
    Object.defineProperty(window.longhand.platform, "appVersion", {
      get: () => {
        throw new Error("appVersion is unreadable");
      },
    });
  });
  await pressControl(page, "tab", "common:tabs.Settings");
  await waitForExpectedError(page);
  await captureScreen(page, "render-failure");
});
