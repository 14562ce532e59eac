import { readFile } from "node:fs/promises";

import { strFromU8, unzipSync } from "fflate";

import { API_URL } from "../playwright.config";
import {
  expect,
  openFreshInstall,
  openSampleLibrary,
  test,
} from "./support/fixtures";
import { enterPin, setPin, stayInBackground } from "./support/lock";

const pressButton = (page, name) =>
  page
    .getByRole("button", { name, exact: typeof name === "string" })
    .last()
    .click();

/** The sample library, which has a PDF, plus 3 MB of random bytes. */
async function openLibraryWithFiles(page) {
  await openSampleLibrary(page);
  await page.evaluate(async () => {
    const { platform, services, addTriggers, buildTrigger } = window.longhand;
    const uri = "file:///cache/random";
    const bytes = Uint8Array.from(
      { length: 3 << 20 },
      () => Math.random() * 256,
    );
    await platform.fileSystem.writeBytes(uri, bytes);
    const file = { uri, name: "Año 100%.bin", mimeType: null };
    const { content } = await services.entryFiles.storeFile(file);
    await addTriggers(services, [buildTrigger("::random", [content])]);
  });
}

/** The triggers, with the SHA-256 of each file in place of its path, and the other tables. */
function readUserData(page) {
  return page.evaluate(async () => {
    const { platform, services } = window.longhand;
    const readEntry = async ({ filePath, ...entry }) => ({
      ...entry,
      sha256:
        filePath &&
        (await platform.fileSystem.computeSha256(
          services.entryFiles.getFileUri(filePath),
        )),
    });
    const { triggers, categories } = services.library.store.getState();
    const triggersById = {};
    for (const trigger of triggers.values()) {
      const entries = await Promise.all(trigger.entries.map(readEntry));
      triggersById[trigger.id] = { ...trigger, entries };
    }
    return {
      triggersById,
      categories,
      ...services.variables.store.getState(),
      ...services.quickNotes.store.getState(),
    };
  });
}

async function openBackupScreen(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, /Backup and restore/);
}

/** Makes the first cloud backup, and resolves to the groups of the recovery code. */
async function backUpToCloud(page) {
  await openBackupScreen(page);
  await pressButton(page, /Back up to the cloud/);
  const code = await page.getByTestId("recovery-code").innerText();
  await pressButton(page, "I've saved it");
  await expect(page.getByText("Backed up to the cloud")).toBeVisible();
  return code.split(/\s+/);
}

async function deleteAllTriggers(page) {
  await page.reload();
  await page.getByText("::sig", { exact: true }).click({ delay: 1000 });
  await pressButton(page, "More options");
  await pressButton(page, /Select all/);
  await pressButton(page, "Delete");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(page.getByText("No triggers yet")).toBeVisible();
  // A deleted entry's file would otherwise stay for 24 hours.
  await page.evaluate(() =>
    window.longhand.platform.fileSystem.deletePath("file:///files/entries"),
  );
}

async function confirmRestore(page) {
  await page
    .getByRole("dialog", { name: "Restore this backup?" })
    .getByRole("button", { name: "Restore" })
    .click();
  await expect(page.getByText("Backup restored")).toBeVisible();
}

async function startCloudRestore(page) {
  await pressButton(page, /Cloud · /);
  await page
    .getByTestId("sheet")
    .getByRole("button", { name: "Restore" })
    .click();
}

async function restoreCloudBackup(page) {
  await startCloudRestore(page);
  await confirmRestore(page);
}

async function expectUserDataAfterRestart(page, expectedData) {
  await openFreshInstall(page);
  await expect(page.getByText("::sig", { exact: true })).toBeVisible();
  expect(await readUserData(page)).toEqual(expectedData);
}

/** Leaves a new install whose store account owns Premium. */
async function wipeAppStorage(page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "all",
  });
  await openFreshInstall(page);
  expect((await readUserData(page)).triggersById).toEqual({});
  await page.evaluate(() =>
    window.longhand.platform.billing.store.setState({ isOwned: true }),
  );
}

test("acceptance 12: a cloud backup brings back deleted triggers and files", async ({
  page,
}) => {
  await openLibraryWithFiles(page);
  const expectedData = await readUserData(page);
  await backUpToCloud(page);
  await deleteAllTriggers(page);

  await openBackupScreen(page);
  await restoreCloudBackup(page);

  await expectUserDataAfterRestart(page, expectedData);
});

test("the recovery code brings everything back after all storage is wiped", async ({
  page,
}) => {
  await openLibraryWithFiles(page);
  const expectedData = await readUserData(page);
  const codeGroups = await backUpToCloud(page);
  await wipeAppStorage(page);

  await pressButton(page, "Restore a backup");
  await pressButton(page, /Enter a recovery code/);
  await page
    .getByRole("textbox", { name: "Recovery code" })
    .fill(codeGroups.join(" - ").toLowerCase());
  await pressButton(page, "Find backups");
  await restoreCloudBackup(page);

  await expect(page.getByRole("tab", { name: "Triggers" })).toBeVisible();
  await expectUserDataAfterRestart(page, expectedData);
});

test("a backup file brings everything back after all storage is wiped", async ({
  page,
}) => {
  await openLibraryWithFiles(page);
  const expectedData = await readUserData(page);
  await openBackupScreen(page);
  await pressButton(page, /Back up to a file/);
  const download = page.waitForEvent("download");
  await pressButton(page, /Save to a folder/);
  const buffer = await readFile(await (await download).path());
  await wipeAppStorage(page);

  await pressButton(page, "Restore a backup");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /Restore from a file/);
  await (
    await fileChooser
  ).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
  await confirmRestore(page);

  await expectUserDataAfterRestart(page, expectedData);
});

test("a restore that waits for its confirmation survives the app lock", async ({
  page,
}) => {
  const pin = "4829";
  await openSampleLibrary(page);
  await backUpToCloud(page);
  await setPin(page, pin);
  await startCloudRestore(page);

  await stayInBackground(page, 61_000);
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  await expect(page.getByText("Restore this backup?")).toBeHidden();
  await enterPin(page, pin);

  await confirmRestore(page);
});

test("the server stores no keyword, text or file name in the clear", async ({
  page,
  request,
}) => {
  await openSampleLibrary(page);
  const uploadResponse = page.waitForResponse(
    (response) => response.status() === 201,
  );
  await backUpToCloud(page);
  const upload = await uploadResponse;

  const download = await request.get(
    `${API_URL}/backups/${(await upload.json()).id}`,
    {
      headers: upload.request().headers(),
    },
  );

  const parts = unzipSync(await download.body());
  const storedText = [
    ...Object.entries(parts).map(
      ([name, bytes]) => name + strFromU8(bytes, true),
    ),
    atob(JSON.parse(strFromU8(parts["data.json"])).ciphertext),
  ].join();
  expect(Object.keys(parts)).toHaveLength(2);
  expect(storedText).not.toMatch(
    /::refund|Best regards|Order shipped|Ana Ruiz CV|%PDF-/,
  );
});

test.describe("expo-crypto's AES-256-GCM", () => {
  // Test case 16 of McGrew and Viega, "The Galois/Counter Mode of Operation".
  const KEY = "feffe9928665731c6d6a8f9467308308".repeat(2);
  const ADDITIONAL_DATA = "feedfacedeadbeeffeedfacedeadbeefabaddad2";
  const PLAINTEXT =
    "d9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39";
  const IV = "cafebabefacedbaddecaf888";
  const CIPHERTEXT =
    "522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662";
  const TAG = "76fc6ece0f4e1768cddf8853bb2d551b";

  async function runCipher(page, methodName, inputHex) {
    const byteArrays = [KEY, inputHex, ADDITIONAL_DATA].map((hex) => [
      ...Buffer.from(hex, "hex"),
    ]);
    const output = await page.evaluate(
      async ([name, values]) => {
        const method = window.longhand.platform.cryptography[name];
        return [
          ...(await method(...values.map((bytes) => Uint8Array.from(bytes)))),
        ];
      },
      [methodName, byteArrays],
    );
    return Buffer.from(output).toString("hex");
  }

  test.beforeEach(({ page }) => openFreshInstall(page));

  test("decrypts the known answer", async ({ page }) => {
    expect(await runCipher(page, "decrypt", IV + CIPHERTEXT + TAG)).toBe(
      PLAINTEXT,
    );
  });

  test("rejects another tag", async ({ page }) => {
    await expect(
      runCipher(page, "decrypt", IV + CIPHERTEXT + "0".repeat(32)),
    ).rejects.toThrow();
  });

  test("encrypts to what decrypts again, with a fresh IV", async ({ page }) => {
    const sealedData = await runCipher(page, "encrypt", PLAINTEXT);

    expect(await runCipher(page, "decrypt", sealedData)).toBe(PLAINTEXT);
    expect(await runCipher(page, "encrypt", PLAINTEXT)).not.toBe(sealedData);
  });
});
