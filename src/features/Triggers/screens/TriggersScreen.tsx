import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Fab } from "@/common/components/Fab";
import { SearchField } from "@/common/components/SearchField";
import { TabScreen } from "@/common/components/TabScreen";
import { useBackHandler } from "@/common/navigation/useBackHandler";
import { SPACING } from "@/common/theme/metrics";
import { ExpansionBanner } from "@/features/Permissions/components/ExpansionBanner";
import { AdSlot } from "@/features/Premium/components/AdSlot";

import { EmptyLibrary } from "../components/list/EmptyLibrary";
import { FilterChips } from "../components/list/FilterChips";
import { HeaderActions } from "../components/list/HeaderActions";
import { CARD_GAP } from "../components/list/listStyles";
import { NoResults } from "../components/list/NoResults";
import { SelectionBar } from "../components/list/SelectionBar";
import { SortableTriggerList } from "../components/list/SortableTriggerList";
import { TriggerListItem } from "../components/list/TriggerListItem";
import { useTriggerQuery } from "../components/list/useTriggerQuery";
import { useTriggerSelection } from "../components/list/useTriggerSelection";
import { VirtualizedTriggerList } from "../components/list/VirtualizedTriggerList";
import { getFilterFields } from "../domain/filterTriggers";
import type { Trigger } from "../domain/models";
import { useLibrary } from "../services/useLibrary";
import { useTriggerActions } from "../services/useTriggerActions";

interface TriggersScreenProps {
  /** A card from a higher feature, drawn above the list. */
  reminder: ReactNode;
}

export function TriggersScreen({ reminder }: TriggersScreenProps): ReactNode {
  const { t } = useTranslation(["triggerList", "triggers", "common"]);
  const { createTrigger } = useTriggerActions();
  const isLibraryEmpty = useLibrary((state) => state.triggers.size === 0);
  const {
    query,
    appliedQuery,
    filter,
    sort,
    sortedTriggers,
    listedTriggers,
    setQuery,
    setFilter,
    resetQuery,
  } = useTriggerQuery();
  const selection = useTriggerSelection(listedTriggers);
  const isSelecting = selection.selectedTriggers.length > 0;
  const isSearching = appliedQuery.trim() !== "";
  const canReorder = sort === "manual" && filter.type === "all" && !isSearching;
  useBackHandler(
    () => setQuery(""),
    useIsFocused() && isSearching && !isSelecting,
  );

  const handleCreate = (): void => {
    // Neither the search nor the filter may hide the new trigger.
    setQuery("");
    createTrigger(getFilterFields(filter));
  };

  const renderTrigger = (trigger: Trigger): ReactNode => (
    <TriggerListItem
      trigger={trigger}
      draggable={canReorder}
      selected={selection.getSelectedState(trigger.id)}
      onToggleSelection={selection.toggleSelection}
    />
  );

  const notices = (
    <View style={styles.notices}>
      <ExpansionBanner />
      {reminder}
      {/* Puts a gap after the last notice, and none when there is no notice. */}
      <View />
    </View>
  );

  const resultCount =
    listedTriggers.length > 0 ? (
      <AppText
        aria-live="polite"
        variant="secondary"
        color="secondaryText"
        style={styles.resultCount}
      >
        {t("triggers:triggerCount", { count: listedTriggers.length })}
      </AppText>
    ) : undefined;

  return (
    <TabScreen
      title={t("common:tabs.Triggers")}
      actions={<HeaderActions />}
      header={
        isSelecting ? (
          <SelectionBar
            selection={selection}
            manualOrder={sort === "manual" ? sortedTriggers : null}
          />
        ) : undefined
      }
    >
      {isLibraryEmpty ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {notices}
          <EmptyLibrary onCreate={handleCreate} />
        </ScrollView>
      ) : (
        <View style={styles.body}>
          <View style={styles.search}>
            <SearchField
              label={t("search")}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <FilterChips filter={filter} onChange={setFilter} />
          {canReorder ? (
            <SortableTriggerList
              triggers={listedTriggers}
              header={notices}
              renderTrigger={renderTrigger}
            />
          ) : (
            <VirtualizedTriggerList
              triggers={listedTriggers}
              scrollResetKey={JSON.stringify([appliedQuery, filter, sort])}
              header={isSearching ? resultCount : notices}
              emptyState={
                <NoResults
                  cause={
                    isSearching || filter.type === "all"
                      ? "search"
                      : filter.type
                  }
                  onShowAll={resetQuery}
                />
              }
              renderTrigger={renderTrigger}
            />
          )}
          {!isSelecting && (
            <Fab icon="plus" label={t("newTrigger")} onPress={handleCreate} />
          )}
        </View>
      )}
      <AdSlot />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg },
  resultCount: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  notices: { gap: CARD_GAP },
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
