import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

async function openRestore(billingState) {
  const services = await createTestServices();
  services.platform.billing.store.setState(billingState);
  await renderApp(services);
  await pressButton("Restore a backup");
  return services;
}

it("restores the purchase first", async () => {
  await openRestore({ isOwned: true });

  expect(await screen.findByText("Enter a recovery code")).toBeOnTheScreen();
});

it("stays locked when there is no purchase", async () => {
  await openRestore({ isOwned: false });

  expect(
    await screen.findByText("Backups come with Premium"),
  ).toBeOnTheScreen();
});

it("continues on a retry once the store answers", async () => {
  const { platform } = await openRestore({ outcome: "storeUnavailable" });
  platform.billing.store.setState({ outcome: "purchased", isOwned: true });

  await pressButton("Try again");

  expect(await screen.findByText("Enter a recovery code")).toBeOnTheScreen();
});

it("says when the store is unavailable", async () => {
  await openRestore({ outcome: "storeUnavailable" });

  expect(
    await screen.findByText(/The store can't be reached/),
  ).toBeOnTheScreen();
});
