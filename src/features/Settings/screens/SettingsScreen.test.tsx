import { screen, userEvent } from "@testing-library/react-native";

import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { openSettings } from "../../../../dev/testing/openSettings";

describe("the plan card", () => {
  it.each([
    [false, 2, "2 of 3 triggers used"],
    [false, 4, "Your 4 triggers still work"],
    [true, 4, "4 triggers · No limits, no ads"],
  ])(
    "with premium %s and %i triggers reads %j",
    async (premium, length, text) => {
      const services = await createTestServices({ premium });
      await addTriggers(
        services,
        Array.from({ length }, (_, index) => buildTrigger(`::k${index}`)),
      );
      await openSettings(services);
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );
});

it("counts the permissions that are on", async () => {
  const services = await createTestServices();
  services.platform.systemAccess.statusStore.setState({
    overlayPermitted: false,
  });
  await openSettings(services);
  expect(screen.getByText("2 of 3 on")).toBeOnTheScreen();
});

it.each([
  [/Pause expansion/, { expansionPaused: true }],
  [/Undo with Backspace/, { undoEnabled: false }],
])("the switch %s stores %j", async (name, expected) => {
  const services = await createTestServices();
  await openSettings(services);
  await userEvent.press(screen.getByRole("switch", { name }));
  expect(services.settings.store.getState()).toMatchObject(expected);
});

it.each([
  [/Suggestion layout/, /Vertical/, { layout: "vertical" }],
  [/Theme/, /Dark/, { theme: "dark" }],
  [/Language/, /Español/, { language: "es" }],
])("under %s, the option %s stores %j", async (rowName, name, expected) => {
  const services = await createTestServices();
  await openSettings(services, rowName);
  await userEvent.press(await screen.findByRole("radio", { name }));
  expect(services.settings.store.getState()).toMatchObject(expected);
});

it("keeps a switch unchanged and says so when the write fails", async () => {
  const services = await createTestServices();
  await openSettings(services);
  jest
    .spyOn(services.platform.keyValueStorage, "setItem")
    .mockRejectedValueOnce(new Error("ENOSPC"));
  const pauseSwitch = screen.getByRole("switch", { name: /Pause expansion/ });
  await userEvent.press(pauseSwitch);
  expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
  expect(pauseSwitch).not.toBeChecked();
});

it("opens the helper", async () => {
  const services = await createTestServices();
  await openSettings(services, /Open the helper/);
  const { overlays } = services.platform.textExpander.store.getState();
  expect(overlays.helper).toBeDefined();
});

it.each([/Go Premium/, /Backup and restore/])(
  "%s opens the Paywall on the free plan",
  async (rowName) => {
    await openSettings(await createTestServices(), rowName);
    expect(
      await screen.findByRole("button", { name: "Restore purchases" }),
    ).toBeOnTheScreen();
  },
);
