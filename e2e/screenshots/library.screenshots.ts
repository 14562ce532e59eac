import { millisecondsInDay } from "date-fns/constants";

import {
  addTriggers,
  openApp,
  openFreshInstall,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { captureScreen, pressControl, translate } from "./capture";

const LONG_PRESS = { delay: 800 };

function setSort(page, triggerSort) {
  return page.evaluate(
    (triggerSort) => window.longhand.services.settings.update({ triggerSort }),
    triggerSort,
  );
}

test("empty library", async ({ page }) => {
  await openFreshInstall(page);
  await page.evaluate(() =>
    window.longhand.services.settings.update({ onboardingCompleted: true }),
  );
  await captureScreen(page, "library-empty");
  await pressControl(page, "button", "triggerList:moreOptions");
  await captureScreen(page, "library-menu");
  await pressControl(page, "button", "triggerList:menu.Categories");
  await captureScreen(page, "categories-empty");
});

test("list", async ({ page }) => {
  await openSampleLibrary(page);
  await captureScreen(page, "library-manual");
  await pressControl(page, "button", "triggerList:sort.action");
  await captureScreen(page, "library-sort");
  await pressControl(page, "radio", "triggerList:sort.mostUsed.title");
  await captureScreen(page, "library");
  await page.getByRole("searchbox").fill("re");
  await captureScreen(page, "library-search");
  await page.getByRole("searchbox").fill("zebra");
  await captureScreen(page, "library-no-results");
});

test("selection", async ({ page }) => {
  await openSampleLibrary(page);
  await page.getByRole("button", { name: /^::addr/ }).click(LONG_PRESS);
  await captureScreen(page, "library-selection");
  await pressControl(page, "button", "triggerList:moreOptions");
  await captureScreen(page, "library-selection-menu");
  await pressControl(page, "button", "triggerList:selection.all");
  await pressControl(page, "button", "triggerList:selection.moveToCategory");
  await captureScreen(page, "library-selection-category");
});

test("lapsed premium with expansion off", async ({ page }) => {
  await openSampleLibrary(page);
  await setSort(page, "recent");
  await addTriggers(page, [
    [
      "::a-keyword-of-thirty-two-letters",
      ["Dear [input:Name], thank you for writing to us"],
      { updatedAt: 1 },
    ],
  ]);
  await page.evaluate(() => {
    const { billing, systemAccess } = window.longhand.platform;
    billing.setEntitlement(false);
    systemAccess.statusStore.setState({ accessibilityEnabled: false });
  });
  await captureScreen(page, "library-lapsed");
});

// Ads are for the free plan and the reminder is for premium, so the two never
// show together.
test("the banner with the backup reminder, then with an ad", async ({
  page,
}) => {
  await openSampleLibrary(page);
  await setSort(page, "name");
  await page.evaluate((elapsedMs) => {
    const { clock, device, systemAccess } = window.longhand.platform;
    systemAccess.statusStore.setState({ accessibilityEnabled: false });
    clock.skipTime(elapsedMs);
    device.foregroundChanges.emit(true);
  }, 15 * millisecondsInDay);
  await captureScreen(page, "library-banner-reminder");
  await page.evaluate(() => {
    const { platform, services } = window.longhand;
    platform.billing.setEntitlement(false);
    platform.ads.store.setState({ loadsAds: true });
    return services.settings.update({ adsConsent: null });
  });
  await captureScreen(page, "library-banner-ad");
});

test("pages of the manual order", async ({ page }) => {
  await openApp(page, { premium: true });
  await addTriggers(
    page,
    Array.from({ length: 100 }, (_, index) => [`::reply${index + 1}`]),
  );
  await setSort(page, "manual");
  const name = await translate(page, "triggerList:page.next");
  await page.getByRole("button", { name }).first().click();
  await captureScreen(page, "library-pages");
});

test("categories", async ({ page }) => {
  await openSampleLibrary(page);
  await pressControl(page, "button", "triggerList:moreOptions");
  await pressControl(page, "button", "triggerList:menu.Categories");
  await captureScreen(page, "categories");
  await page.getByRole("button", { name: /^Work/ }).click();
  await captureScreen(page, "categories-menu");
  await pressControl(page, "button", "triggerList:categories.rename");
  await captureScreen(page, "categories-rename");
  await pressControl(page, "button", "common:cancel");
  await page.getByRole("button", { name: /^Work/ }).click();
  await pressControl(page, "button", "common:delete");
  await captureScreen(page, "categories-delete");
});
