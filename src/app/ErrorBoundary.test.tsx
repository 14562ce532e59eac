import { screen, userEvent } from "@testing-library/react-native";

import { createTestServices } from "../../dev/testing/createTestServices";
import { renderApp } from "../../dev/testing/renderApp";

async function renderFailingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const services = await createTestServices();
  const error = new Error("injected failure");
  const failure = jest
    .spyOn(services.library.store, "getState")
    .mockImplementation(() => {
      throw error;
    });
  await renderApp(services);
  failure.mockRestore();
  return { services, error };
}

it("reports an error thrown while rendering", async () => {
  const { services, error } = await renderFailingApp();
  expect(services.platform.device.store.getState().reportedErrors).toContain(
    error,
  );
});

it("renders the app again on a retry", async () => {
  await renderFailingApp();
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(
    await screen.findByRole("tab", { name: "Triggers" }),
  ).toBeOnTheScreen();
});
