import {
  createTrigger,
  getButton,
  getField,
  openNewTrigger,
  saveTrigger,
} from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, getHostMessage, typeInHost } from "./support/host";

const FREE_KEYWORDS = ["::a", "::b", "::c"];

const getLimitReason = (page) =>
  getApp(page).getByText("You have used your 3 free triggers.");

const fillFreePlan = (page) =>
  addTriggers(
    page,
    FREE_KEYWORDS.map((keyword) => [keyword]),
  );

const setEntitlement = (page, isOwned) =>
  page.evaluate(
    (isOwned) => window.longhand.platform.billing.setEntitlement(isOwned),
    isOwned,
  );

test.beforeEach(({ page }) => openApp(page));

test("acceptance 1: a fourth trigger opens the Paywall", async ({ page }) => {
  for (const keyword of FREE_KEYWORDS) await createTrigger(page, keyword, "Hi");
  await getButton(getApp(page), "New trigger").click();
  await expect(getLimitReason(page)).toBeVisible();
});

const DRAFT_OPENERS = {
  editor: (page) => openNewTrigger(page, "::new", "Order shipped"),
  "share-in": (page) =>
    page.evaluate(() =>
      window.longhand.platform.device.shares.emit({
        kind: "text",
        text: "Order shipped",
      }),
    ),
  Convert: async (page) => {
    await typeInHost(page, "Order shipped");
    await getButton(getHost(page), "Add to QuickNote").click();
    await getApp(page).getByRole("tab", { name: "QuickNote" }).click();
    await getApp(page)
      .getByRole("button", { name: "Convert to trigger" })
      .click();
  },
};

for (const [name, openDraft] of Object.entries(DRAFT_OPENERS)) {
  test(`the ${name} draft stops at the free limit, and saves after a purchase`, async ({
    page,
  }) => {
    const app = getApp(page);
    await openDraft(page);
    await getField(app, "Keyword").fill("::new");
    await fillFreePlan(page);

    await getButton(app, "Save").click();
    await expect(getLimitReason(page)).toBeVisible();
    await getButton(app, "Buy · $4.99").click();
    await saveTrigger(page);

    await app.getByRole("tab", { name: "Triggers" }).click();
    await expect(
      app.getByRole("button", { name: /::new.*Order shipped/ }),
    ).toBeVisible();
  });
}

test("a purchase removes the ad", async ({ page }) => {
  const app = getApp(page);
  await fillFreePlan(page);
  await page.evaluate(() =>
    window.longhand.platform.ads.store.setState({ loadsAds: true }),
  );
  await expect(app.getByText("Test ad")).toBeVisible();

  await getButton(app, "New trigger").click();
  await getButton(app, "Buy · $4.99").click();

  await expect(app.getByText("Test ad")).not.toBeAttached();
});

test.describe("after Premium lapses with 4 triggers", () => {
  test.beforeEach(async ({ page }) => {
    await setEntitlement(page, true);
    await fillFreePlan(page);
    await addTriggers(page, [["::hi", ["Hi [input:Name]!"]]]);
    await setEntitlement(page, false);
  });

  test("a template over the limit expands with empty values", async ({
    page,
  }) => {
    await typeInHost(page, "::hi");
    await expect(getHostMessage(page)).toHaveValue("Hi !");
  });

  test("a new trigger opens the Paywall", async ({ page }) => {
    await getButton(getApp(page), "New trigger").click();
    await expect(getLimitReason(page)).toBeVisible();
  });
});
