import { openFreshInstall, test } from "../support/fixtures";
import {
  returnFromSystemSettings,
  setSystemStatus,
} from "../support/systemAccess";
import { captureScreen, pressControl } from "./capture";

test("onboarding", async ({ page }) => {
  await openFreshInstall(page);
  await captureScreen(page, "onboarding-1-welcome");

  await pressControl(page, "button", "onboarding:welcome.start");
  await captureScreen(page, "onboarding-2-accessibility");
  await pressControl(page, "button", "onboarding:accessibility.action");
  await captureScreen(page, "onboarding-3-disclosure");
  await pressControl(page, "button", "permissions:disclosure.agree");
  await returnFromSystemSettings(page);
  await captureScreen(page, "onboarding-4-accessibility-still-off");
  await setSystemStatus(page, {
    accessibilityEnabled: true,
    serviceConnected: true,
  });
  await captureScreen(page, "onboarding-5-accessibility-on");

  await pressControl(page, "button", "onboarding:continue");
  await captureScreen(page, "onboarding-6-overlay");
  await pressControl(page, "button", "onboarding:notNow");
  await captureScreen(page, "onboarding-7-notifications");
  await pressControl(page, "button", "onboarding:notNow");
  await captureScreen(page, "onboarding-8-demo");
  await page.getByRole("textbox").first().pressSequentially("::s");
  await captureScreen(page, "onboarding-9-demo-suggestion");
  await page.keyboard.type("ig");
  await captureScreen(page, "onboarding-10-demo-expanded");
});
