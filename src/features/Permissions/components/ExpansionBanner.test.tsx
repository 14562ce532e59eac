import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

async function renderWithStatus(changes: object) {
  const services = await createTestServices();
  services.platform.systemAccess.statusStore.setState(changes);
  await renderApp(services);
  return services.platform.systemAccess;
}

it("is absent while expansion runs", async () => {
  await renderWithStatus({});
  expect(screen.queryByText(/^Expansion /)).not.toBeOnTheScreen();
});

it.each([
  ["Agree", "accessibility"],
  ["Decline", null],
])("after %s in the disclosure, openedPage is %s", async (answer, expected) => {
  const systemAccess = await renderWithStatus({ accessibilityEnabled: false });
  await pressButton("Expansion is off, tap to enable");
  await pressButton(answer);
  expect(systemAccess.store.getState().openedPage).toBe(expected);
});

it("leads to the battery help when the service has stopped", async () => {
  await renderWithStatus({ serviceConnected: false });
  await pressButton("Expansion has stopped, tap to fix");
  expect(screen.getByText("Does expansion keep stopping?")).toBeOnTheScreen();
});

it("resumes a paused expansion", async () => {
  const services = await createTestServices();
  await services.settings.update({ expansionPaused: true });
  await renderApp(services);
  await pressButton("Expansion is paused, tap to resume");
  expect(services.settings.store.getState().expansionPaused).toBe(false);
});
