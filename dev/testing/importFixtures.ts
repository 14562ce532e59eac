import type { Services } from "@/common/services/useServices";
import {
  buildPreview,
  type ImportPreview,
} from "@/features/ImportExport/domain/buildPreview";
import { buildSelection } from "@/features/ImportExport/domain/buildSelection";
import {
  type ConflictResolution,
  getEntryValue,
} from "@/features/ImportExport/domain/importedTrigger";
import { readSourceFile } from "@/features/ImportExport/domain/readSourceFile";
import type { ImportService } from "@/features/ImportExport/services/importService";
import { EMPTY_LIBRARY } from "@/features/Triggers/domain/libraryState";

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === "string"
    ? new TextEncoder().encode(content)
    : content;
}

/** Previews `content` against the library of `services`, or an empty one. */
export function previewContent(
  content: string | Uint8Array,
  services?: Pick<Services, "library" | "variables">,
): ImportPreview {
  return buildPreview(
    readSourceFile("Snippets.txt", encodeContent(content)),
    services?.library.store.getState() ?? EMPTY_LIBRARY,
    services?.variables.store.getState().variables ?? [],
  );
}

/** By keyword: the entries of an added trigger, or the reason for a skip. */
export function summarizeImport(
  content: string | Uint8Array,
): Record<string, string[] | string> {
  const { added, skipped } = previewContent(content);
  return Object.fromEntries<string[] | string>([
    ...added.map(({ keyword, entries }): [string, string[]] => [
      keyword,
      entries.map(getEntryValue),
    ]),
    ...skipped.map(({ keyword, reason }): [string, string] => [
      keyword,
      reason,
    ]),
  ]);
}

/** Imports all of `content`, with one `resolution` for every conflict. */
export function importContent(
  services: Services,
  content: string,
  resolution: ConflictResolution = "skip",
  options?: Parameters<ImportService["importSelection"]>[1],
): ReturnType<ImportService["importSelection"]> {
  const preview = previewContent(content, services);
  const resolutions = new Map(
    preview.conflicts.map(({ imported }) => [
      imported.normalizedKeyword,
      resolution,
    ]),
  );
  return services.importer.importSelection(
    buildSelection(preview, new Set(preview.added), resolutions),
    options,
  );
}
