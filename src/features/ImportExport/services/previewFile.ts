import type { Services } from "@/common/services/useServices";

import { buildPreview, type ImportPreview } from "../domain/buildPreview";
import { ImportError } from "../domain/importError";
import { readSourceFile } from "../domain/readSourceFile";
import type {
  ColumnMapping,
  ImportFormat,
  TableLayout,
} from "../domain/sourceFile";
import type { PickedFile } from "./importService";

export interface FilePreview extends ImportPreview {
  fileName: string;
  format: ImportFormat;
  layout: TableLayout | undefined;
}

/** Parses `file` and compares it with the library, or returns why it is refused. */
export function previewFile(
  { library, variables, platform }: Services,
  file: PickedFile,
  columns?: ColumnMapping,
): FilePreview | ImportError {
  if ("error" in file) return file.error;
  try {
    const state = library.store.getState();
    const source = readSourceFile(file.name, file.bytes, columns);
    const { format, layout } = source;
    const storedVariables = variables.store.getState().variables;
    const preview = buildPreview(source, state, storedVariables);
    return { ...preview, fileName: file.name, format, layout };
  } catch (error) {
    if (error instanceof ImportError) return error;
    platform.crashReporter.reportError(error);
    return new ImportError("unknownFormat");
  }
}
