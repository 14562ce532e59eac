import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";

import type { FilePreview } from "../services/previewFile";
import type { ImportChoices } from "../services/useImportChoices";

const MAX_LISTED_NAME_COUNT = 5;

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  return names.length > MAX_LISTED_NAME_COUNT ? `${listedNames}…` : listedNames;
}

interface PreviewNoticesProps {
  preview: FilePreview;
  choices: ImportChoices;
}

export function PreviewNotices({
  preview: { added, format, variables, renamedVariables },
  choices: { freeRules, openPaywall },
}: PreviewNoticesProps): ReactNode {
  const { t } = useTranslation("importExport");

  const getPlanText = (): string | null => {
    if (!freeRules || freeRules.defaultSelection.size === added.length)
      return null;
    const count = freeRules.availableCount;
    if (count === 0) return t("preview.free.full");
    return added.length > count
      ? t("preview.free.available", { count })
      : t("preview.free.premiumOnly");
  };
  const planText = getPlanText();
  const renames = Array.from(renamedVariables, (names) => names.join(" → "));

  return (
    <>
      {planText !== null && (
        <Notice icon="crown-outline" text={planText} onPress={openPaywall} />
      )}
      {format === "textExpander" && (
        <Notice
          tone="warning"
          icon="script-text-outline"
          text={t("preview.scriptWarning")}
        />
      )}
      {variables.length > 0 && (
        <Notice
          icon="variable"
          text={t("preview.variables", {
            count: variables.length,
            names: formatNames(variables.map(({ name }) => name)),
          })}
        />
      )}
      {renames.length > 0 && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          text={t("preview.renamedVariables", { names: formatNames(renames) })}
        />
      )}
    </>
  );
}
