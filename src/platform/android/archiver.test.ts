import { listContents, unzip, zip } from "react-native-zip-archive";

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

test("lists the uncompressed sizes in the archive at the decoded path", async () => {
  listContents.mockImplementation(async (path) =>
    path === ARCHIVE_PATH ? [{ path: "a", size: 4096, compressedSize: 9 }] : [],
  );

  expect(await archiver.listEntries(ARCHIVE_URI)).toEqual([
    { path: "a", sizeBytes: 4096 },
  ]);
});
