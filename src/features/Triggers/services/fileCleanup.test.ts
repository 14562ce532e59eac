import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestServices } from "../../../../dev/testing/createTestServices";

const HOUR_MS = 60 * 60 * 1000;
const FILE_CONTENT = {
  kind: "file",
  filePath: "entries/1/a.bin",
  fileName: "a.bin",
  mimeType: "application/octet-stream",
  sizeBytes: 1,
};

it.each([
  ["keeps a file 23 hours after its entry was deleted", ["::a"], 23, 1],
  ["deletes a file 24 hours after its entry was deleted", ["::a"], 24, null],
  ["keeps a file that another entry refers to", ["::a", "::b"], 24, 1],
])("%s", async (_title, keywords, elapsedHours, expectedSizeBytes) => {
  const services = await createTestServices();
  const { platform, entryFiles, library } = services;
  const fileUri = entryFiles.getFileUri(FILE_CONTENT.filePath);
  const triggers = keywords.map((keyword) =>
    buildTrigger(keyword, [FILE_CONTENT]),
  );
  await platform.fileSystem.writeBytes(fileUri, Uint8Array.of(1));
  await addTriggers(services, triggers);

  await library.commitChange(() => ({ deletedTriggerIds: [triggers[0].id] }));
  await platform.clock.advanceTime(elapsedHours * HOUR_MS);
  platform.device.foregroundChanges.emit(true);
  await settlePendingWork();

  expect(await platform.fileSystem.getFileSize(fileUri)).toBe(
    expectedSizeBytes,
  );
});
