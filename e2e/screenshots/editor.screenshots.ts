import {
  addTriggers,
  openApp,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { captureScreen, pressControl, translate } from "./capture";

const LONG_KEYWORD = "::a_keyword_of_thirty_two_chars_";

async function fillField(page, key, value) {
  const name = await translate(page, key);
  await page.getByRole("textbox", { name, exact: true }).last().fill(value);
}

async function openTrigger(page, keyword) {
  await page.getByText(keyword, { exact: true }).click();
}

async function scrollToEnd(page) {
  await page.mouse.move(4, 300);
  await page.mouse.wheel(0, 2000);
}

test("new trigger", async ({ page }) => {
  await openApp(page);
  await pressControl(page, "button", "triggerList:empty.create");
  await captureScreen(page, "editor-new");
  await pressControl(page, "button", "common:save");
  await captureScreen(page, "editor-errors");
  await pressControl(page, "button", "templates:tokens.trigger");
  await captureScreen(page, "editor-trigger-picker-empty");
  await pressControl(page, "button", "common:cancel");
  await pressControl(page, "button", "templates:tokens.variable");
  await captureScreen(page, "editor-variable-sheet-empty");
});

test("entry list", async ({ page }) => {
  await openSampleLibrary(page);
  await openTrigger(page, "::addr");
  await captureScreen(page, "editor-entries");
  await fillField(page, "triggers:keyword.label", "::a");
  await pressControl(page, "switch", "editor:trigger.temporary");
  await captureScreen(page, "editor-overlap-temporary");
  await pressControl(page, "button", "editor:entries.menu", {
    title: "Office",
  });
  await captureScreen(page, "editor-entry-menu");
  await pressControl(page, "button", "editor:entry.delete");
  await captureScreen(page, "editor-entry-delete");
});

test("lapsed premium", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [
    [
      LONG_KEYWORD,
      [
        { kind: "text", label: "Greeting", text: "Hi [input:Name], welcome" },
        { kind: "link", url: "https://example.com/ana", remainingUses: 2 },
        "A long entry with no label, which runs over more than two lines of its card on a small phone",
      ],
      { remainingUses: 4 },
    ],
  ]);
  await openTrigger(page, LONG_KEYWORD);
  await captureScreen(page, "editor-lapsed");
  await page.getByRole("button", { name: /^Greeting/ }).click();
  await fillField(
    page,
    "editor:text.label",
    "[input:Name] {var:team} {trigger:sig} {date:YYYY}",
  );
  await scrollToEnd(page);
  await captureScreen(page, "editor-template-issues");
});

test("token pickers", async ({ page }) => {
  await openSampleLibrary(page);
  await openTrigger(page, "::refund");
  await captureScreen(page, "editor-in-place");
  await pressControl(page, "button", "editor:entries.options");
  await captureScreen(page, "editor-entry-text");
  await pressControl(page, "button", "templates:tokens.date");
  await pressControl(page, "radio", "templates:date.offsets.tomorrow");
  await captureScreen(page, "editor-date-sheet");
  await pressControl(page, "button", "templates:date.custom");
  await captureScreen(page, "editor-date-custom");
  await pressControl(page, "button", "common:cancel");
  for (const type of ["time", "variable"]) {
    await pressControl(page, "button", `templates:tokens.${type}`);
    await captureScreen(page, `editor-${type}-sheet`);
    await page.getByTestId("sheet").getByRole("button").first().click();
  }
  await pressControl(page, "button", "templates:tokens.trigger");
  await captureScreen(page, "editor-trigger-picker");
  await page.getByRole("dialog").getByRole("searchbox").fill("zzz");
  await captureScreen(page, "editor-trigger-picker-no-results");
  await pressControl(page, "button", "common:cancel");
  await pressControl(page, "button", "templates:tokens.prompt");
  await captureScreen(page, "editor-prompt");
  await pressControl(page, "radio", "templates:prompt.modes.choices");
  await fillField(page, "templates:prompt.label", "Size");
  await fillField(page, "templates:prompt.choices", "S\nM\nL");
  await captureScreen(page, "editor-prompt-choices");
});

test("entry kinds", async ({ page }) => {
  await openSampleLibrary(page);
  await openTrigger(page, "::cv");
  await captureScreen(page, "editor-sole-file");
  await page.getByRole("button", { name: /^Ana Ruiz CV/ }).click();
  await page.getByRole("img", { name: "Ana Ruiz CV.pdf" }).waitFor();
  await captureScreen(page, "editor-entry-pdf");
  await pressControl(page, "radio", "editor:kinds.image");
  await pressControl(page, "button", "common:done");
  await captureScreen(page, "editor-entry-image-empty");
  await pressControl(page, "radio", "editor:kinds.link");
  await fillField(page, "editor:link.label", "example.com/ana");
  await pressControl(page, "switch", "editor:entry.limitUses");
  await captureScreen(page, "editor-entry-link");
});

async function openVariables(page) {
  await pressControl(page, "button", "triggerList:moreOptions");
  await pressControl(page, "button", "triggerList:menu.Variables");
}

test("variables", async ({ page }) => {
  await openSampleLibrary(page);
  await openVariables(page);
  await captureScreen(page, "variables");
  await page.getByRole("button", { name: /^phone/ }).click();
  await captureScreen(page, "variables-edit");
  await pressControl(page, "button", "common:delete");
  await captureScreen(page, "variables-delete");
});

test("no variables", async ({ page }) => {
  await openApp(page);
  await openVariables(page);
  await captureScreen(page, "variables-empty");
});
