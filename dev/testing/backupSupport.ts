import { quickNotesTable, variablesTable } from "@/common/database/schema";
import { portableSettingsSchema } from "@/common/settings/settings";
import { createId } from "@/common/utils/createId";
import type { StoredBackup } from "@/features/Backup/domain/storedBackup";
import type {
  ConfirmRestore,
  RestoreResult,
} from "@/features/Backup/services/restoreBackup";
import { buildEntryFilePath } from "@/features/Triggers/domain/entryFile";
import {
  type Entry,
  type FileContent,
  isFileEntry,
} from "@/features/Triggers/domain/models";
import { readLibrary } from "@/features/Triggers/services/readLibrary";

import type { FakeBackupServer } from "../fakes/fakeBackupServer";
import {
  createFakeFileTransfer,
  type FakeFileTransfer,
} from "../fakes/fakeFileTransfer";
import { addTriggers, buildTrigger } from "./buildTrigger";
import {
  createTestPlatform,
  createTestServices,
  type TestServices,
} from "./createTestServices";

export type BackupDevice = TestServices & { network: FakeFileTransfer };

export const acceptPrompt = async (): Promise<boolean> => true;

/** A premium device with no data. Devices that share `server` see its backups. */
export async function createEmptyDevice(
  server?: FakeBackupServer,
): Promise<BackupDevice> {
  const platform = createTestPlatform();
  const network = createFakeFileTransfer({ ...platform, server });
  platform.fileTransfer = network;
  const services = await createTestServices({ platform, premium: true });
  return { ...services, network };
}

export async function storeFile(
  { platform, entryFiles }: TestServices,
  fileName: string,
  bytes: Uint8Array,
): Promise<FileContent> {
  const filePath = buildEntryFilePath(createId(), fileName);
  await platform.fileSystem.writeBytes(entryFiles.getFileUri(filePath), bytes);
  const mimeType = "application/pdf";
  return { kind: "pdf", filePath, fileName, mimeType, sizeBytes: bytes.length };
}

/** A premium device with a row in every table, each of which contains `marker`. */
export async function createFilledDevice(
  marker = "original",
  server?: FakeBackupServer,
): Promise<BackupDevice> {
  const device = await createEmptyDevice(server);
  const { library, variables, database } = device;
  const category = { id: createId(), name: `${marker} work`, sortIndex: 0 };
  const bytes = new TextEncoder().encode(`%PDF ${marker}`);
  await library.commitChange(() => ({ savedCategories: [category] }));
  await addTriggers(device, [
    buildTrigger(`::${marker}`, [`${marker} regards`], {
      categoryId: category.id,
    }),
    buildTrigger("::cv", [
      await storeFile(device, `${marker}.pdf`, bytes),
      { kind: "link", label: marker, url: `https://example.com/${marker}` },
    ]),
  ]);
  await variables.saveVariable({ id: createId(), name: marker, value: marker });
  await database.runTransaction((transaction) =>
    transaction
      .insert(quickNotesTable)
      .values({ id: createId(), text: marker, createdAt: 1 }),
  );
  await device.settings.update({ excludedPackages: [`com.${marker}`] });
  return device;
}

function sortById<Row extends { id: string }>(rows: Iterable<Row>): Row[] {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

/** Everything that a backup carries, from SQLite, with bytes in place of paths. */
export async function readUserData(services: TestServices): Promise<unknown> {
  const { database, entryFiles, platform, settings } = services;
  const readEntry = async (entry: Entry): Promise<unknown> => {
    if (!isFileEntry(entry)) return entry;
    const { filePath, ...fields } = entry;
    const bytes = await platform.fileSystem
      .readBytes(entryFiles.getFileUri(filePath))
      .then(Array.from, () => "missing");
    return { ...fields, bytes };
  };

  return database.runTransaction(async (transaction) => {
    const { prefix, categories, triggers } = await readLibrary(transaction);
    return {
      prefix,
      categories: sortById(categories),
      triggers: await Promise.all(
        sortById(triggers.values()).map(async (trigger) => ({
          ...trigger,
          entries: await Promise.all(trigger.entries.map(readEntry)),
        })),
      ),
      variables: sortById(await transaction.select().from(variablesTable)),
      quickNotes: sortById(await transaction.select().from(quickNotesTable)),
      settings: portableSettingsSchema.parse(settings.store.getState()),
    };
  });
}

/** Changes the network when an upload starts, after the request that precedes it. */
export function setUploadConditions(
  { backup, network }: BackupDevice,
  conditions: Partial<ReturnType<FakeFileTransfer["store"]["getState"]>>,
): void {
  backup.store.subscribe(({ progress }) => {
    if (progress?.stage === "uploading") network.store.setState(conditions);
  });
}

export async function createCloudBackup({
  backup,
}: TestServices): Promise<StoredBackup> {
  await backup.createBackup("cloud");
  const [newestBackup] = await backup.account.listBackups();
  if (!newestBackup) throw new Error("the server lists no backup");
  return newestBackup;
}

/** Resolves to the bytes of a local backup. */
export async function exportArchive({
  backup,
  platform,
}: TestServices): Promise<Uint8Array> {
  await backup.createBackup("directory");
  const { exportedFile } = platform.device.store.getState();
  if (!exportedFile) throw new Error("exportedFile is null");
  return platform.fileSystem.readBytes(exportedFile.uri);
}

export async function restoreArchive(
  { backup, platform }: TestServices,
  archive: Uint8Array,
  confirmRestore: ConfirmRestore = acceptPrompt,
): Promise<RestoreResult> {
  const uri = "content://documents/backup.zip";
  await platform.fileSystem.writeBytes(uri, archive);
  return backup.restoreBackup({ location: "file", uri }, confirmRestore);
}

/** Enters the recovery code of `oldDevice` on `newDevice`. */
export async function enterCodeFrom(
  oldDevice: BackupDevice,
  newDevice: BackupDevice,
): Promise<void> {
  const code = await oldDevice.backup.account.getOrCreateCode();
  await newDevice.backup.account.enterCode(code, acceptPrompt);
}
