import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { IconButton } from "@/common/components/IconButton";
import { useServices } from "@/common/services/useServices";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import type { Trigger } from "../../domain/models";
import { useDeleteTriggers } from "../../services/useDeleteTriggers";
import { useTriggerActions } from "../../services/useTriggerActions";
import { CategoryPicker } from "../CategoryPicker";
import { type MenuItem, MenuSheet } from "../MenuSheet";
import { listMoves } from "../moves";
import type { TriggerSelection } from "./useTriggerSelection";

interface SelectionBarProps {
  selection: TriggerSelection;
  /** Every trigger, while the sort is manual. Adds the menu alternative to dragging. */
  manualOrder: readonly Trigger[] | null;
}

export function SelectionBar({
  selection,
  manualOrder,
}: SelectionBarProps): ReactNode {
  const { t, i18n } = useTranslation(["triggerList", "common"]);
  const styles = useStyles();
  const { feedback } = useServices();
  const { duplicateTrigger, moveTrigger, updateTriggers } = useTriggerActions();
  const deleteTriggers = useDeleteTriggers();
  const [openSheet, setOpenSheet] = useState<"category" | "menu" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { selectedTriggers, selectAll, clearSelection } = selection;
  const triggerIds = selectedTriggers.map(({ id }) => id);
  const soleTrigger = triggerIds.length === 1 ? selectedTriggers[0] : undefined;
  const countLabel = t("selection.count", { count: triggerIds.length });
  const areAllFavorites = selectedTriggers.every(({ favorite }) => favorite);

  const menuItems: MenuItem[] = [
    { icon: "select-all", title: t("selection.all"), onPress: selectAll },
    {
      icon: areAllFavorites ? "star-off-outline" : "star-outline",
      title: t(areAllFavorites ? "selection.unfavorite" : "selection.favorite"),
      onPress: () => {
        updateTriggers(triggerIds, { favorite: !areAllFavorites });
        clearSelection();
      },
    },
  ];
  if (soleTrigger && manualOrder) {
    const moves = listMoves(
      manualOrder.indexOf(soleTrigger),
      manualOrder.length,
    );
    menuItems.push(
      ...moves.map(({ name, icon, offset }) => ({
        icon,
        title: t(`move.${name}`),
        onPress: () => {
          moveTrigger(soleTrigger.id, offset);
          // A one-step move keeps the selection, so that it can be repeated.
          if (Math.abs(offset) > 1) clearSelection();
        },
      })),
    );
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        color="onPrimary"
        label={t("selection.clear")}
        onPress={clearSelection}
      />
      <AppText
        role="heading"
        aria-label={countLabel}
        aria-live="polite"
        variant="title"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.count}
      >
        {triggerIds.length.toLocaleString(i18n.language)}
      </AppText>
      {soleTrigger && (
        <IconButton
          icon="content-copy"
          color="onPrimary"
          label={t("duplicate.action")}
          onPress={() => {
            duplicateTrigger(soleTrigger);
            clearSelection();
          }}
        />
      )}
      <IconButton
        icon="tag-outline"
        color="onPrimary"
        label={t("selection.moveToCategory")}
        onPress={() => setOpenSheet("category")}
      />
      <IconButton
        icon="trash-can-outline"
        color="onPrimary"
        label={t("common:delete")}
        onPress={() => feedback.runAction(() => deleteTriggers(triggerIds))}
      />
      <IconButton
        icon="dots-vertical"
        color="onPrimary"
        label={t("moreOptions")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "category" && (
        <CategoryPicker
          selectedId={soleTrigger?.categoryId}
          onSelect={(categoryId) => {
            updateTriggers(triggerIds, { categoryId });
            clearSelection();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "menu" && (
        <MenuSheet
          title={soleTrigger?.keyword ?? countLabel}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  count: { flex: 1, marginLeft: SPACING.xs },
}));
