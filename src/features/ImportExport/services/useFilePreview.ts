import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";
import type { LibraryState } from "@/features/Triggers/domain/libraryState";

import { buildPreview, type ImportPreview } from "../domain/buildPreview";
import { ImportError } from "../domain/importError";
import { readSourceFile } from "../domain/readSourceFile";
import type {
  ColumnMapping,
  ImportFormat,
  SourceVariable,
  TableLayout,
} from "../domain/sourceFile";
import type { PickedFile } from "./importService";

const RENDER_DELAY_MS = 50;

export interface FilePreview extends ImportPreview {
  fileName: string;
  format: ImportFormat;
  layout: TableLayout | undefined;
  /** The library that the file was compared with. */
  state: LibraryState;
}

interface PreviewRequest {
  file: PickedFile | null;
  columns?: ColumnMapping;
}

function previewFile(
  file: PickedFile,
  columns: ColumnMapping | undefined,
  state: LibraryState,
  variables: readonly SourceVariable[],
): FilePreview {
  if ("error" in file) throw file.error;
  const source = readSourceFile(file.name, file.bytes, columns);
  const { format, layout } = source;
  const preview = buildPreview(source, state, variables);
  return { ...preview, fileName: file.name, format, layout, state };
}

/** Previews the picked file. The result is null while the file is being read. */
export function useFilePreview(): {
  result: FilePreview | ImportError | null;
  setColumns: (columns: ColumnMapping) => void;
} {
  const { importer, library, variables, platform } = useServices();
  const file = useStore(importer.store, (state) => state.file);
  const [request, setRequest] = useState<PreviewRequest>({ file });
  const [response, setResponse] = useState<{
    request: PreviewRequest;
    result: FilePreview | ImportError;
  }>();
  if (request.file !== file) setRequest({ file });

  useEffect(() => {
    const { file: requestedFile, columns } = request;
    if (!requestedFile) return;
    // Parsing blocks the JS thread, so the skeleton must be on screen first.
    const timeoutId = setTimeout(() => {
      try {
        const result = previewFile(
          requestedFile,
          columns,
          library.store.getState(),
          variables.store.getState().variables,
        );
        setResponse({ request, result });
      } catch (error) {
        const isRefusal = error instanceof ImportError;
        if (!isRefusal) platform.crashReporter.reportError(error);
        const result = isRefusal ? error : new ImportError("unknownFormat");
        setResponse({ request, result });
      }
    }, RENDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [request, library, variables, platform]);

  // Releases up to 10 MB when the screen closes.
  useEffect(() => importer.closeFile, [importer]);

  return {
    result: response?.request === request ? response.result : null,
    setColumns: (columns) => setRequest({ file, columns }),
  };
}
