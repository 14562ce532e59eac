import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/common/components/IconButton";

import type { Trigger } from "../../domain/models";
import { useLibrary } from "../../services/useLibrary";
import { useTriggerActions } from "../../services/useTriggerActions";
import { DragHandle } from "../DragHandle";
import { TriggerCard } from "./TriggerCard";

interface TriggerListItemProps {
  trigger: Trigger;
  /** Undefined unless the list is selecting. */
  selected: boolean | undefined;
  /** Requires a `Sortable` ancestor. */
  draggable: boolean;
  onToggleSelection: (triggerId: string) => void;
}

export const TriggerListItem = memo(function TriggerListItem({
  trigger,
  selected,
  draggable,
  onToggleSelection,
}: TriggerListItemProps): ReactNode {
  const { t } = useTranslation("triggerList");
  const { editTrigger, updateTriggers } = useTriggerActions();
  const { id, keyword, favorite, categoryId } = trigger;
  const categoryName = useLibrary(
    ({ categories }) =>
      categories.find((category) => category.id === categoryId)?.name,
  );

  return (
    <TriggerCard
      trigger={trigger}
      categoryName={categoryName}
      selected={selected}
      onPress={() =>
        selected === undefined ? editTrigger(id) : onToggleSelection(id)
      }
      onLongPress={() => onToggleSelection(id)}
      trailing={
        <View>
          <IconButton
            icon={favorite ? "star" : "star-outline"}
            color={favorite ? "primary" : "secondaryText"}
            label={t(favorite ? "removeFavorite" : "addFavorite", { keyword })}
            onPress={() => updateTriggers([id], { favorite: !favorite })}
          />
          {draggable && <TriggerDragHandle trigger={trigger} />}
        </View>
      }
    />
  );
});

function TriggerDragHandle({ trigger }: { trigger: Trigger }): ReactNode {
  const { t } = useTranslation("triggerList");
  const { moveTrigger } = useTriggerActions();
  return (
    <DragHandle
      accessible
      aria-label={t("dragHandle", { keyword: trigger.keyword })}
      accessibilityActions={[
        { name: "moveUp", label: t("move.up") },
        { name: "moveDown", label: t("move.down") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTrigger(trigger.id, nativeEvent.actionName === "moveUp" ? -1 : 1)
      }
    />
  );
}
