import { joinUri } from "@/platform/fileSystem";
import type { FilePart } from "@/platform/fileTransfer";

import { assertDataPartSize } from "../domain/archiveEntries";
import {
  type ArchivedFile,
  DATA_PART_NAME,
  getFilePartName,
} from "../domain/archiveFormat";
import { assertCloudLimits } from "../domain/cloudLimits";
import { encodeDataPart } from "../domain/dataPart";
import {
  ENCRYPTION_OVERHEAD_BYTES,
  type PartCipher,
} from "../domain/partCipher";
import type { BackupDependencies } from "./backupDependencies";
import type { BackupSource } from "./collectBackup";
import {
  assertAvailableBytes,
  type Operation,
  processItems,
} from "./operationRunner";

const PARTS_DIRECTORY = "outgoing";

/**
 * Writes the files and `data.json` to `directoryUri`, encrypted when there is a
 * `cipher`. Resolves to the size of `data.json`.
 */
async function writeParts(
  { platform: { fileSystem }, entryFiles }: BackupDependencies,
  operation: Operation,
  source: BackupSource,
  directoryUri: string,
  cipher: PartCipher | null,
): Promise<number> {
  const files: ArchivedFile[] = [];
  await processItems(operation, source.files, async (file) => {
    const { id, sizeBytes } = file;
    const fileUri = entryFiles.getFileUri(file.filePath);
    const partName = getFilePartName(id);
    const partUri = joinUri(directoryUri, partName);
    const sha256 = await fileSystem.computeSha256(fileUri);
    files.push({ id, sizeBytes, sha256 });
    if (cipher) {
      const bytes = await fileSystem.readBytes(fileUri);
      const encryptedBytes = await cipher.encryptPart(partName, bytes);
      await fileSystem.writeBytes(partUri, encryptedBytes);
    } else {
      await fileSystem.copyFile(fileUri, partUri);
    }
  });

  const plainPart = encodeDataPart({ ...source.data, files });
  const dataPart = cipher
    ? encodeDataPart(await cipher.sealEnvelope(plainPart))
    : plainPart;
  assertDataPartSize(dataPart.length);
  await fileSystem.writeBytes(joinUri(directoryUri, DATA_PART_NAME), dataPart);
  operation.throwIfCanceled();
  return dataPart.length;
}

/** Resolves to the parts of an upload, in the operation's temporary directory. */
export async function writeEncryptedParts(
  dependencies: BackupDependencies,
  operation: Operation,
  source: BackupSource,
  cipher: PartCipher,
): Promise<FilePart[]> {
  const fileCount = source.files.length;
  const fileBytes =
    source.totalFileBytes + fileCount * ENCRYPTION_OVERHEAD_BYTES;
  assertCloudLimits(fileCount, fileBytes);
  await assertAvailableBytes(dependencies.platform.fileSystem, fileBytes);

  const directoryUri = operation.getTemporaryUri(PARTS_DIRECTORY);
  const dataBytes = await writeParts(
    dependencies,
    operation,
    source,
    directoryUri,
    cipher,
  );
  assertCloudLimits(fileCount, fileBytes + dataBytes);
  return [
    DATA_PART_NAME,
    ...source.files.map(({ id }) => getFilePartName(id)),
  ].map((fieldName) => ({ fieldName, uri: joinUri(directoryUri, fieldName) }));
}

/** Writes an unencrypted zip, which appears at `archiveUri` only once it is whole. */
export async function writeZipArchive(
  dependencies: BackupDependencies,
  operation: Operation,
  source: BackupSource,
  archiveUri: string,
): Promise<void> {
  const { fileSystem, archiver } = dependencies.platform;
  // The parts and their zip exist at the same time.
  await assertAvailableBytes(fileSystem, 2 * source.totalFileBytes);

  const directoryUri = operation.getTemporaryUri(PARTS_DIRECTORY);
  const zipUri = operation.getTemporaryUri("outgoing.zip");
  await writeParts(dependencies, operation, source, directoryUri, null);
  await archiver.zipDirectory(directoryUri, zipUri);
  operation.throwIfCanceled();
  await fileSystem.moveFile(zipUri, archiveUri);
}
