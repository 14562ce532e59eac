import { getButton, getField } from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, getHostMessage, typeInHost } from "./support/host";

const pressRow = (page, name) =>
  getApp(page).getByRole("button", { name }).click();

async function selectOption(page, rowName, name) {
  await pressRow(page, rowName);
  await getApp(page).getByRole("radio", { name }).click();
}

async function setSwitch(page, name, checked) {
  const control = getApp(page).getByRole("switch", { name });
  await control.click();
  await expect(control).toBeChecked({ checked });
}

async function savePrefix(page, prefix) {
  await pressRow(page, "Prefix");
  await getField(getApp(page), "Prefix").fill(prefix);
  await getButton(getApp(page), "Save").click();
  await expect(page.getByText(`now start with ${prefix}`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [
    ["::sig", ["Best regards"]],
    ["::bye", ["Bye. {trigger:::sig}"]],
  ]);
  await page.getByRole("tab", { name: "Settings" }).click();
});

test("a new prefix applies to keywords and references at once", async ({
  page,
}) => {
  await savePrefix(page, ";;");
  await typeInHost(page, "::bye ;;bye");
  await expect(getHostMessage(page)).toHaveValue("::bye Bye. Best regards");
});

test("a new prefix survives a restart", async ({ page }) => {
  await savePrefix(page, ";;");
  await page.reload();
  await expect(getApp(page).getByText(";;bye")).toBeVisible();
});

test("only the keyword typed after a pause ends is expanded", async ({
  page,
}) => {
  await setSwitch(page, "Pause expansion", true);
  await typeInHost(page, "::sig ");
  await setSwitch(page, "Pause expansion", false);
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("::sig Best regards");
});

test("only the keyword typed after an exclusion ends is expanded", async ({
  page,
}) => {
  await pressRow(page, "Excluded apps");
  await setSwitch(page, "Messages", true);
  await typeInHost(page, "::sig ");
  await setSwitch(page, "Messages", false);
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("::sig Best regards");
});

test("Backspace deletes one character while undo is off", async ({ page }) => {
  await setSwitch(page, "Undo with Backspace", false);
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
  await page.keyboard.press("Backspace");
  await typeInHost(page, "!");
  await expect(getHostMessage(page)).toHaveValue("Best regard!");
});

test("the vertical layout stacks the suggestions", async ({ page }) => {
  await selectOption(page, "Suggestion layout", "Vertical");
  await typeInHost(page, "::");
  const getBounds = (name) =>
    getHost(page).getByRole("button", { name }).boundingBox();
  const first = await getBounds(/^::bye/);
  const second = await getBounds(/^::sig/);
  expect(second.y).toBeGreaterThanOrEqual(first.y + first.height);
});

test("the language applies at once", async ({ page }) => {
  await selectOption(page, "Language", "Español");
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
});

test("the theme applies at once", async ({ page }) => {
  await selectOption(page, "Theme", "Dark");
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    "rgb(226, 232, 240)",
  );
});
