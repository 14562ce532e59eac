import {
  acceptPrompt,
  createFilledDevice,
  exportArchive,
  restoreArchive,
} from "../../../../dev/testing/backupSupport";

const DAY_MS = 24 * 60 * 60 * 1000;

async function createDeviceWithSnapshot(ageDays) {
  const device = await createFilledDevice();
  const archive = await exportArchive(device);
  await restoreArchive(device, archive);
  const [snapshot] = await device.backup.listSnapshots();
  await device.platform.clock.advanceTime(ageDays * DAY_MS);
  return { device, archive, snapshot };
}

it("keeps a snapshot of 30 days through further restores", async () => {
  const { device, archive, snapshot } = await createDeviceWithSnapshot(30);

  await restoreArchive(device, archive);

  expect(await device.backup.listSnapshots()).toContainEqual(snapshot);
});

it("replaces a snapshot of 31 days at the next restore", async () => {
  const { device, snapshot } = await createDeviceWithSnapshot(31);

  await device.backup.restoreBackup(snapshot, acceptPrompt);

  expect(await device.backup.listSnapshots()).toMatchObject([
    { createdAt: device.platform.clock.getCurrentTime() },
  ]);
});

it("keeps a snapshot of 31 days when the restore fails", async () => {
  const { device, archive, snapshot } = await createDeviceWithSnapshot(31);
  device.backup.store.subscribe(({ progress }) => {
    if (progress?.stage === "restoring") device.backup.cancelOperation();
  });

  await expect(restoreArchive(device, archive)).rejects.toThrow("canceled");

  expect(await device.backup.listSnapshots()).toEqual([snapshot]);
});
