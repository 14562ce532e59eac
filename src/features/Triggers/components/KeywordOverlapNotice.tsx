import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";

import { findKeywordOverlap } from "../domain/keywordOverlap";
import type { TriggerDraft } from "../domain/models";
import { useLibrary } from "../services/useLibrary";

export function KeywordOverlapNotice({
  id,
  keyword,
}: Pick<TriggerDraft, "id" | "keyword">): ReactNode {
  const { t } = useTranslation("editor");
  const libraryState = useLibrary((state) => state);
  const overlap = useMemo(
    () => findKeywordOverlap(libraryState, { id, keyword }),
    [libraryState, id, keyword],
  );
  return (
    overlap && (
      <Notice
        icon="information-outline"
        text={t("trigger.keywordOverlap", { ...overlap })}
      />
    )
  );
}
