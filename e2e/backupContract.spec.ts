// One suite for the in-memory fake and the real server, through the app's client.
import { randomBytes, randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";
import { unzipSync } from "fflate";

import { createBackupApi } from "@/features/Backup/services/backupApi";

import { createFakeClock } from "../dev/fakes/fakeClock";
import { createFakeFileSystem } from "../dev/fakes/fakeFileSystem";
import { createFakeFileTransfer } from "../dev/fakes/fakeFileTransfer";
import { API_URL } from "../playwright.config";

const DOWNLOAD_URI = "file:///cache/download.zip";
const DATA_PART = { "data.json": Uint8Array.of(1, 2, 3) };

function createFetchFileTransfer({ fileSystem }) {
  const sendRequest = async ({ url, method, headers }, body) => {
    const response = await fetch(url, { method, headers, body });
    return { status: response.status, body: await response.text() };
  };
  return {
    sendRequest,
    uploadFiles: async (request, parts) => {
      const form = new FormData();
      for (const { fieldName, uri } of parts)
        form.append(fieldName, new Blob([await fileSystem.readBytes(uri)]));
      return sendRequest(request, form);
    },
    downloadFile: async ({ url, headers }, destinationUri) => {
      const response = await fetch(url, { headers });
      if (response.ok)
        await fileSystem.writeBytes(destinationUri, await response.bytes());
      return { status: response.status, body: "" };
    },
  };
}

const createFilePartName = () => `files/${randomUUID()}`;

for (const [serverName, createFileTransfer] of [
  ["the fake server", createFakeFileTransfer],
  ["the real server", createFetchFileTransfer],
]) {
  test.describe(serverName, () => {
    const clock = createFakeClock();
    const fileSystem = createFakeFileSystem();
    const platform = {
      clock,
      fileTransfer: createFileTransfer({ clock, fileSystem }),
      networkState: { isOnline: async () => true },
    };

    const createApi = (credentials = {}) =>
      createBackupApi(platform, {
        apiUrl: API_URL,
        installToken: randomBytes(32).toString("hex"),
        receipt: `dev-receipt:${randomUUID()}`,
        ...credentials,
      });

    /** Resolves to the newest backup. */
    async function uploadParts(api, bytesByName = DATA_PART) {
      const parts = [];
      for (const [fieldName, bytes] of Object.entries(bytesByName)) {
        const uri = `file:///cache/${randomUUID()}`;
        await fileSystem.writeBytes(uri, bytes);
        parts.push({ fieldName, uri });
      }
      await api.uploadBackup(parts);
      return (await api.listBackups())[0];
    }

    async function downloadArchive(api, { id }) {
      await api.downloadBackup(id, DOWNLOAD_URI);
      return fileSystem.readBytes(DOWNLOAD_URI);
    }

    async function fillQuota(api) {
      for (let count = 0; count < 10; count += 1) await uploadParts(api);
    }

    test("downloads a zip of the uploaded parts", async () => {
      const api = createApi();
      const parts = {
        ...DATA_PART,
        [createFilePartName()]: Uint8Array.from(randomBytes(5000)),
        [createFilePartName()]: new Uint8Array(),
      };
      const backup = await uploadParts(api, parts);

      expect(unzipSync(await downloadArchive(api, backup))).toEqual(parts);
    });

    test("lists the size of the download", async () => {
      const api = createApi();
      const backup = await uploadParts(api);

      expect(await downloadArchive(api, backup)).toHaveLength(backup.sizeBytes);
    });

    test("lists the newest backup first", async () => {
      const api = createApi();
      const olderBackup = await uploadParts(api);
      await uploadParts(api);

      expect(await api.listBackups()).toEqual([expect.anything(), olderBackup]);
    });

    test("deletes only the given backup", async () => {
      const api = createApi();
      const keptBackup = await uploadParts(api);

      await api.deleteBackup((await uploadParts(api)).id);

      expect(await api.listBackups()).toEqual([keptBackup]);
    });

    test("hides a backup from another install", async () => {
      const backup = await uploadParts(createApi());
      const otherApi = createApi();

      expect(await otherApi.listBackups()).toEqual([]);
      await expect(downloadArchive(otherApi, backup)).rejects.toThrow(
        "notFound",
      );
      await expect(otherApi.deleteBackup(backup.id)).rejects.toThrow(
        "notFound",
      );
    });

    test("refuses a malformed install token", async () => {
      const api = createApi({ installToken: "abc" });

      await expect(api.listBackups()).rejects.toThrow("invalidInstallToken");
    });

    test("refuses an invalid receipt", async () => {
      const api = createApi({ receipt: "none" });

      await expect(api.listBackups()).rejects.toThrow("invalidReceipt");
    });

    test("refuses an upload with no data.json", async () => {
      const parts = { [createFilePartName()]: Uint8Array.of(1) };

      await expect(uploadParts(createApi(), parts)).rejects.toThrow(
        "status 400",
      );
    });

    test("refuses an invalid part name", async () => {
      const parts = { ...DATA_PART, "files/cv.pdf": Uint8Array.of(1) };

      await expect(uploadParts(createApi(), parts)).rejects.toThrow(
        "status 400",
      );
    });

    test("refuses a file of 26 MB", async () => {
      const parts = {
        ...DATA_PART,
        [createFilePartName()]: new Uint8Array(26 << 20),
      };

      await expect(uploadParts(createApi(), parts)).rejects.toThrow(
        "tooLargeForCloud",
      );
    });

    test("refuses a purchase's eleventh backup, from any install", async () => {
      const receipt = `dev-receipt:${randomUUID()}`;
      await fillQuota(createApi({ receipt }));

      await expect(uploadParts(createApi({ receipt }))).rejects.toThrow(
        "quotaExceeded",
      );
    });

    test("frees the quota of a deleted backup", async () => {
      const api = createApi();
      await fillQuota(api);
      await api.deleteBackup((await api.listBackups())[0].id);

      await uploadParts(api);

      expect(await api.listBackups()).toHaveLength(10);
    });
  });
}
