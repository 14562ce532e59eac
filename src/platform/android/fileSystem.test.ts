import { File } from "expo-file-system";

import { joinUri } from "../fileSystem";
import { createAndroidFileSystem } from "./fileSystem";

const BYTES = Uint8Array.of(1, 2, 3);
const fileSystem = createAndroidFileSystem();
const getUri = (path) => joinUri(fileSystem.storageDirectoryUri, path);

it("copies a file into a directory that does not exist yet", async () => {
  await fileSystem.writeBytes(getUri("copy/source"), BYTES);
  await fileSystem.copyFile(
    getUri("copy/source"),
    getUri("copy/a/b/destination"),
  );
  expect([
    ...(await fileSystem.readBytes(getUri("copy/a/b/destination"))),
  ]).toEqual([...BYTES]);
});

it("removes the source of a move", async () => {
  await fileSystem.writeBytes(getUri("move/source"), BYTES);
  await fileSystem.moveFile(getUri("move/source"), getUri("move/destination"));
  expect(await fileSystem.listDirectory(getUri("move"))).toEqual([
    "destination",
  ]);
});

it("lists a name with reserved characters unencoded", async () => {
  await fileSystem.writeBytes(getUri("list/100% #1?.pdf"), BYTES);
  expect(await fileSystem.listDirectory(getUri("list"))).toEqual([
    "100% #1?.pdf",
  ]);
});

it("lists a missing directory as empty", async () => {
  expect(await fileSystem.listDirectory(getUri("missing"))).toEqual([]);
});

it("returns the size of a file", async () => {
  await fileSystem.writeBytes(getUri("size"), BYTES);
  expect(await fileSystem.getFileSize(getUri("size"))).toBe(3);
});

it("returns null as the size of a missing file", async () => {
  expect(await fileSystem.getFileSize(getUri("missing"))).toBeNull();
});

it("deletes a directory with its contents", async () => {
  await fileSystem.writeBytes(getUri("delete/a/file"), BYTES);
  await fileSystem.deletePath(getUri("delete"));
  expect(await fileSystem.getFileSize(getUri("delete/a/file"))).toBeNull();
});

it("deletes nothing outside the app's directories", async () => {
  const document = new File("file:///mock/bundle/original.pdf");
  await document.write(BYTES);
  await fileSystem.deletePath(document.uri);
  expect(document.exists).toBe(true);
});
