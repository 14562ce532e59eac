import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createAndroidFileExporter } from "./fileExporter";

jest.mock("expo-sharing");

const sourceFile = new File(Paths.cache, "export.csv");
const EXPORTED_FILE = {
  uri: sourceFile.uri,
  name: "export.csv",
  mimeType: "text/csv",
};

it("shares a file with its MIME type", async () => {
  await createAndroidFileExporter().shareFile(EXPORTED_FILE);
  expect(shareAsync).toHaveBeenCalledWith(sourceFile.uri, {
    mimeType: "text/csv",
  });
});

it("copies a file to the picked directory", async () => {
  await sourceFile.write("keyword,text");
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(Paths.document);
  await createAndroidFileExporter().saveToDirectory(EXPORTED_FILE);
  expect(await new File(Paths.document, "export.csv").text()).toBe(
    "keyword,text",
  );
});

it("returns false when the user cancels the directory picker", async () => {
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
  expect(await createAndroidFileExporter().saveToDirectory(EXPORTED_FILE)).toBe(
    false,
  );
});
