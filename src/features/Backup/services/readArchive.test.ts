import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import {
  acceptPrompt,
  createCloudBackup,
  createEmptyDevice,
  createFilledDevice,
  exportArchive,
  restoreArchive,
} from "../../../../dev/testing/backupSupport";

function editParts(archive, edit) {
  const parts = unzipSync(archive);
  const filePartName = Object.keys(parts).find((name) => name !== "data.json");
  edit(parts, filePartName);
  return zipSync(parts);
}

function editData(archive, edit) {
  return editParts(archive, (parts) => {
    const data = JSON.parse(strFromU8(parts["data.json"]));
    edit(data);
    parts["data.json"] = strToU8(JSON.stringify(data));
  });
}

async function expectRefusal(archive, failure) {
  const confirmRestore = jest.fn(acceptPrompt);
  await expect(
    restoreArchive(await createEmptyDevice(), archive, confirmRestore),
  ).rejects.toMatchObject({ failure });
  expect(confirmRestore).not.toHaveBeenCalled();
}

describe("a local archive", () => {
  let archive;
  beforeAll(async () => {
    archive = await exportArchive(await createFilledDevice());
  });

  it.each([
    ["no triggers table", (data) => delete data.triggers],
    ["a trigger with no entry", (data) => (data.triggers[0].entries = [])],
    ["a repeated id", (data) => (data.triggers[0].id = data.triggers[1].id)],
    ["a repeated keyword", (data) => (data.triggers[0].keyword = "::CV")],
    ["a keyword with no prefix", (data) => (data.triggers[0].keyword = "the")],
    ["an unknown category", (data) => (data.categories = [])],
    ["an unknown file", (data) => (data.files = [])],
    [
      "a path as a file id",
      (data) => data.files.push({ ...data.files[0], id: "../data.json" }),
    ],
    ["a time that no Date holds", (data) => (data.createdAt = 9e15)],
  ])("is damaged when data.json has %s", (_description, edit) =>
    expectRefusal(editData(archive, edit), "damaged"),
  );

  it.each([
    ["a changed byte in a file", (parts, name) => (parts[name][0] ^= 1)],
    ["a truncated file", (parts, name) => (parts[name] = parts[name].slice(1))],
    [
      "an entry outside its directory",
      (parts) => (parts["../a"] = strToU8("a")),
    ],
    ["a missing file", (parts, name) => delete parts[name]],
    ["invalid JSON", (parts) => (parts["data.json"] = strToU8("{"))],
  ])("is damaged with %s", (_description, edit) =>
    expectRefusal(editParts(archive, edit), "damaged"),
  );

  it("is damaged when truncated", () =>
    expectRefusal(archive.slice(0, -40), "damaged"));

  it("has a newer format when its version is greater", () =>
    expectRefusal(
      editData(archive, (data) =>
        Object.assign(data, { version: 2, triggers: 0 }),
      ),
      "newerFormat",
    ));

  it.each([
    ["no data.json", { "photo.jpg": Uint8Array.of(1) }],
    ["another app's data.json", { "data.json": strToU8("[]") }],
  ])("is not a backup with %s", (_description, parts) =>
    expectRefusal(zipSync(parts), "notABackup"),
  );

  it.each([
    ["no data.json", "notABackup", { "photo.jpg": 1 }],
    ["a data.json over 100 MB", "dataTooLarge", { "data.json": 101 << 20 }],
    ["a file over 25 MB", "damaged", { "data.json": 1, "files/a": 26 << 20 }],
  ])(
    "is not unzipped when it lists %s",
    async (_description, failure, sizes) => {
      const device = await createEmptyDevice();
      const { archiver } = device.platform;
      archiver.listEntries = async () =>
        Object.entries(sizes).map(([path, sizeBytes]) => ({ path, sizeBytes }));
      const unzipArchive = jest.spyOn(archiver, "unzipArchive");

      await expect(restoreArchive(device, archive)).rejects.toThrow(failure);
      expect(unzipArchive).not.toHaveBeenCalled();
    },
  );

  it("is not unzipped when its contents exceed the free space", async () => {
    const device = await createEmptyDevice();
    const { fileSystem, archiver } = device.platform;
    fileSystem.getAvailableBytes = async () => 100_000;
    const unzipArchive = jest.spyOn(archiver, "unzipArchive");
    const largeArchive = zipSync({ "data.json": new Uint8Array(200_000) });

    await expect(restoreArchive(device, largeArchive)).rejects.toThrow(
      "storageFull",
    );
    expect(unzipArchive).not.toHaveBeenCalled();
  });

  it("is not called damaged when storage fills up during the unzip", async () => {
    const device = await createEmptyDevice();
    const { fileSystem, archiver } = device.platform;
    archiver.unzipArchive = async () => {
      fileSystem.getAvailableBytes = async () => 0;
      throw new Error("ENOSPC");
    };

    await expect(restoreArchive(device, archive)).rejects.toThrow(
      "storageFull",
    );
  });

  it("is unreadable when the picked file is gone", async () => {
    const { backup } = await createEmptyDevice();
    const source = { location: "file", uri: "content://documents/gone.zip" };

    await expect(backup.restoreBackup(source, acceptPrompt)).rejects.toThrow(
      "unreadable",
    );
  });
});

describe("a cloud archive", () => {
  async function restoreReplacedArchive(replaceArchive) {
    const device = await createFilledDevice();
    const cloudBackup = await createCloudBackup(device);
    const [stored] = device.network.server.backups;
    stored.archive = await replaceArchive(stored.archive, device);
    return device.backup.restoreBackup(
      { ...cloudBackup, sizeBytes: stored.archive.length },
      acceptPrompt,
    );
  }

  it.each([
    [
      "a changed byte in a file",
      (archive) => editParts(archive, (parts, name) => (parts[name][20] ^= 1)),
    ],
    [
      "shortened ciphertext",
      (archive) =>
        editData(
          archive,
          (data) => (data.ciphertext = data.ciphertext.slice(4)),
        ),
    ],
    [
      "ciphertext that is not base64",
      (archive) => editData(archive, (data) => (data.ciphertext = "a")),
    ],
    ["no encryption", (_archive, device) => exportArchive(device)],
  ])("is damaged with %s", async (_description, replaceArchive) => {
    await expect(restoreReplacedArchive(replaceArchive)).rejects.toThrow(
      "damaged",
    );
  });

  it("is damaged when the download is not of the listed size", async () => {
    const device = await createFilledDevice();
    const cloudBackup = await createCloudBackup(device);
    cloudBackup.sizeBytes += 1;

    await expect(
      device.backup.restoreBackup(cloudBackup, acceptPrompt),
    ).rejects.toThrow("damaged");
  });

  it("has the wrong code when another code encrypted it", async () => {
    const otherDevice = await createFilledDevice();
    await createCloudBackup(otherDevice);

    await expect(
      restoreReplacedArchive(
        () => otherDevice.network.server.backups[0].archive,
      ),
    ).rejects.toThrow("wrongCode");
  });
});
