import { getDocumentAsync } from "expo-document-picker";

import { createAndroidFilePicker } from "./filePicker";

jest.mock("expo-document-picker");

it("returns the picked document", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "content://documents/1", name: "CV.pdf" }],
  });
  expect(await createAndroidFilePicker().pickFile(["*/*"])).toEqual({
    uri: "content://documents/1",
    name: "CV.pdf",
    mimeType: null,
  });
});

it("returns null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createAndroidFilePicker().pickFile(["*/*"])).toBeNull();
});
