import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { RadioRow } from "@/common/components/RadioRow";
import { TriggerCard } from "@/features/Triggers/components/list/TriggerCard";
import type { Trigger } from "@/features/Triggers/domain/models";
import { getEntryTitle } from "@/features/Triggers/domain/summaries";

interface EntryPlacementProps {
  trigger: Trigger;
  sharedEntryCount: number;
  /** Null adds the shared entries. */
  replacedEntryId: string | null;
  onSelect: (replacedEntryId: string | null) => void;
  onChangeTrigger: () => void;
}

/** The chosen trigger, and whether the share adds to it or replaces an entry. */
export function EntryPlacement({
  trigger,
  sharedEntryCount,
  replacedEntryId,
  onSelect,
  onChangeTrigger,
}: EntryPlacementProps): ReactNode {
  const { t } = useTranslation("shareIn");
  return (
    <>
      <TriggerCard
        trigger={trigger}
        trailing={
          <Button
            variant="text"
            label={t("changeTrigger")}
            onPress={onChangeTrigger}
          />
        }
      />
      <Card role="radiogroup">
        <RadioRow
          icon="plus"
          title={t("addEntry", { count: sharedEntryCount })}
          checked={replacedEntryId === null}
          onPress={() => onSelect(null)}
        />
        {trigger.entries.map((entry) => (
          <RadioRow
            key={entry.id}
            icon="swap-horizontal"
            title={t("replaceEntry", { title: getEntryTitle(entry) })}
            checked={replacedEntryId === entry.id}
            onPress={() => onSelect(entry.id)}
          />
        ))}
      </Card>
    </>
  );
}
