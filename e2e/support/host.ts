export const getApp = (page) => page.locator("body");
export const getHost = (page) => page.getByTestId("host");
export const getHostMessage = (page) =>
  getHost(page).getByRole("textbox", { name: "Host message" });

const KEYSTROKE_DELAY_MS = 40;

/** Types at the caret of the simulated host app's message field. */
export async function typeInHost(page, text) {
  await getHostMessage(page).focus();
  await page.keyboard.type(text, { delay: KEYSTROKE_DELAY_MS });
}

/** Switches a phone-sized window between the app and the simulated host app. */
export async function toggleHost(page) {
  await page.locator("#dev-button").click();
}
