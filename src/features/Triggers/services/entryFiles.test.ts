import { createTestServices } from "../../../../dev/testing/createTestServices";
import { MAX_FILE_SIZE_BYTES } from "../domain/entryFile";

const PICKED_FILE = {
  uri: "file:///cache/picked",
  name: "My CV.pdf",
  mimeType: "application/pdf",
};

async function createServicesWithFile(bytes = Uint8Array.of(1, 2, 3)) {
  const { entryFiles, platform } = await createTestServices();
  await platform.fileSystem.writeBytes(PICKED_FILE.uri, bytes);
  return { entryFiles, fileSystem: platform.fileSystem };
}

it("copies the file into storage", async () => {
  const { entryFiles, fileSystem } = await createServicesWithFile();
  const { content } = await entryFiles.storeFile(PICKED_FILE);
  expect(
    await fileSystem.readBytes(entryFiles.getFileUri(content.filePath)),
  ).toEqual(Uint8Array.of(1, 2, 3));
});

it("deletes the cached source", async () => {
  const { entryFiles, fileSystem } = await createServicesWithFile();
  await entryFiles.storeFile(PICKED_FILE);
  expect(await fileSystem.getFileSize(PICKED_FILE.uri)).toBeNull();
});

it.each([
  [MAX_FILE_SIZE_BYTES, "stored"],
  [MAX_FILE_SIZE_BYTES + 1, "tooLarge"],
])("answers a file of %i bytes with %s", async (sizeBytes, expected) => {
  const { entryFiles } = await createServicesWithFile(
    new Uint8Array(sizeBytes),
  );
  expect((await entryFiles.storeFile(PICKED_FILE)).status).toBe(expected);
});

it("reports a failed copy as unreadable", async () => {
  const { entryFiles, fileSystem } = await createServicesWithFile();
  jest.spyOn(fileSystem, "copyFile").mockRejectedValue(new Error("EACCES"));
  expect(await entryFiles.storeFile(PICKED_FILE)).toEqual({
    status: "unreadable",
  });
});

it("reports a full disk", async () => {
  const { entryFiles, fileSystem } = await createServicesWithFile();
  jest.spyOn(fileSystem, "getAvailableBytes").mockResolvedValue(2);
  expect(await entryFiles.storeFile(PICKED_FILE)).toEqual({
    status: "storageFull",
  });
});
