import {
  acceptPrompt,
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
} from "../../../../dev/testing/backupSupport";
import { createTestServices } from "../../../../dev/testing/createTestServices";

const UNKNOWN_CODE = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const getCode = ({ backup }) => backup.account.store.getState().recoveryCode;

/** A device, and the code of another device that has a cloud backup. */
async function prepareOtherCode() {
  const otherDevice = await createFilledDevice();
  await createCloudBackup(otherDevice);
  const device = await createEmptyDevice(otherDevice.network.server);
  return { device, otherCode: getCode(otherDevice) };
}

it("keeps the code across a restart", async () => {
  const { backup, platform } = await createEmptyDevice();
  const code = await backup.account.getOrCreateCode();

  expect(getCode(await createTestServices({ platform }))).toBe(code);
});

it("keeps the current code when the entered one has no backups", async () => {
  const device = await createEmptyDevice();
  const { account } = device.backup;
  const currentCode = await account.getOrCreateCode();

  await expect(account.enterCode(UNKNOWN_CODE, acceptPrompt)).rejects.toThrow(
    "wrongCode",
  );
  expect(getCode(device)).toBe(currentCode);
});

it("switches without asking when the current code has no backups", async () => {
  const { device, otherCode } = await prepareOtherCode();
  await device.backup.account.getOrCreateCode();

  await device.backup.account.enterCode(otherCode, async () => false);

  expect(getCode(device)).toBe(otherCode);
});

it("keeps a code that has backups when the user declines the switch", async () => {
  const { device, otherCode } = await prepareOtherCode();
  await createCloudBackup(device);
  const code = getCode(device);
  const confirmSwitch = jest.fn(async () => false);

  await device.backup.account.enterCode(otherCode, confirmSwitch);

  expect(confirmSwitch).toHaveBeenCalledWith({ code, backupCount: 1 });
  expect(getCode(device)).toBe(code);
});

it("keeps the current code when its backups cannot be counted", async () => {
  const { device, otherCode } = await prepareOtherCode();
  const currentCode = await device.backup.account.getOrCreateCode();
  jest
    .spyOn(device.platform.networkState, "isOnline")
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false);

  await expect(
    device.backup.account.enterCode(otherCode, acceptPrompt),
  ).rejects.toThrow("offline");
  expect(getCode(device)).toBe(currentCode);
});

it("treats deleting a backup that is already gone as a success", async () => {
  const device = await createFilledDevice();
  const cloudBackup = await createCloudBackup(device);
  await device.backup.deleteBackup(cloudBackup);

  await expect(
    device.backup.deleteBackup(cloudBackup),
  ).resolves.toBeUndefined();
});
