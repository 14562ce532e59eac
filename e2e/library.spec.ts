import { getButton, getField, saveTrigger } from "./support/editor";
import { addTriggers, expect, openApp, test } from "./support/fixtures";

const LONG_PRESS = { delay: 800 };

function getCards(page) {
  return page.getByRole("button", { name: /^::/ });
}

async function selectSort(page, name) {
  await page.getByRole("button", { name: "Sort" }).click();
  await page.getByRole("radio", { name }).click();
  await expect(page.getByTestId("sheet")).toBeHidden();
}

/** The grid positions its cards, so their document order can differ. */
function readKeywordsFromTop(page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .toSorted(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map((card) => /::\w+/.exec(card.innerText)[0]),
  );
}

function readStoredOrder(page) {
  return page.evaluate(() =>
    [...window.longhand.services.library.store.getState().triggers.values()]
      .toSorted((first, second) => first.sortIndex - second.sortIndex)
      .map(({ keyword }) => keyword),
  );
}

async function dragTrigger(page, keyword, targetKeyword) {
  await page.getByLabel(`Reorder ${keyword}`).hover();
  const target = await page
    .getByLabel(`Reorder ${targetKeyword}`)
    .boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 30,
  });
  await page.waitForTimeout(400);
  await page.mouse.up();
}

test("a dragged order survives a reload", async ({ page }) => {
  const expectedOrder = ["::b", "::c", "::a", "::d"];
  await openApp(page, { premium: true });
  await addTriggers(page, [["::a"], ["::b"], ["::c"], ["::d"]]);
  await selectSort(page, "Manual");

  await dragTrigger(page, "::a", "::c");
  await expect.poll(() => readStoredOrder(page)).toEqual(expectedOrder);
  await page.reload();

  await expect.poll(() => readKeywordsFromTop(page)).toEqual(expectedOrder);
});

test("the menu moves a trigger without a drag", async ({ page }) => {
  await openApp(page);
  await addTriggers(page, [["::a"], ["::b"], ["::c"]]);
  await selectSort(page, "Manual");

  await page.getByRole("button", { name: /^::c/ }).click(LONG_PRESS);
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Move to top" }).click();

  await expect
    .poll(() => readKeywordsFromTop(page))
    .toEqual(["::c", "::a", "::b"]);
});

test("one of 400 triggers is found, duplicated and edited", async ({
  page,
}) => {
  await openApp(page, { premium: true });
  await addTriggers(page, [
    ...Array.from({ length: 399 }, (_, index) => [`::a${index}`]),
    ["::refund", ["Your refund is on its way"]],
  ]);
  await selectSort(page, "Manual");

  await page.getByRole("searchbox").pressSequentially("refund");
  await page.getByRole("button", { name: /^::refund/ }).click(LONG_PRESS);
  await getButton(page, "Duplicate").click();
  await getButton(page, "Edit").click();
  await getField(page, "Keyword").fill("::late");
  await saveTrigger(page);

  await expect(getCards(page)).toHaveText([/::refund/, /::late/]);
});

test("a search finds a trigger that is not drawn yet", async ({ page }) => {
  await openApp(page, { premium: true });
  await addTriggers(page, [
    ...Array.from({ length: 2000 }, (_, index) => [`::a${index}`]),
    ["::zone", ["Dirección de envío"]],
  ]);
  await expect(getCards(page).first()).toBeVisible();
  expect(await getCards(page).count()).toBeLessThan(100);

  await page.getByRole("searchbox").fill("DIRECCION");

  await expect(getCards(page)).toHaveText([/::zone/]);
});
