import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { ImportFlow } from "../components/ImportFlow";
import { ReadingState } from "../components/ReadingState";
import { ImportError } from "../domain/importError";
import type { ColumnMapping } from "../domain/sourceFile";
import type { PickedFile } from "../services/importService";
import { type FilePreview, previewFile } from "../services/previewFile";

const RENDER_DELAY_MS = 50;

interface PreviewRequest {
  file: PickedFile | null;
  columns?: ColumnMapping;
}

/** Returns null until `request` has been parsed. */
function usePreviewResult(
  request: PreviewRequest,
): FilePreview | ImportError | null {
  const services = useServices();
  const [response, setResponse] = useState<{
    request: PreviewRequest;
    result: FilePreview | ImportError;
  }>();

  useEffect(() => {
    const { file, columns } = request;
    if (!file) return;
    // Parsing blocks the JS thread, so `ReadingState` must be on screen first.
    const timeoutId = setTimeout(
      () =>
        setResponse({ request, result: previewFile(services, file, columns) }),
      RENDER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [request, services]);

  return response?.request === request ? response.result : null;
}

export function ImportPreviewScreen(): ReactNode {
  const { t } = useTranslation("importExport");
  const { feedback, importer } = useServices();
  const file = useStore(importer.store, (state) => state.file);
  const [request, setRequest] = useState<PreviewRequest>({ file });
  if (request.file !== file) setRequest({ file });
  const result = usePreviewResult(request);

  // Releases up to 10 MB when the screen closes.
  useEffect(() => importer.closeFile, [importer]);

  if (result !== null && !(result instanceof ImportError)) {
    return (
      <ImportFlow
        preview={result}
        onChangeColumns={(columns) => setRequest({ file, columns })}
      />
    );
  }

  return (
    <StackScreen title={t("preview.title")}>
      <ScrollContent>
        {result === null ? (
          <ReadingState fileName={file?.name ?? ""} />
        ) : (
          <EmptyState
            picture="file-alert-outline"
            title={t("preview.refused")}
            message={t(`errors.${result.code}`, {
              lineNumber: result.lineNumber,
            })}
          >
            <Button
              label={t("preview.chooseAnother")}
              onPress={() => feedback.runAction(importer.pickFile)}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
