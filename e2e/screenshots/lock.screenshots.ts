import { expect, openSampleLibrary, test } from "../support/fixtures";
import { enterPin, setPin, stayInBackground } from "../support/lock";
import { captureScreen, pressControl, translate } from "./capture";

const PIN = "4829";

test.beforeEach(({ page }) => openSampleLibrary(page));

test("lock settings", async ({ page }) => {
  await pressControl(page, "tab", "common:tabs.Settings");
  await pressControl(page, "button", "settings:lock.title");
  await captureScreen(page, "lock-settings-off");

  await pressControl(page, "button", "lock:settings.setPin");
  await enterPin(page, "48291");
  await captureScreen(page, "lock-setup");
  await pressControl(page, "button", "lock:setup.continue");
  await enterPin(page, "48");
  await captureScreen(page, "lock-setup-confirm");
  await enterPin(page, "000");
  await captureScreen(page, "lock-setup-mismatch");

  await enterPin(page, PIN);
  await pressControl(page, "button", "lock:setup.continue");
  await enterPin(page, PIN);
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
  await captureScreen(page, "lock-settings-on");

  await pressControl(page, "button", "lock:settings.removeLock");
  await captureScreen(page, "lock-settings-verify");
});

test("lock screen", async ({ page }) => {
  await setPin(page, PIN);
  await page.evaluate(async () => {
    const { platform, services } = window.longhand;
    await services.lock.enableBiometrics();
    platform.device.store.setState({ biometrics: "rejects" });
  });
  await stayInBackground(page, 61_000);
  await enterPin(page, "48");
  await captureScreen(page, "lock");

  await enterPin(page, "00");
  await captureScreen(page, "lock-wrong-pin");

  for (const count of [4, 3, 2, 1]) {
    const message = await translate(page, "lock:verification.wrongPin", {
      count,
    });
    await expect(page.getByText(message)).toBeVisible();
    await enterPin(page, "0000");
  }
  await captureScreen(page, "lock-lockout");

  await pressControl(page, "button", "lock:forgottenPin.title");
  await captureScreen(page, "lock-forgotten-pin");
});
