import { strFromU8, unzipSync } from "fflate";

import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
  exportArchive,
  readUserData,
  restoreArchive,
  setUploadConditions,
  storeFile,
} from "../../../../dev/testing/backupSupport";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { setPremium } from "../../../../dev/testing/createTestServices";

/** The names and the contents of a zip's entries, as one string. */
function readArchiveText(archive) {
  return Object.entries(unzipSync(archive))
    .map(([name, bytes]) => name + strFromU8(bytes, true))
    .join();
}

function getLastBackupAt({ settings }) {
  return settings.store.getState().lastBackupAt;
}

describe("a cloud backup", () => {
  it("stores no keyword, text or file name in the clear", async () => {
    const device = await createFilledDevice("confidential");
    await createCloudBackup(device);

    const { archive } = device.network.server.backups[0];
    const { ciphertext } = JSON.parse(
      strFromU8(unzipSync(archive)["data.json"]),
    );
    expect(readArchiveText(archive) + atob(ciphertext)).not.toContain(
      "confidential",
    );
  });

  it("records its time", async () => {
    const device = await createFilledDevice();
    await createCloudBackup(device);

    expect(getLastBackupAt(device)).toBe(
      device.platform.clock.getCurrentTime(),
    );
  });

  it("records no time when the upload fails", async () => {
    const device = await createFilledDevice();
    setUploadConditions(device, { failure: "disconnect" });

    await expect(createCloudBackup(device)).rejects.toThrow("offline");
    expect(getLastBackupAt(device)).toBeNull();
  });

  it("stores nothing when canceled during the upload", async () => {
    const device = await createFilledDevice();
    const { backup, network, platform } = device;
    setUploadConditions(device, { chunkDelayMs: 1000 });
    const result = backup.createBackup("cloud");
    while (backup.store.getState().progress?.stage !== "uploading")
      await settlePendingWork();
    await platform.clock.advanceTime(2000);

    backup.cancelOperation();

    await expect(result).rejects.toThrow("canceled");
    expect(network.server.backups).toEqual([]);
  });

  it("refuses more than 500 MB before reading a file", async () => {
    const { backup, platform } = await createFilledDevice();
    jest.spyOn(platform.fileSystem, "getFileSize").mockResolvedValue(501 << 20);
    const readBytes = jest.spyOn(platform.fileSystem, "readBytes");

    await expect(backup.createBackup("cloud")).rejects.toThrow(
      "tooLargeForCloud",
    );
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("refuses more than 2,000 files", async () => {
    const device = await createEmptyDevice();
    const files = await Promise.all(
      Array.from({ length: 2001 }, () =>
        storeFile(device, "a", Uint8Array.of(1)),
      ),
    );
    await addTriggers(device, [buildTrigger("::files", files)]);

    await expect(createCloudBackup(device)).rejects.toThrow("fileCount 2001");
  });

  it("refuses an eleventh backup before uploading it", async () => {
    const device = await createFilledDevice();
    for (let count = 0; count < 10; count += 1) await createCloudBackup(device);
    const uploadFiles = jest.spyOn(device.network, "uploadFiles");

    await expect(createCloudBackup(device)).rejects.toThrow("quotaExceeded");
    expect(uploadFiles).not.toHaveBeenCalled();
  });

  it("reads no file while offline", async () => {
    const { backup, platform } = await createFilledDevice();
    platform.device.store.setState({ isOnline: false });
    const readBytes = jest.spyOn(platform.fileSystem, "readBytes");

    await expect(backup.createBackup("cloud")).rejects.toThrow("offline");
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("uploads once when started twice", async () => {
    const { backup, network } = await createFilledDevice();

    await Promise.allSettled([
      backup.createBackup("cloud"),
      backup.createBackup("cloud"),
    ]);

    expect(network.server.backups).toHaveLength(1);
  });
});

describe("a local backup", () => {
  it("holds nothing from secure storage", async () => {
    const device = await createFilledDevice();
    const recoveryCode = await device.backup.account.getOrCreateCode();

    const archiveText = readArchiveText(await exportArchive(device));

    expect(archiveText).toContain("original regards");
    expect(archiveText).not.toContain(recoveryCode);
    expect(archiveText).not.toMatch(/receipt|premium|pinHash|lockMode/i);
  });

  it("stays readable after it is shared", async () => {
    const { backup, platform } = await createFilledDevice();

    await backup.createBackup("shareSheet");

    const { uri } = platform.device.store.getState().exportedFile;
    expect(uri).toMatch(/\/longhand-backup-2027-03-04-090500\.zip$/);
    expect(await platform.fileSystem.getFileSize(uri)).toBeGreaterThan(0);
  });

  it("records no time when no directory is picked", async () => {
    const device = await createFilledDevice();
    device.platform.fileExporter.saveToDirectory = async () => false;

    await expect(exportArchive(device)).rejects.toThrow("canceled");
    expect(getLastBackupAt(device)).toBeNull();
  });

  it("needs no server address", async () => {
    const device = await createFilledDevice();
    device.platform.apiUrl = null;

    expect(unzipSync(await exportArchive(device))).toHaveProperty([
      "data.json",
    ]);
  });

  it("stores a file once when two entries share it", async () => {
    const device = await createEmptyDevice();
    const file = await storeFile(device, "cv.pdf", Uint8Array.of(1));
    await addTriggers(device, [buildTrigger("::cv", [file, file])]);
    const expectedData = await readUserData(device);

    const archive = await exportArchive(device);
    await restoreArchive(device, archive);

    expect(Object.keys(unzipSync(archive))).toHaveLength(2);
    expect(await readUserData(device)).toEqual(expectedData);
  });
});

describe("a library with a missing file", () => {
  async function createDeviceWithMissingFile() {
    const device = await createFilledDevice();
    await device.platform.fileSystem.deletePath("file:///files/entries");
    return device;
  }

  it("backs up and counts the file", async () => {
    const { backup } = await createDeviceWithMissingFile();

    expect(await backup.createBackup("cloud")).toEqual({ missingFileCount: 1 });
  });

  it("restores with the entry kept", async () => {
    const oldDevice = await createDeviceWithMissingFile();
    const newDevice = await createEmptyDevice();

    await restoreArchive(newDevice, await exportArchive(oldDevice));

    expect(await readUserData(newDevice)).toEqual(
      await readUserData(oldDevice),
    );
  });
});

it.each(["cloud", "directory"])(
  "leaves nothing in the cache after a backup to %s",
  async (destination) => {
    const { backup, platform } = await createFilledDevice();

    await backup.createBackup(destination);

    expect(await platform.fileSystem.listDirectory("file:///cache")).toEqual(
      [],
    );
  },
);

it.each(["cloud", "directory"])(
  "refuses a backup to %s when storage is full",
  async (destination) => {
    const { backup, platform } = await createFilledDevice();
    platform.fileSystem.getAvailableBytes = async () => 1;

    await expect(backup.createBackup(destination)).rejects.toThrow(
      "storageFull",
    );
  },
);

it("refuses a backup on the free plan", async () => {
  const device = await createFilledDevice();
  await setPremium(device, false);

  await expect(exportArchive(device)).rejects.toThrow("premiumRequired");
});
