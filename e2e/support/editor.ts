import { expect } from "./fixtures";
import { getApp } from "./host";

export const getButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
export const getField = (scope, name) =>
  scope.getByRole("textbox", { name, exact: true });

export async function openNewTrigger(page, keyword, text) {
  const app = getApp(page);
  await getButton(app, "New trigger")
    .or(getButton(app, "Create"))
    .first()
    .click();
  await getField(app, "Keyword").fill(keyword);
  await getField(app, "Text").fill(text);
}

export async function saveTrigger(page) {
  await getButton(getApp(page), "Save").click();
  await expect(getField(getApp(page), "Keyword")).toBeHidden();
}

/** Creates a trigger with one text entry through the screens. */
export async function createTrigger(page, keyword, text) {
  await openNewTrigger(page, keyword, text);
  await saveTrigger(page);
}
