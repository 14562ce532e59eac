import {
  createTrigger,
  getButton,
  getField,
  openNewTrigger,
  saveTrigger,
} from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";
import { getApp, getHost, getHostMessage, typeInHost } from "./support/host";

test("acceptance 2: a trigger with one entry expands", async ({ page }) => {
  await openApp(page);
  await createTrigger(page, "::sig", "Best regards");
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
});

test("acceptance 3: the picker inserts the chosen entry", async ({ page }) => {
  const app = getApp(page);
  await openApp(page);
  await openNewTrigger(page, "::addr", "Home");
  await getButton(app, "Add entry").click();
  await getField(app, "Label").fill("Office");
  await getField(app, "Text").fill("200 Harbor Way");
  await getButton(app, "Done").click();
  await saveTrigger(page);

  await typeInHost(page, "::addr");
  await expect(
    getHost(page).getByRole("button", { name: "Home" }),
  ).toBeVisible();
  await getHost(page).getByRole("button", { name: "Office" }).last().click();
  await expect(getHostMessage(page)).toHaveValue("200 Harbor Way");
});

test("acceptance 4: Backspace restores the keyword", async ({ page }) => {
  await openApp(page);
  await createTrigger(page, "::sig", "Best regards");
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
  await page.keyboard.press("Backspace");
  await expect(getHostMessage(page)).toHaveValue("::sig");
});

test("acceptance 5: a template asks for its prompt", async ({ page }) => {
  await openApp(page, { premium: true });
  await createTrigger(page, "::hi", "Hi [input:Name]");
  await typeInHost(page, "::hi");
  await getField(getHost(page), "Name").fill("Ana");
  await getButton(getHost(page), "Confirm").click();
  await expect(getHostMessage(page)).toHaveValue("Hi Ana");
});

test("acceptance 6: a variable and the date are resolved", async ({ page }) => {
  const app = getApp(page);
  await openApp(page);
  await createTrigger(page, "::t", "{var:team} {date}");
  await app.getByRole("tab", { name: "Settings" }).click();
  await app.getByRole("button", { name: "Variables" }).click();
  await getButton(app, "New variable").first().click();
  await getField(app, "Name").fill("team");
  await getField(app, "Value").fill("Ops");
  await getButton(app, "Save").click();
  await expect(getField(app, "Value")).toBeHidden();

  await typeInHost(page, "::t");
  const today = new Date().toLocaleDateString("en-US", { dateStyle: "short" });
  await expect(getHostMessage(page)).toHaveValue(`Ops ${today}`);
});

test("acceptance 7: a trigger that nests itself inserts nothing there", async ({
  page,
}) => {
  await openApp(page);
  await createTrigger(page, "::x", "A{trigger:x}B");
  await typeInHost(page, "::x");
  await expect(getHostMessage(page)).toHaveValue("AB");
});

test("acceptance 8: a temporary trigger is deleted after its uses", async ({
  page,
}) => {
  const app = getApp(page);
  await openApp(page, { premium: true });
  await openNewTrigger(page, "::tmp", "once");
  await app.getByRole("switch", { name: "Temporary" }).click();
  await getField(app, "Number of uses").fill("2");
  await saveTrigger(page);

  await typeInHost(page, "::tmp");
  await expect(app.getByText("1 use left")).toBeVisible();
  await typeInHost(page, " ::tmp");
  await expect(getHostMessage(page)).toHaveValue("once once");
  await expect(app.getByText("No triggers yet")).toBeVisible();
});

test("a tapped suggestion replaces the query", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig"]]);
  await typeInHost(page, "Bye ::s");
  await getHost(page).getByRole("button", { name: "::sig" }).click();
  await expect(getHostMessage(page)).toHaveValue("Bye Best regards");
});

test("a keyword in a password field does not expand", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig"]]);
  const password = getHost(page).getByRole("textbox", {
    name: "Host password",
  });
  await password.pressSequentially("::sig");
  // An expansion in the next field shows that the engine has had its turn.
  await typeInHost(page, "::sig");
  await expect(getHostMessage(page)).toHaveValue("Best regards");
  await expect(password).toHaveValue("::sig");
});

test("a blocked edit offers the helper with the resolved text", async ({
  page,
}) => {
  await openApp(page);
  await addTriggers(page, [["::sig"]]);
  await page.getByRole("switch", { name: "The host ignores edits" }).click();
  await typeInHost(page, "::sig");
  await page.getByTestId("notification").getByRole("button").first().click();
  await expect(
    page.getByTestId("helper-overlay").getByRole("textbox"),
  ).toHaveValue("Best regards");
});

test("the helper copies a keyword that expanded in it", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::sig"]]);
  await page
    .getByRole("button", { name: "Tap the Quick Settings tile" })
    .click();
  const helper = page.getByTestId("helper-overlay");
  await helper.getByRole("textbox").pressSequentially("::sig");
  await expect(helper.getByRole("textbox")).toHaveValue("Best regards");
  await getButton(helper, "Copy").click();
  await expect
    .poll(() =>
      page.evaluate(() => window.longhand.platform.clipboard.getText()),
    )
    .toBe("Best regards");
});

async function openTryIt(page, triggers) {
  await openApp(page, { premium: true });
  await addTriggers(page, triggers);
  await getButton(getApp(page), "Try it").click();
  return getField(getApp(page), "Message");
}

test("typing continues at the cursor token on the Try it screen", async ({
  page,
}) => {
  const message = await openTryIt(page, [["::b", ["<b>{cursor}</b>"]]]);
  await message.pressSequentially("::b");
  await expect(message).toHaveValue("<b></b>");
  await page.keyboard.type("bold");
  await expect(message).toHaveValue("<b>bold</b>");
});

test("typing without a pause loses nothing on the Try it screen", async ({
  page,
}) => {
  const message = await openTryIt(page, [["::sig"]]);
  await message.pressSequentially("a ::sig, ::sig!");
  await expect(message).toHaveValue("a Best regards, Best regards!");
});

test("typing replaces a prompt's default on the Try it screen", async ({
  page,
}) => {
  const message = await openTryIt(page, [["::hi", ["Hi [input:Name=there]"]]]);
  await message.pressSequentially("::hi");
  await expect(getField(page, "Name")).toBeFocused();
  await page.keyboard.type("Ana\n", { delay: 50 });
  await expect(message).toHaveValue("Hi Ana");
});
