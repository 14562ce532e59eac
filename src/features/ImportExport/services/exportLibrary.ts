import { lightFormat } from "date-fns/lightFormat";

import type { Services } from "@/common/services/useServices";
import { joinUri } from "@/platform/fileSystem";

import { writeLonghandExport } from "../domain/formats/longhandCsv";
import { exceedsLimit } from "../domain/limits";

export type ExportDestination = "directory" | "share";

/** `overLimit` is a complete file that is too large to import in one piece. */
export type ExportResult = "exported" | "overLimit" | "canceled";

export async function exportLibrary(
  { platform, library, variables }: Services,
  destination: ExportDestination,
): Promise<ExportResult> {
  const { clock, fileExporter, fileSystem } = platform;
  const state = library.store.getState();
  const bytes = new TextEncoder().encode(
    writeLonghandExport(state, variables.store.getState().variables),
  );

  // The receiving app may read a shared file later, so the next export deletes it.
  const directoryUri = joinUri(fileSystem.cacheDirectoryUri, "export");
  await fileSystem.deletePath(directoryUri);
  const name = `longhand-${lightFormat(clock.getCurrentTime(), "yyyy-MM-dd")}.csv`;
  const file = { uri: joinUri(directoryUri, name), name, mimeType: "text/csv" };
  await fileSystem.writeBytes(file.uri, bytes);

  if (destination === "share") await fileExporter.shareFile(file);
  else {
    try {
      if (!(await fileExporter.saveToDirectory(file))) return "canceled";
    } finally {
      await fileSystem.deletePath(directoryUri);
    }
  }
  return exceedsLimit("fileTooLarge", bytes.length) ||
    exceedsLimit("tooManyKeywords", state.triggers.size)
    ? "overLimit"
    : "exported";
}
