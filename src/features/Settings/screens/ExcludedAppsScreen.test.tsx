import { act, screen, userEvent } from "@testing-library/react-native";

import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  createTestServices,
  type TestServices,
} from "../../../../dev/testing/createTestServices";
import { openSettings } from "../../../../dev/testing/openSettings";
import { pressButton } from "../../../../dev/testing/pressButton";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const openScreen = () => openSettings(services, /Excluded apps/);
const spyOnAppList = () =>
  jest.spyOn(services.platform.systemAccess, "listLaunchableApps");
const getExcludedPackages = () =>
  services.settings.store.getState().excludedPackages;

async function toggleApp(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("switch", { name }));
}

it("stores an excluded app", async () => {
  await openScreen();
  await toggleApp("Bank");
  expect(getExcludedPackages()).toEqual(["com.example.bank"]);
});

it("removes an excluded package that is not installed", async () => {
  await services.settings.update({ excludedPackages: ["com.example.gone"] });
  await openScreen();
  await toggleApp(/com\.example\.gone/);
  expect(getExcludedPackages()).toEqual([]);
});

it("keeps an app that is toggled while the previous write is pending", async () => {
  await openScreen();
  const write = Promise.withResolvers<void>();
  jest
    .spyOn(services.platform.keyValueStorage, "setItem")
    .mockReturnValueOnce(write.promise);
  await toggleApp("Bank");
  await toggleApp("Mail");
  await act(async () => {
    write.resolve();
    await settlePendingWork();
  });
  expect(getExcludedPackages()).toEqual([
    "com.example.bank",
    "com.example.mail",
  ]);
});

it("lists only the apps that match the search", async () => {
  await openScreen();
  await userEvent.type(await screen.findByLabelText("Search apps"), "term");
  expect(screen.getByRole("switch")).toHaveTextContent("Terminal");
});

it("leads from a search without results back to every app", async () => {
  await openScreen();
  await userEvent.type(await screen.findByLabelText("Search apps"), "zebra");
  await pressButton("Show all apps");
  expect(screen.getAllByRole("switch")).toHaveLength(5);
});

it("mounts only part of a long list", async () => {
  spyOnAppList().mockResolvedValue(
    Array.from({ length: 500 }, (_, index) => ({
      packageName: `com.example.app${index}`,
      label: `App ${index}`,
      iconUri: `file:///cache/${index}.png`,
    })),
  );
  await openScreen();
  expect((await screen.findAllByRole("switch")).length).toBeLessThan(50);
});

it("shows a skeleton while the apps load", async () => {
  spyOnAppList().mockReturnValue(new Promise(() => undefined));
  await openScreen();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("says when there are no apps", async () => {
  spyOnAppList().mockResolvedValue([]);
  await openScreen();
  expect(await screen.findByText("No apps to list")).toBeOnTheScreen();
});

it("lists the apps on a retry after a failure", async () => {
  spyOnAppList().mockRejectedValueOnce(new Error("DeadObjectException"));
  await openScreen();
  await pressButton("Try again");
  expect(await screen.findByRole("switch", { name: "Bank" })).toBeOnTheScreen();
});
