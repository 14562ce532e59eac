/** Changes the permissions, as the user would in the system settings. */
export async function setSystemStatus(page, changes) {
  await page.evaluate(
    (status) =>
      window.longhand.platform.systemAccess.statusStore.setState(status),
    changes,
  );
}

export async function returnFromSystemSettings(page) {
  await page.getByRole("button", { name: "Return to Longhand" }).click();
}

/** Turns on the switch `name` in the simulated system `pageName`, then returns to the app. */
export async function turnOnSystemSwitch(page, pageName, name) {
  await page
    .getByRole("dialog", { name: `Android settings: ${pageName}` })
    .getByRole("switch", { name })
    .click();
  await returnFromSystemSettings(page);
}
