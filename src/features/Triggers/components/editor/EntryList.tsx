import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable, { type SortableGridProps } from "react-native-sortables";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";

import type { Entry } from "../../domain/models";
import type { DraftSession } from "../../services/triggerDraftStore";
import { useDeleteEntry } from "../../services/useDeleteEntry";
import { DragHandle } from "../DragHandle";
import { EntryMenu } from "./EntryMenu";
import { EntryRow } from "./EntryRow";

// The grid is not virtualized, and an import can give a trigger many entries.
const PAGE_SIZE = 30;

export type ScrollRef = SortableGridProps<Entry>["scrollableRef"];

interface EntryListProps {
  session: DraftSession;
  /** The scroll view that a drag near its edge scrolls. */
  scrollRef: ScrollRef;
  onOpenEntry: (entryId: string) => void;
}

export function EntryList({
  session,
  scrollRef,
  onOpenEntry,
}: EntryListProps): ReactNode {
  const { t } = useTranslation("editor");
  const { platform } = useServices();
  const deleteEntry = useDeleteEntry(session);
  const entries = useStore(session.store, ({ draft }) => draft.entries);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleEntries = useMemo(
    () => entries.slice(0, visibleCount),
    [entries, visibleCount],
  );
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const menuIndex = entries.findIndex(({ id }) => id === menuEntryId);

  const moveEntry = (index: number, targetIndex: number): void => {
    const nextEntries = [...session.store.getState().draft.entries];
    nextEntries.splice(targetIndex, 0, ...nextEntries.splice(index, 1));
    session.updateDraft({ entries: nextEntries });
  };

  const leading =
    entries.length > 1 ? (
      <DragHandle testID="entry-drag-handle" />
    ) : (
      <View style={styles.indent} />
    );
  const renderEntry = ({ item }: { item: Entry }): ReactNode => (
    <EntryRow
      entry={item}
      leading={leading}
      onPress={() => onOpenEntry(item.id)}
      onOpenMenu={() => setMenuEntryId(item.id)}
    />
  );

  return (
    <>
      <Sortable.Grid
        customHandle
        data={visibleEntries}
        renderItem={renderEntry}
        scrollableRef={scrollRef}
        rowGap={SPACING.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => platform.haptics.playEffect("dragStart")}
        onDragEnd={({ fromIndex, toIndex }) => moveEntry(fromIndex, toIndex)}
      />
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t("entries.showMore", {
            count: entries.length - visibleCount,
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {menuEntryId !== null && menuIndex !== -1 && (
        <EntryMenu
          index={menuIndex}
          entryCount={entries.length}
          onEdit={() => onOpenEntry(menuEntryId)}
          onMove={(offset) => moveEntry(menuIndex, menuIndex + offset)}
          onDelete={() => deleteEntry(menuEntryId)}
          onClose={() => setMenuEntryId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indent: { width: SPACING.lg },
});
