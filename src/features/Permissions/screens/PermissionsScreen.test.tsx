import { act, screen, within } from "@testing-library/react-native";

import { GRANTED_STATUS } from "../../../../dev/fakes/fakeSystemAccess";
import { createTestServices } from "../../../../dev/testing/createTestServices";
import { openSettings } from "../../../../dev/testing/openSettings";
import { pressButton } from "../../../../dev/testing/pressButton";

async function openScreen(statusChanges = {}) {
  const services = await createTestServices();
  services.platform.systemAccess.statusStore.setState(statusChanges);
  await openSettings(services, /Permissions/);
  return services.platform;
}

it.each([
  ["Turn on", { accessibilityEnabled: false }],
  ["Restart", { serviceConnected: false }],
  [/Accessibility service/, {}],
])("%s shows the disclosure before any system page", async (name, changes) => {
  const { systemAccess } = await openScreen(changes);
  await pressButton(name);
  expect(screen.getByRole("button", { name: "Agree" })).toBeOnTheScreen();
  expect(systemAccess.store.getState().openedPage).toBeNull();
});

it.each([
  [[/Display over other apps/], "overlay"],
  [[/Notifications/], "notifications"],
  [[/grayed out/, /Open app info/], "appDetails"],
  [[/keep stopping/, /Open battery settings/], "battery"],
])("pressing %s opens the system page %s", async (names, expected) => {
  const { systemAccess } = await openScreen();
  for (const name of names) await pressButton(name);
  expect(systemAccess.store.getState().openedPage).toBe(expected);
});

it("reads an unannounced change on return to the foreground", async () => {
  const { systemAccess, device } = await openScreen({
    overlayPermitted: false,
  });
  jest.spyOn(systemAccess, "getStatus").mockResolvedValue(GRANTED_STATUS);
  await act(async () => device.foregroundChanges.emit(true));
  const row = screen.getByRole("button", { name: /Display over other apps/ });
  expect(within(row).getByText("On")).toBeOnTheScreen();
});

it("reads the answer to the notification dialog", async () => {
  const { systemAccess } = await openScreen({ notificationsEnabled: false });
  jest.spyOn(systemAccess, "getStatus").mockResolvedValue(GRANTED_STATUS);
  await pressButton(/Notifications/);
  expect(screen.queryByText("Off")).not.toBeOnTheScreen();
});
