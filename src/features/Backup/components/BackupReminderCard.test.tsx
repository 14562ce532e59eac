import { act, screen, userEvent } from "@testing-library/react-native";

import {
  createCloudBackup,
  createFilledDevice,
} from "../../../../dev/testing/backupSupport";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { setPremium } from "../../../../dev/testing/createTestServices";
import { renderApp } from "../../../../dev/testing/renderApp";

const DAY_MS = 24 * 60 * 60 * 1000;

const queryReminder = () => screen.queryByText("Time for a backup");

/** Returns to the app after `dayCount` days. */
async function skipDays({ platform }, dayCount) {
  await act(async () => {
    await platform.clock.advanceTime(dayCount * DAY_MS);
    platform.device.foregroundChanges.emit(true);
  });
}

async function renderAfterDays(device, dayCount) {
  await renderApp(device);
  await skipDays(device, dayCount);
}

it("is hidden 13 days after a change", async () => {
  await renderAfterDays(await createFilledDevice(), 13);

  expect(queryReminder()).toBeNull();
});

it("appears 14 days after the first change, despite later ones", async () => {
  const device = await createFilledDevice();
  await device.platform.clock.advanceTime(13 * DAY_MS);
  await addTriggers(device, [buildTrigger("::later")]);

  await renderAfterDays(device, 1);

  expect(queryReminder()).toBeOnTheScreen();
});

it("is hidden when only use counts changed since the backup", async () => {
  const device = await createFilledDevice();
  await createCloudBackup(device);
  await device.library.commitChange(({ triggers }) => ({
    savedTriggers: [{ ...[...triggers.values()][0], useCount: 1 }],
  }));

  await renderAfterDays(device, 30);

  expect(queryReminder()).toBeNull();
});

it("appears for a change made during the upload", async () => {
  const device = await createFilledDevice();
  const { uploadFiles } = device.network;
  device.network.uploadFiles = async (request, parts) => {
    await addTriggers(device, [buildTrigger("::later")]);
    return uploadFiles(request, parts);
  };
  await createCloudBackup(device);

  await renderAfterDays(device, 14);

  expect(queryReminder()).toBeOnTheScreen();
});

it("is hidden on the free plan", async () => {
  const device = await createFilledDevice();
  await setPremium(device, false);

  await renderAfterDays(device, 14);

  expect(queryReminder()).toBeNull();
});

it("stays away for 14 days after a dismissal", async () => {
  const device = await createFilledDevice();
  await renderAfterDays(device, 14);

  await userEvent.press(screen.getByRole("button", { name: "Not now" }));
  await skipDays(device, 13);
  expect(queryReminder()).toBeNull();

  await skipDays(device, 1);
  expect(queryReminder()).toBeOnTheScreen();
});

it("opens the Backup screen", async () => {
  await renderAfterDays(await createFilledDevice(), 14);

  await userEvent.press(screen.getByRole("button", { name: "Back up" }));

  expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});
