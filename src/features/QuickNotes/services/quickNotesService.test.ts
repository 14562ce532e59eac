import { joinUri } from "@/platform/fileSystem";

import { settlePendingWork } from "../../../../dev/fakes/fakeClock";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  createTestPlatform,
  createTestServices,
} from "../../../../dev/testing/createTestServices";
import { INBOX_DIRECTORY } from "./inboxImport";

const NOTE_ID = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f";
const OTHER_NOTE_ID = "9a8b7c6d-5e4f-4a3b-8c2d-1e0f9a8b7c6d";
const NOTE = { id: NOTE_ID, text: "Envío 📦\nlisto", createdAt: 1000 };

function getInboxUri({ fileSystem }) {
  return joinUri(fileSystem.storageDirectoryUri, INBOX_DIRECTORY);
}

function writeInboxFile(platform, note, extension = "txt") {
  return platform.fileSystem.writeBytes(
    joinUri(getInboxUri(platform), `${note.createdAt}_${note.id}.${extension}`),
    new TextEncoder().encode(note.text),
  );
}

function enterForeground(platform) {
  platform.device.foregroundChanges.emit(true);
  return settlePendingWork();
}

function getNotes({ quickNotes }) {
  return quickNotes.store.getState().notes;
}

describe("the inbox", () => {
  it("is imported at start", async () => {
    const platform = createTestPlatform();
    await writeInboxFile(platform, NOTE);
    const services = await createTestServices({ platform });
    await settlePendingWork();
    expect(getNotes(services)).toEqual([NOTE]);
  });

  it("is imported on a return to the foreground, newest first", async () => {
    const services = await createTestServices();
    const newerNote = { id: OTHER_NOTE_ID, text: "Newer", createdAt: 2000 };
    await writeInboxFile(services.platform, newerNote);
    await writeInboxFile(services.platform, NOTE);
    await enterForeground(services.platform);
    expect(getNotes(services)).toEqual([newerNote, NOTE]);
  });

  it("keeps only the files with another extension", async () => {
    const { platform } = await createTestServices();
    await writeInboxFile(platform, NOTE);
    await writeInboxFile(platform, { ...NOTE, id: OTHER_NOTE_ID }, "tmp");
    await enterForeground(platform);
    expect(
      await platform.fileSystem.listDirectory(getInboxUri(platform)),
    ).toEqual([`1000_${OTHER_NOTE_ID}.tmp`]);
  });

  it("adds one note when a file is imported twice", async () => {
    const services = await createTestServices();
    const { platform } = services;
    await writeInboxFile(platform, NOTE);
    jest
      .spyOn(platform.fileSystem, "deletePath")
      .mockRejectedValueOnce(new Error("EIO"));
    await enterForeground(platform);
    await enterForeground(platform);
    expect(getNotes(services)).toEqual([NOTE]);
  });

  it("imports the files after an unreadable one", async () => {
    const services = await createTestServices();
    const { platform } = services;
    await writeInboxFile(platform, { ...NOTE, id: OTHER_NOTE_ID });
    await writeInboxFile(platform, NOTE);
    jest
      .spyOn(platform.fileSystem, "readBytes")
      .mockRejectedValueOnce(new Error("EIO"));
    await enterForeground(platform);
    expect(getNotes(services)).toEqual([NOTE]);
  });
});

describe("a note", () => {
  it("survives a restart", async () => {
    const { quickNotes, platform } = await createTestServices();
    await quickNotes.addNote(NOTE);
    expect(getNotes(await createTestServices({ platform }))).toEqual([NOTE]);
  });

  it("is removed when a trigger with its id is saved", async () => {
    const services = await createTestServices();
    const otherNote = { ...NOTE, id: OTHER_NOTE_ID };
    await services.quickNotes.addNote(NOTE);
    await services.quickNotes.addNote(otherNote);
    await addTriggers(services, [buildTrigger("::a", ["a"], { id: NOTE_ID })]);
    await settlePendingWork();
    expect(getNotes(services)).toEqual([otherNote]);
  });
});
