import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Notice } from "@/common/components/Notice";
import { SearchField } from "@/common/components/SearchField";
import { TriggerCard } from "@/features/Triggers/components/list/TriggerCard";
import { useSortedTriggers } from "@/features/Triggers/components/list/useSortedTriggers";
import { searchTriggers } from "@/features/Triggers/domain/searchTriggers";

// The results are part of a scrolling form, which cannot virtualize them.
const MAX_RESULT_COUNT = 12;

export function TriggerSearch({
  onSelect,
}: {
  onSelect: (triggerId: string) => void;
}): ReactNode {
  const { t } = useTranslation(["shareIn", "triggerList"]);
  const [query, setQuery] = useState("");
  const matches = searchTriggers(useSortedTriggers("recent"), query);
  const hiddenCount = matches.length - MAX_RESULT_COUNT;

  return (
    <>
      <SearchField
        label={t("triggerList:search")}
        value={query}
        onChangeText={setQuery}
      />
      {matches.slice(0, MAX_RESULT_COUNT).map((trigger) => (
        <TriggerCard
          key={trigger.id}
          trigger={trigger}
          onPress={() => onSelect(trigger.id)}
        />
      ))}
      {matches.length === 0 && <Notice icon="magnify" text={t("noMatches")} />}
      {hiddenCount > 0 && (
        <AppText variant="secondary" color="secondaryText">
          {t("moreMatches", { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
