import { getButton, getField, saveTrigger } from "./support/editor";
import { expect, openFreshInstall, test } from "./support/fixtures";
import { getApp, getHostMessage, typeInHost } from "./support/host";
import { turnOnSystemSwitch } from "./support/systemAccess";

const BANNER_TEXT = "Expansion is off, tap to enable";

async function pressButtons(page, names) {
  for (const name of names) await getButton(getApp(page), name).click();
}

test.beforeEach(({ page }) => openFreshInstall(page));

test("a new user gets from install to an expansion in another app", async ({
  page,
}) => {
  await pressButtons(page, ["Get started", "Turn on expansion", "Agree"]);
  await turnOnSystemSwitch(page, "accessibility", "Accessibility service");
  await pressButtons(page, ["Continue", "Allow suggestions"]);
  await turnOnSystemSwitch(page, "overlay", "Display over other apps");
  await pressButtons(page, ["Continue", "Allow notifications"]);
  await turnOnSystemSwitch(page, "notifications", "Notifications");
  await pressButtons(page, ["Continue", "Create my first trigger"]);

  await getField(getApp(page), "Keyword").fill("::hi");
  await getField(getApp(page), "Text").fill("Hello there");
  await saveTrigger(page);
  await expect(page.getByRole("tab", { name: "Triggers" })).toBeVisible();
  await typeInHost(page, "::hi");
  await expect(getHostMessage(page)).toHaveValue("Hello there");
});

test("Backspace undoes the demonstration trigger", async ({ page }) => {
  await pressButtons(page, ["Get started", "Not now", "Not now", "Not now"]);
  const field = getField(getApp(page), "Type here");
  await field.pressSequentially("::sig");
  await expect(field).toHaveValue("Best regards,\nAna Ruiz");
  await page.keyboard.press("Backspace");
  await expect(field).toHaveValue("::sig");
  await expect(page.getByText(/^Undone/)).toBeVisible();
});

test("onboarding does not return after a restart", async ({ page }) => {
  await pressButtons(page, ["Skip"]);
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await page.reload();
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
});

test("the banner leads through the disclosure to the system switch", async ({
  page,
}) => {
  await pressButtons(page, ["Skip", BANNER_TEXT, "Agree"]);
  await turnOnSystemSwitch(page, "accessibility", "Accessibility service");
  await expect(page.getByText("No triggers yet")).toBeVisible();
  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
});

test("Back from the restore screen returns to onboarding", async ({ page }) => {
  await pressButtons(page, ["Restore a backup", "Back"]);
  await expect(getButton(getApp(page), "Get started")).toBeVisible();
});
