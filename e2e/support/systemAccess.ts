/** Changes the permissions, as the user would in the system settings. */
export async function setSystemStatus(page, changes) {
  await page.evaluate(
    (status) =>
      window.longhand.platform.systemAccess.statusStore.setState(status),
    changes,
  );
}

export function getOpenedSystemPage(page) {
  return page.evaluate(
    () => window.longhand.platform.systemAccess.store.getState().openedPage,
  );
}
