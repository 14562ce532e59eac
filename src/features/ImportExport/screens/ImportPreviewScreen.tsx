import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Skeleton } from "@/common/components/Skeleton";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { ImportFlow } from "../components/ImportFlow";
import { ImportError } from "../domain/importError";
import { useFilePreview } from "../services/useFilePreview";

export function ImportPreviewScreen(): ReactNode {
  const { t } = useTranslation("importExport");
  const { feedback, importer } = useServices();
  const { result, setColumns } = useFilePreview();

  if (result !== null && !(result instanceof ImportError))
    return <ImportFlow preview={result} onChangeColumns={setColumns} />;

  return (
    <StackScreen title={t("preview.title")}>
      <ScrollContent>
        {result === null ? (
          <Skeleton rowCount={6} />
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
