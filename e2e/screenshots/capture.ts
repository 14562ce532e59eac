import { expect, test } from "../support/fixtures";

const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "radio",
  "searchbox",
  "switch",
  "tab",
  "textbox",
];
const ANIMATION_DURATION_MS = 500;
// Approximates Android's 200% font scale, which leaves icons as they are. It
// ignores `maxFontSizeMultiplier`, so titles and tab labels come out larger.
const LARGE_TEXT_STYLE = `
  html, input, textarea { text-size-adjust: 200% }
  [aria-hidden="true"][style*="material-community"] { text-size-adjust: 100% }`;

/** Translates `key` in the page's language, as in `translate(page, "common:save")`. */
export function translate(page, key, values = {}) {
  return page.evaluate(
    ([key, values]) => window.longhand.services.i18n.t(key, values),
    [key, values],
  );
}

/** Presses the control with `role` whose name contains the translation of `key`. */
export async function pressControl(page, role, key, values = {}) {
  await page
    .getByRole(role, { name: await translate(page, key, values) })
    .last()
    .click();
}

/** Saves `screenshots/<project>/<name>.png`, and requires a name on every control. */
export async function captureScreen(page, name) {
  if (test.info().project.name === "large-text")
    await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: "#dev-button { visibility: hidden }",
  });
  for (const role of CONTROL_ROLES) {
    await expect(page.getByRole(role, { name: /^$/ })).toHaveCount(0);
  }
}
