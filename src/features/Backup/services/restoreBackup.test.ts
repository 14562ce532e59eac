import { findTriggerByKeyword } from "@/features/Triggers/domain/libraryState";

import {
  acceptPrompt,
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
  enterCodeFrom,
  exportArchive,
  readUserData,
  restoreArchive,
} from "../../../../dev/testing/backupSupport";

/** A device with its own data, and a cloud backup of different data. */
async function prepareRestore() {
  const oldDevice = await createFilledDevice("archived");
  const cloudBackup = await createCloudBackup(oldDevice);
  const device = await createFilledDevice("current", oldDevice.network.server);
  await enterCodeFrom(oldDevice, device);
  const restore = (confirmRestore = acceptPrompt) =>
    device.backup.restoreBackup(cloudBackup, confirmRestore);
  return { device, restore };
}

async function readDeviceState(device) {
  const { fileSystem } = device.platform;
  return {
    userData: await readUserData(device),
    library: device.library.store.getState(),
    variables: device.variables.store.getState(),
    settings: device.settings.store.getState(),
    snapshots: await device.backup.listSnapshots(),
    entryDirectories: await fileSystem.listDirectory("file:///files/entries"),
    cache: await fileSystem.listDirectory("file:///cache"),
  };
}

/** Rejects the calls of `owner[methodName]` that have an argument matching `pattern`. */
function injectFault(owner, methodName, pattern = /./) {
  const originalMethod = owner[methodName];
  return jest
    .spyOn(owner, methodName)
    .mockImplementation((...values) =>
      values.some((value) => pattern.test(String(value)))
        ? Promise.reject(new Error("injected fault"))
        : originalMethod(...values),
    );
}

afterEach(() => jest.restoreAllMocks());

describe("a completed restore", () => {
  it("asks with the archive's counts", async () => {
    const { device, restore } = await prepareRestore();
    const confirmRestore = jest.fn(acceptPrompt);

    await restore(confirmRestore);

    expect(confirmRestore).toHaveBeenCalledWith({
      createdAt: device.platform.clock.getCurrentTime(),
      triggerCount: 2,
      fileCount: 1,
      variableCount: 1,
      noteCount: 1,
      missingFileCount: 0,
    });
  });

  it("rebuilds the keyword index", async () => {
    const { device, restore } = await prepareRestore();

    await restore();

    const state = device.library.store.getState();
    expect(findTriggerByKeyword(state, "::ARCHIVED")).toBeDefined();
    expect(findTriggerByKeyword(state, "::current")).toBeUndefined();
  });

  it("reloads the variables", async () => {
    const { device, restore } = await prepareRestore();

    await restore();

    expect(device.variables.findVariableValue("archived")).toBe("archived");
  });

  it("clears the undo log", async () => {
    const { device, restore } = await prepareRestore();
    const clearUndoLog = jest.spyOn(device.expansion, "clearUndoLog");

    await restore();

    expect(clearUndoLog).toHaveBeenCalled();
  });

  it("can be reversed from its snapshot", async () => {
    const { device, restore } = await prepareRestore();
    const expectedData = await readUserData(device);
    await restore();
    await device.platform.fileSystem.deletePath("file:///files/entries");

    const [snapshot] = await device.backup.listSnapshots();
    await device.backup.restoreBackup(snapshot, acceptPrompt);

    expect(await readUserData(device)).toEqual(expectedData);
  });

  it("keeps the settings that belong to the device", async () => {
    const { device, restore } = await prepareRestore();
    await device.settings.update({ adsConsent: true });

    await restore();

    expect(device.settings.store.getState().adsConsent).toBe(true);
  });

  it("shows the archive's time as the last backup on a new device", async () => {
    const archive = await exportArchive(await createFilledDevice());
    const device = await createEmptyDevice();
    const createdAt = device.platform.clock.getCurrentTime();
    await device.platform.clock.advanceTime(60_000);

    await restoreArchive(device, archive);

    expect(device.settings.store.getState().lastBackupAt).toBe(createdAt);
  });
});

describe("the device is unchanged", () => {
  it.each(
    [
      ["downloading", "fileTransfer", "downloadFile"],
      ["reading sizes", "archiver", "listEntries"],
      ["unzipping", "archiver", "unzipArchive"],
      ["reading data.json", "fileSystem", "readBytes", /incoming\/data/],
      ["decrypting", "cryptography", "decrypt"],
      [
        "writing a decrypted file",
        "fileSystem",
        "writeBytes",
        /incoming\/files/,
      ],
      ["hashing", "fileSystem", "computeSha256"],
      ["copying files to the snapshot", "fileSystem", "copyFile"],
      ["zipping the snapshot", "archiver", "zipDirectory"],
      ["storing the snapshot", "fileSystem", "moveFile", /snapshots/],
      ["staging files", "fileSystem", "moveFile", /entries/],
      [
        "replacing variables",
        "sql",
        "executeQuery",
        /^insert into "variables"/,
      ],
      ["replacing notes", "sql", "executeQuery", /^insert into "quick_notes"/],
      ["deleting triggers", "sql", "executeQuery", /^delete from "triggers"/],
      [
        "replacing categories",
        "sql",
        "executeQuery",
        /^insert into "categories"/,
      ],
      ["inserting triggers", "sql", "executeQuery", /^insert into "triggers"/],
      ["inserting entries", "sql", "executeQuery", /^insert into "entries"/],
      ["committing", "sql", "executeScript", /^COMMIT/],
    ].map(([step, ...fault]) => [step, fault]),
  )(
    "after a fault while %s",
    async (_step, [ownerName, methodName, pattern]) => {
      const { device, restore } = await prepareRestore();
      const { platform, backup } = device;
      const expectedState = await readDeviceState(device);
      const owners = { ...platform, sql: await platform.openSqlConnection() };
      // The snapshot uses the database too, so SQL faults start after it.
      const firstStage = ownerName === "sql" ? "restoring" : "downloading";
      const unsubscribe = backup.store.subscribe(({ progress }) => {
        if (progress?.stage !== firstStage) return;
        unsubscribe();
        injectFault(owners[ownerName], methodName, pattern);
      });

      await expect(restore()).rejects.toThrow();

      jest.restoreAllMocks();
      expect(await readDeviceState(device)).toEqual(expectedState);
    },
  );

  it.each([
    ["downloading", 0.5],
    ["verifying", 0],
    ["snapshotting", 0],
    ["restoring", 0],
  ])("after a cancel while %s", async (stage, fraction) => {
    const { device, restore } = await prepareRestore();
    const expectedState = await readDeviceState(device);
    device.backup.store.subscribe(({ progress }) => {
      if (progress?.stage === stage && progress.fraction === fraction)
        device.backup.cancelOperation();
    });

    await expect(restore()).rejects.toThrow("canceled");

    expect(await readDeviceState(device)).toEqual(expectedState);
  });

  it("after the user declines", async () => {
    const { device, restore } = await prepareRestore();
    const expectedState = await readDeviceState(device);

    await expect(restore(async () => false)).rejects.toThrow("canceled");

    expect(await readDeviceState(device)).toEqual(expectedState);
  });
});

describe("a fault after the commit", () => {
  async function restoreWithSettingsFault() {
    const { device, restore } = await prepareRestore();
    const previousData = await readUserData(device);
    injectFault(device.platform.keyValueStorage, "setItem", /^settings$/);
    const result = await restore();
    jest.restoreAllMocks();
    return { device, previousData, result };
  }

  it("is reported in the result", async () => {
    const { result } = await restoreWithSettingsFault();

    expect(result).toEqual({ isFullyApplied: false });
  });

  it("leaves the old data whole in the snapshot", async () => {
    const { device, previousData } = await restoreWithSettingsFault();

    const [snapshot] = await device.backup.listSnapshots();
    await device.backup.restoreBackup(snapshot, acceptPrompt);

    expect(await readUserData(device)).toEqual(previousData);
  });
});
