import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Fails any test in which the page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const consoleProblems = [];
    page.on("pageerror", (error) => consoleProblems.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()))
        consoleProblems.push(message.text());
    });
    await use(page);
    expect(consoleProblems).toEqual([]);
  },
});

export async function openFreshInstall(page) {
  await page.goto("/");
  await page.waitForFunction(() => window.longhand);
}

/** Opens an empty library, past onboarding, with every permission granted. */
export async function openApp(page, { premium = false } = {}) {
  await openFreshInstall(page);
  await page.evaluate(async (isPremium) => {
    const { platform, services } = window.longhand;
    platform.billing.setEntitlement(isPremium);
    platform.systemAccess.statusStore.setState({
      accessibilityEnabled: true,
      serviceConnected: true,
      overlayPermitted: true,
      notificationsEnabled: true,
    });
    await services.settings.update({
      onboardingCompleted: true,
      adsConsent: false,
    });
  }, premium);
}

export async function openSampleLibrary(page) {
  await openFreshInstall(page);
  await page.evaluate(() => window.longhand.loadSampleData());
}

/** Each item holds the arguments of `buildTrigger`: keyword, entries, overrides. */
export async function addTriggers(page, triggerArguments) {
  await page.evaluate((items) => {
    const { services, addTriggers, buildTrigger } = window.longhand;
    return addTriggers(
      services,
      items.map((item) => buildTrigger(...item)),
    );
  }, triggerArguments);
}
