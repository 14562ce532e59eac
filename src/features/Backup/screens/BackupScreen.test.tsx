import { createHash } from "node:crypto";

import {
  act,
  configure,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
  setUploadConditions,
} from "../../../../dev/testing/backupSupport";
import { openSettings } from "../../../../dev/testing/openSettings";
import { pressButton } from "../../../../dev/testing/pressButton";

// Encryption runs on real threads, which can outlast the default of one second.
configure({ asyncUtilTimeout: 20_000 });
// Hashes on this thread, so that `settlePendingWork` covers a reload of the list.
jest
  .spyOn(crypto.subtle, "digest")
  .mockImplementation(async (_algorithm, bytes) =>
    createHash("sha256").update(bytes).digest(),
  );

const getCode = ({ backup }) => backup.account.store.getState().recoveryCode;

/** Also waits for the reload of the list that follows every action. */
async function findText(text) {
  const element = await screen.findByText(text);
  await act(settlePendingWork);
  return element;
}

const openBackupScreen = (device) => openSettings(device, /Backup and restore/);

/** A device whose user has already saved the recovery code. */
async function createDeviceWithBackups(backupCount, server) {
  const device = await createFilledDevice("original", server);
  await device.backup.account.getOrCreateCode();
  await device.backup.account.markCodeSaved();
  for (let count = 0; count < backupCount; count += 1)
    await createCloudBackup(device);
  return device;
}

async function submitCode(code) {
  await pressButton(/Enter a recovery code/);
  await userEvent.paste(screen.getByLabelText("Recovery code"), code);
  await pressButton("Find backups");
}

async function restoreCloudBackup() {
  await pressButton(/Cloud · /);
  await pressButton("Restore");
  await findText("Restore this backup?");
  await pressButton("Restore");
}

describe("backing up", () => {
  it("uploads nothing until the user has saved the code", async () => {
    const device = await createFilledDevice();
    await openBackupScreen(device);

    await pressButton("Back up now");
    await findText("Save your recovery code");
    await pressButton("Cancel");
    await findText("No backups here yet");

    expect(device.network.server.backups).toEqual([]);
  });

  it("lists the new backup with its date and size", async () => {
    await openBackupScreen(await createFilledDevice());

    await pressButton("Back up now");
    await pressButton("I've saved it");
    await findText("Backed up to the cloud");

    const name = /Mar 4, 2027.*9:05.*Cloud · \d KB/;
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("shows progress, and closes it on Cancel", async () => {
    const device = await createDeviceWithBackups(0);
    await openBackupScreen(device);
    setUploadConditions(device, { chunkDelayMs: 1000 });

    await pressButton("Back up now");
    await findText("Uploading");
    await act(() => device.platform.clock.advanceTime(2000));
    expect(
      screen.getByRole("progressbar", { name: "Uploading" }),
    ).toHaveAccessibilityValue({ now: 50 });

    await pressButton("Cancel");
    await findText("No backup yet");
    expect(screen.queryByText("Uploading")).toBeNull();
  });

  it("keeps the screen on until the upload ends", async () => {
    const device = await createDeviceWithBackups(0);
    const { store } = device.platform.device;
    await openBackupScreen(device);
    setUploadConditions(device, { chunkDelayMs: 1000 });

    await pressButton("Back up now");
    await findText("Uploading");
    expect(store.getState().isScreenKeptOn).toBe(true);

    await act(() => device.platform.clock.advanceTime(4000));
    expect(store.getState().isScreenKeptOn).toBe(false);
  });

  it("says that there is no connection", async () => {
    const device = await createDeviceWithBackups(0);
    await openBackupScreen(device);
    device.platform.device.store.setState({ isOnline: false });

    await pressButton("Back up now");

    expect(await findText("No connection, try later")).toBeOnTheScreen();
  });

  it("replaces the oldest backup when the quota is full and the user agrees", async () => {
    const device = await createDeviceWithBackups(10);
    const { backups } = device.network.server;
    const keptBackups = backups.slice(0, 9);
    await openBackupScreen(device);

    await pressButton("Back up now");
    await pressButton("Delete oldest");
    await findText("Backed up to the cloud");

    expect(backups.slice(1)).toEqual(keptBackups);
  });

  it("explains a quota that another code has filled", async () => {
    const device = await createDeviceWithBackups(10);
    device.backup.account.store.setState({ recoveryCode: "0".repeat(32) });
    await openBackupScreen(device);

    await pressButton("Back up now");

    expect(await findText(/under another recovery code/)).toBeOnTheScreen();
  });

  it("says how many files were missing", async () => {
    const device = await createDeviceWithBackups(0);
    await device.platform.fileSystem.deletePath("file:///files/entries");
    await openBackupScreen(device);

    await pressButton("Back up now");

    expect(await findText("Backed up without 1 file")).toBeOnTheScreen();
  });

  it("offers an unencrypted file when the build has no server", async () => {
    const device = await createFilledDevice();
    device.platform.apiUrl = null;
    await openBackupScreen(device);

    await pressButton("Back up now");

    expect(await findText(/This file is not encrypted/)).toBeOnTheScreen();
  });
});

describe("the list", () => {
  it("deletes a backup after a confirmation", async () => {
    await openBackupScreen(await createDeviceWithBackups(1));

    await pressButton(/Cloud · /);
    await pressButton("Delete");
    await findText("Delete this backup?");
    await pressButton("Delete");

    expect(await findText("No backups here yet")).toBeOnTheScreen();
  });

  it("shows the snapshot after a restore", async () => {
    await openBackupScreen(await createDeviceWithBackups(1));

    await restoreCloudBackup();

    expect(await findText(/Before a restore/)).toBeOnTheScreen();
  });

  it("confirms a restore in the restored language", async () => {
    const device = await createDeviceWithBackups(0);
    await device.settings.update({ language: "es" });
    await createCloudBackup(device);
    await device.settings.update({ language: "en" });
    await openBackupScreen(device);

    await restoreCloudBackup();

    expect(await findText("Copia restaurada")).toBeOnTheScreen();
  });

  it("loads on a retry after a server failure", async () => {
    const device = await createDeviceWithBackups(1);
    device.network.store.setState({ failure: "service_unavailable" });
    await openBackupScreen(device);
    await findText("The backup server has a problem");

    device.network.store.setState({ failure: null });
    await pressButton("Try again");

    expect(await findText(/Cloud · /)).toBeOnTheScreen();
  });
});

describe("the recovery code", () => {
  it("can be copied again later", async () => {
    const device = await createDeviceWithBackups(1);
    await openBackupScreen(device);

    await pressButton(/You need it on a new phone/);
    await pressButton("Copy");

    const { clipboardText } = device.platform.device.store.getState();
    expect(clipboardText.replaceAll("-", "")).toBe(getCode(device));
  });

  it.each([
    ["too short", "ABCD", "A recovery code has 32 letters and digits"],
    ["too long", "A".repeat(33), "A recovery code has 32 letters and digits"],
    ["mistyped with a U", "U".repeat(32), /Check it for typos/],
    ["unknown", "A".repeat(32), /No backups match this code/],
  ])("gets an error when it is %s", async (_description, code, expected) => {
    await openBackupScreen(await createEmptyDevice());

    await submitCode(code);

    expect(await findText(expected)).toBeOnTheScreen();
  });

  it("is not adopted when the dialog closes during the search", async () => {
    const oldDevice = await createDeviceWithBackups(1);
    const device = await createEmptyDevice(oldDevice.network.server);
    device.network.store.setState({ chunkDelayMs: 1000 });
    await openBackupScreen(device);
    await submitCode(getCode(oldDevice));

    await pressButton("Cancel");
    await act(() => device.platform.clock.advanceTime(10_000));

    expect(getCode(device)).toBeNull();
  });

  it("is shown before another one replaces it", async () => {
    const otherDevice = await createDeviceWithBackups(1);
    const device = await createDeviceWithBackups(2, otherDevice.network.server);
    await openBackupScreen(device);

    await submitCode(getCode(otherDevice));

    await findText(/This phone has 2 cloud backups/);
    expect(screen.getByTestId("recovery-code")).toHaveTextContent(
      getCode(device),
    );
  });
});
