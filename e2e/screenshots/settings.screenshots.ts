import {
  addTriggers,
  expect,
  openApp,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { setSystemStatus } from "../support/systemAccess";
import { captureScreen, pressControl, translate } from "./capture";

async function openSettingsRow(page, key) {
  await pressControl(page, "tab", "common:tabs.Settings");
  // Anchored, because the Spanish value "Sistema" contains the title "Tema".
  const name = new RegExp(`^${await translate(page, key)}`);
  await page.getByRole("button", { name }).last().click();
}

async function fillPrefix(page, prefix) {
  const name = await translate(page, "settings:prefix.title");
  await page.getByRole("textbox", { name }).fill(prefix);
}

test("settings on the free plan", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig"], ["::addr"]]);
  await pressControl(page, "tab", "common:tabs.Settings");
  await captureScreen(page, "settings-free");
  await page
    .getByText(await translate(page, "settings:version"))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
});

test("settings with premium, and after it lapses", async ({ page }) => {
  await openSampleLibrary(page);
  await pressControl(page, "tab", "common:tabs.Settings");
  await captureScreen(page, "settings-premium");
  await page.evaluate(() =>
    window.longhand.platform.billing.setEntitlement(false),
  );
  await captureScreen(page, "settings-lapsed");
});

for (const name of ["layout", "theme", "language"]) {
  test(`${name} sheet`, async ({ page }) => {
    await openApp(page);
    await openSettingsRow(page, `settings:${name}.title`);
    await captureScreen(page, `settings-${name}`);
  });
}

test("prefix", async ({ page }) => {
  await openSampleLibrary(page);
  await addTriggers(page, [["::refund-approved-for-new-orders"]]);
  await openSettingsRow(page, "settings:prefix.title");
  await captureScreen(page, "prefix");
  await fillPrefix(page, ";;");
  await captureScreen(page, "prefix-preview");
  await fillPrefix(page, "xxx");
  await captureScreen(page, "prefix-conflicts");
  await fillPrefix(page, "; ");
  await captureScreen(page, "prefix-invalid");
});

test("excluded apps", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    window.longhand.services.settings.update({
      excludedPackages: ["com.example.terminal", "com.example.vault"],
    }),
  );
  await openSettingsRow(page, "settings:excludedApps.title");
  await captureScreen(page, "excluded-apps");
  await page.getByRole("searchbox").last().fill("zebra");
  await captureScreen(page, "excluded-apps-no-results");
});

for (const state of ["loading", "failed", "empty"]) {
  test(`excluded apps, ${state}`, async ({ page }) => {
    await openApp(page);
    await page.evaluate((state) => {
      const { crashReporter, systemAccess } = window.longhand.platform;
      // The preview logs reported errors, and this one is expected.
      crashReporter.reportError = () => undefined;
      systemAccess.listLaunchableApps = {
        loading: () => new Promise(() => undefined),
        failed: () => Promise.reject(new Error("listLaunchableApps failed")),
        empty: () => Promise.resolve([]),
      }[state];
    }, state);
    await openSettingsRow(page, "settings:excludedApps.title");
    await captureScreen(page, `excluded-apps-${state}`);
  });
}

test("permissions", async ({ page }) => {
  await openApp(page);
  await openSettingsRow(page, "settings:permissions.title");
  await captureScreen(page, "permissions-on");
  await setSystemStatus(page, { serviceConnected: false });
  await captureScreen(page, "permissions-stopped");
  await setSystemStatus(page, {
    accessibilityEnabled: false,
    overlayPermitted: false,
  });
  await captureScreen(page, "permissions-off");
  for (const topic of ["restricted", "battery"]) {
    await pressControl(page, "button", `permissions:help.${topic}.question`);
    await captureScreen(page, `permissions-help-${topic}`);
    const action = page.getByRole("button", {
      name: await translate(page, `permissions:help.${topic}.action`),
    });
    await action.scrollIntoViewIfNeeded();
    await expect(action).toBeInViewport({ ratio: 1 });
    await page
      .getByTestId("sheet")
      .getByRole("button", { name: await translate(page, "common:close") })
      .click();
  }
});

test("expansion banners", async ({ page }) => {
  await openSampleLibrary(page);
  await page.evaluate(() =>
    window.longhand.services.settings.update({ expansionPaused: true }),
  );
  await captureScreen(page, "banner-paused");
  await setSystemStatus(page, { serviceConnected: false });
  await captureScreen(page, "banner-stopped");
  await setSystemStatus(page, { accessibilityEnabled: false });
  await captureScreen(page, "banner-off");
});
