import { getButton, getField, openNewTrigger } from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, getHostMessage, typeInHost } from "./support/host";
import { enterPin, setPin, stayInBackground } from "./support/lock";

const PIN = "4829";

const getLockTitle = (page) =>
  getApp(page).getByRole("heading", { name: "Enter your PIN" });
const getTriggerText = (page) => getApp(page).getByText("Best regards");

async function lockApp(page) {
  await setPin(page, PIN);
  await stayInBackground(page, 61_000);
  await expect(getLockTitle(page)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig", ["Best regards"]]]);
});

test("acceptance 11: the app locks after more than 60 seconds away", async ({
  page,
}) => {
  const app = getApp(page);
  await app.getByRole("tab", { name: "Settings" }).click();
  await app.getByRole("button", { name: "App lock" }).click();
  await getButton(app, "Set a PIN").click();
  await enterPin(page, PIN);
  await getButton(app, "Continue").click();
  await enterPin(page, PIN);
  await expect(app.getByText("Lock is on")).toBeVisible();

  await stayInBackground(page, 61_000);

  await expect(getLockTitle(page)).toBeVisible();
  await expect(app.getByText("Lock is on")).toBeHidden();
});

test("a short absence does not lock the app", async ({ page }) => {
  await setPin(page, PIN);
  await stayInBackground(page, 30_000);
  await expect(getButton(getApp(page), "New trigger")).toBeVisible();
  await expect(getLockTitle(page)).toBeHidden();
});

test("a launch renders no library text before the PIN", async ({ page }) => {
  await setPin(page, PIN);
  await page.addInitScript(() => {
    window.hasRenderedLibrary = false;
    new MutationObserver(() => {
      window.hasRenderedLibrary ||= document.body.innerText.includes("::sig");
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  const hasRenderedLibrary = () =>
    page.evaluate(() => window.hasRenderedLibrary);

  await page.reload();
  await expect(getLockTitle(page)).toBeVisible();
  expect(await hasRenderedLibrary()).toBe(false);

  await enterPin(page, PIN);
  await expect.poll(hasRenderedLibrary).toBe(true);
});

test("a draft survives the lock", async ({ page }) => {
  await openNewTrigger(page, "::hi", "Dear Ana");
  await lockApp(page);
  await enterPin(page, PIN);
  await expect(getField(getApp(page), "Text")).toHaveValue("Dear Ana");
});

test("a share waits behind the lock", async ({ page }) => {
  const fileName = getApp(page).getByText("Ana Ruiz CV.pdf");
  await lockApp(page);
  await getButton(getHost(page), "Share the sample PDF").click();
  await expect(fileName).toBeAttached();
  await expect(fileName).toBeHidden();

  await enterPin(page, PIN);
  await expect(fileName).toBeVisible();
});

test("a link waits behind the lock", async ({ page }) => {
  const title = getApp(page).getByText("See your triggers expand");
  await lockApp(page);
  await page.evaluate(() =>
    window.longhand.platform.device.incomingUrls.emit("longhand://try-it"),
  );
  await expect(title).toBeAttached();
  await expect(title).toBeHidden();

  await enterPin(page, PIN);
  await expect(title).toBeVisible();
});

test("an open dialog waits behind the lock", async ({ page }) => {
  const title = page.getByText("Discard changes?");
  await openNewTrigger(page, "::hi", "Dear Ana");
  await getButton(getApp(page), "Back").click();
  await lockApp(page);
  await expect(title).toBeHidden();

  await enterPin(page, PIN);
  await expect(title).toBeVisible();
});

test("expansion works while the app is locked", async ({ page }) => {
  await lockApp(page);
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
});

test("5 wrong PINs disable the keypad for 30 seconds, across a restart", async ({
  page,
}) => {
  await setPin(page, PIN);
  await page.reload();
  for (const message of [
    "4 tries",
    "3 tries",
    "2 tries",
    "1 try",
    "Too many",
  ]) {
    await enterPin(page, "0000");
    await expect(getApp(page).getByText(message)).toBeVisible();
  }

  await page.reload();
  await expect(getButton(getApp(page), "1")).toBeDisabled();

  await stayInBackground(page, 30_000);
  await enterPin(page, PIN);
  await expect(getTriggerText(page)).toBeVisible();
});
