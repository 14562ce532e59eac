import { addTriggers, openApp, test } from "../support/fixtures";
import { captureScreen, pressControl } from "./capture";

function setBillingOutcome(page, outcome) {
  return page.evaluate(
    (outcome) => window.longhand.platform.billing.store.setState({ outcome }),
    outcome,
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [
    ["::sig", ["Best regards, Ana Ruiz"]],
    ["::mail", ["ana@example.com"]],
    ["::thanks", ["Thanks for getting in touch!"]],
  ]);
});

test("paywall", async ({ page }) => {
  await setBillingOutcome(page, "loading");
  await pressControl(page, "button", "triggerList:newTrigger");
  await captureScreen(page, "paywall-loading");
  await setBillingOutcome(page, "storeUnavailable");
  await captureScreen(page, "paywall-storeUnavailable");

  await setBillingOutcome(page, "purchased");
  await pressControl(page, "button", "common:retry");
  await captureScreen(page, "paywall");
  await pressControl(page, "button", "premium:restore");
  await captureScreen(page, "paywall-nothingToRestore");

  for (const outcome of ["canceled", "refused", "pending"]) {
    await setBillingOutcome(page, outcome);
    await pressControl(page, "button", "premium:buy", { price: "$4.99" });
    await captureScreen(page, `paywall-${outcome}`);
  }

  await page.evaluate(() =>
    window.longhand.platform.billing.setEntitlement(true),
  );
  await captureScreen(page, "paywall-purchased");
});

test("ad slot", async ({ page }) => {
  await page.evaluate(() => {
    const { platform, services } = window.longhand;
    platform.ads.store.setState({ loadsAds: true });
    return services.settings.update({ adsConsent: null });
  });
  await captureScreen(page, "ads-consent");
  await pressControl(page, "button", "premium:ads.decline");
  await captureScreen(page, "ads");
});
