import { getUncompressedSize, unzip, zip } from "react-native-zip-archive";

import { createAndroidArchiver } from "./archiver";

jest.mock("react-native-zip-archive");

const ARCHIVE_URI = "file:///cache/My%20backup.zip";
const ARCHIVE_PATH = "/cache/My backup.zip";
const archiver = createAndroidArchiver();

test("zips between decoded paths", async () => {
  await archiver.zipDirectory("file:///cache/contents", ARCHIVE_URI);

  expect(zip).toHaveBeenCalledWith("/cache/contents", ARCHIVE_PATH);
});

test("unzips between decoded paths", async () => {
  await archiver.unzipArchive(ARCHIVE_URI, "file:///cache/contents");

  expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, "/cache/contents");
});

test("returns the uncompressed size of the archive at the decoded path", async () => {
  getUncompressedSize.mockImplementation(async (path) =>
    path === ARCHIVE_PATH ? 4096 : 0,
  );

  expect(await archiver.getUncompressedSize(ARCHIVE_URI)).toBe(4096);
});
