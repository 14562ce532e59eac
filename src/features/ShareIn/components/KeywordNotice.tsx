import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";
import { KeywordOverlapNotice } from "@/features/Triggers/components/KeywordOverlapNotice";
import { findTriggerByKeyword } from "@/features/Triggers/domain/libraryState";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

interface KeywordNoticeProps {
  /** The id of the trigger that the share would create. */
  shareId: string;
  keyword: string;
  onSelectTrigger: (triggerId: string) => void;
}

/** Offers the trigger that already has `keyword`, or points out an overlap. */
export function KeywordNotice({
  shareId,
  keyword,
  onSelectTrigger,
}: KeywordNoticeProps): ReactNode {
  const { t } = useTranslation("shareIn");
  const owner = useLibrary((state) => findTriggerByKeyword(state, keyword));
  if (!owner || owner.id === shareId)
    return <KeywordOverlapNotice id={shareId} keyword={keyword} />;
  return (
    <Notice
      icon="swap-horizontal"
      text={t("useExisting", { keyword: owner.keyword })}
      onPress={() => onSelectTrigger(owner.id)}
    />
  );
}
