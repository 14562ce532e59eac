import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/common/components/IconButton";
import { TriggerCard } from "@/features/Triggers/components/list/TriggerCard";

import type { ImportedTrigger } from "../domain/importedTrigger";
import type { ImportChoices } from "../services/useImportChoices";
import { createDisplayedEntries } from "./createDisplayedEntries";

interface AddedCardProps {
  trigger: ImportedTrigger;
  choices: ImportChoices;
}

/** A checkbox for a free user, who must choose within the limits. */
export function AddedCard({
  trigger,
  choices: { freeRules, selectedTriggers, toggleTrigger, openPaywall },
}: AddedCardProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { keyword, category } = trigger;
  const cardProps = {
    trigger: {
      keyword,
      remainingUses: null,
      entries: createDisplayedEntries(trigger),
    },
    categoryName: category,
  };
  if (!freeRules) return <TriggerCard {...cardProps} />;

  const isLocked =
    freeRules.availableCount === 0 || !freeRules.allowsTrigger(trigger);
  return (
    <TriggerCard
      {...cardProps}
      selected={selectedTriggers.has(trigger)}
      onPress={() => toggleTrigger(trigger)}
      trailing={
        isLocked && (
          <IconButton
            icon="lock-outline"
            label={t("preview.free.locked", { keyword })}
            onPress={openPaywall}
          />
        )
      }
    />
  );
}
