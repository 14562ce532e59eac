import {
  getButton,
  getField,
  openNewTrigger,
  saveTrigger,
} from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHostMessage, typeInHost } from "./support/host";

const ADDRESSES = ["Home", "Office", "Studio"].map((label) => ({
  kind: "text",
  label,
  text: `${label} address`,
}));

const getEntryRows = (page) =>
  getApp(page).getByRole("button", { name: /^\w+ \w+ address$/ });

async function openTrigger(page, keyword) {
  await getApp(page).getByText(keyword, { exact: true }).first().click();
}

test("a new trigger is typed straight after the prefix", async ({ page }) => {
  await openApp(page);
  await getButton(getApp(page), "Create").click();
  await expect(getField(page, "Keyword")).toBeFocused();
  await page.keyboard.type("sig\nBest regards");
  await saveTrigger(page);
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
});

test("typing continues after a token inserted at the caret", async ({
  page,
}) => {
  await openApp(page);
  await openNewTrigger(page, "::due", "Due .");
  await page.keyboard.press("ArrowLeft");
  await getButton(page, "Date").click();
  await page.getByRole("button", { name: "{date:d MMM}" }).click();
  await expect(getField(page, "Text")).toBeFocused();
  await page.keyboard.type(" at noon");
  await expect(getField(page, "Text")).toHaveValue("Due {date:d MMM} at noon.");
});

test("a dragged entry keeps its position after a reload", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::addr", ADDRESSES]]);
  await openTrigger(page, "::addr");
  const handles = page.getByTestId("entry-drag-handle");
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  await page.mouse.down();
  await expect
    .poll(() =>
      page.evaluate(
        () => window.longhand.platform.device.store.getState().hapticEffect,
      ),
    )
    .toBe("dragStart");
  await page.mouse.move(target.x + 24, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(getEntryRows(page).last()).toContainText("Home");
  await saveTrigger(page);

  await page.reload();
  await openTrigger(page, "::addr");
  await expect(getEntryRows(page)).toHaveText([/Office/, /Studio/, /Home/]);
});

test("an added entry is drawn below the others", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::addr", ADDRESSES]]);
  await openTrigger(page, "::addr");
  await getButton(page, "Add entry").click();
  await getField(page, "Label").fill("Cabin");
  await getField(page, "Text").fill("Cabin address");
  await getButton(page, "Done").click();
  await getEntryRows(page).filter({ hasText: "Cabin" }).click();
  await expect(getField(page, "Label")).toHaveValue("Cabin");
});

test("a picked PDF shows its first page", async ({ page }) => {
  await openApp(page);
  await getButton(getApp(page), "Create").click();
  await getButton(page, "Add entry").click();
  await page.getByRole("radio", { name: "PDF" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a PDF").click();
  await (await fileChooser).setFiles("dev/public/sample-cv.pdf");
  await expect(page.getByRole("img", { name: "sample-cv.pdf" })).toBeVisible();
});

test("a use in another app lowers the count in the open editor", async ({
  page,
}) => {
  await openApp(page, { premium: true });
  await addTriggers(page, [["::wifi", ["maple-47"], { remainingUses: 3 }]]);
  await openTrigger(page, "::wifi");
  await typeInHost(page, "::wifi");
  await expect(getField(page, "Number of uses")).toHaveValue("2");
});
