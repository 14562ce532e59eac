import { type FileSystem, joinUri } from "@/platform/fileSystem";
import type { Platform } from "@/platform/platform";

import {
  assertArchiveEntries,
  assertDataPartSize,
} from "../domain/archiveEntries";
import {
  ARCHIVE_FORMAT,
  type ArchiveData,
  type ArchivedFile,
  DATA_PART_NAME,
  getFilePartName,
} from "../domain/archiveFormat";
import { BackupError } from "../domain/backupError";
import { MAX_CLOUD_BACKUP_BYTES } from "../domain/cloudLimits";
import { decodeDataPart } from "../domain/dataPart";
import {
  ENCRYPTION_OVERHEAD_BYTES,
  type PartCipher,
} from "../domain/partCipher";
import {
  assertAvailableBytes,
  type Operation,
  processItems,
} from "./operationRunner";

export interface ArchiveInput {
  archiveUri: string;
  isFromCloud: boolean;
  /** Null when the device has no recovery code. */
  cipher: PartCipher | null;
}

/** Valid data, whose files lie decrypted and verified in `directoryUri`. */
export interface VerifiedArchive {
  data: ArchiveData;
  directoryUri: string;
}

function throwInvalidZip(): never {
  throw new BackupError("damaged", "the archive is not a valid zip");
}

async function extractArchive(
  { fileSystem, archiver }: Platform,
  { archiveUri, isFromCloud }: ArchiveInput,
  directoryUri: string,
): Promise<void> {
  const entries = await archiver.listEntries(archiveUri).catch(throwInvalidZip);
  assertArchiveEntries(entries);
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  if (isFromCloud && sizeBytes > MAX_CLOUD_BACKUP_BYTES) {
    throw new BackupError(
      "damaged",
      `sizeBytes ${sizeBytes} exceeds MAX_CLOUD_BACKUP_BYTES`,
    );
  }
  await assertAvailableBytes(fileSystem, sizeBytes);
  await archiver.unzipArchive(archiveUri, directoryUri).catch(async () => {
    // Storage may have filled up since, and a user deletes a "damaged" backup.
    await assertAvailableBytes(fileSystem, sizeBytes);
    throwInvalidZip();
  });
}

/** Resolves to the data, and to the cipher of the files when they are encrypted. */
async function readDataPart(
  fileSystem: FileSystem,
  { isFromCloud, cipher }: ArchiveInput,
  directoryUri: string,
): Promise<{ data: ArchiveData; fileCipher: PartCipher | null }> {
  const partUri = joinUri(directoryUri, DATA_PART_NAME);
  // The unzip does not hold an entry to its declared size.
  const sizeBytes = await fileSystem.getFileSize(partUri);
  if (sizeBytes === null) throwInvalidZip();
  assertDataPartSize(sizeBytes);

  const content = decodeDataPart(await fileSystem.readBytes(partUri));
  if (content.format === ARCHIVE_FORMAT) {
    // Otherwise the server could replace a backup with content of its own.
    if (isFromCloud)
      throw new BackupError("damaged", "a cloud archive is not encrypted");
    return { data: content, fileCipher: null };
  }

  if (!cipher) throw new BackupError("wrongCode", "there is no recovery code");
  const data = decodeDataPart(await cipher.openEnvelope(content));
  if (data.format !== ARCHIVE_FORMAT)
    throw new BackupError("damaged", "the envelope holds another envelope");
  return { data, fileCipher: cipher };
}

/** Decrypts the part in place when there is a `cipher`, and checks its hash. */
async function verifyFilePart(
  fileSystem: FileSystem,
  directoryUri: string,
  file: ArchivedFile,
  cipher: PartCipher | null,
): Promise<void> {
  const partName = getFilePartName(file.id);
  const partUri = joinUri(directoryUri, partName);
  const expectedBytes =
    file.sizeBytes + (cipher ? ENCRYPTION_OVERHEAD_BYTES : 0);
  if ((await fileSystem.getFileSize(partUri)) !== expectedBytes) {
    throw new BackupError(
      "damaged",
      `${partName} does not have expectedBytes ${expectedBytes}`,
    );
  }
  if (cipher) {
    const encryptedBytes = await fileSystem.readBytes(partUri);
    const bytes = await cipher.decryptPart(partName, encryptedBytes);
    await fileSystem.writeBytes(partUri, bytes);
  }
  if ((await fileSystem.computeSha256(partUri)) !== file.sha256)
    throw new BackupError("damaged", `${partName} has another sha256`);
}

/** Writes only to the operation's temporary directory. */
export async function readArchive(
  platform: Platform,
  operation: Operation,
  input: ArchiveInput,
): Promise<VerifiedArchive> {
  const { fileSystem } = platform;
  const directoryUri = operation.getTemporaryUri("incoming");
  await extractArchive(platform, input, directoryUri);
  const { data, fileCipher } = await readDataPart(
    fileSystem,
    input,
    directoryUri,
  );
  await processItems(operation, data.files, (file) =>
    verifyFilePart(fileSystem, directoryUri, file, fileCipher),
  );
  operation.throwIfCanceled();
  return { data, directoryUri };
}
