import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Fab, FAB_CLEARANCE } from "@/common/components/Fab";
import { TabScreen } from "@/common/components/TabScreen";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { createId } from "@/common/utils/createId";
import { MAX_TEXT_LENGTH } from "@/features/Templates/domain/segments";

import { NoteCard } from "../components/NoteCard";
import { SelectionIllustration } from "../components/SelectionIllustration";
import { useCurrentTime } from "../components/useCurrentTime";
import { type QuickNote, validateNoteText } from "../domain/quickNote";
import { useDeleteNote } from "../services/useDeleteNote";

export function QuickNotesScreen(): ReactNode {
  const { t } = useTranslation(["quickNotes", "common"]);
  const { quickNotes, feedback, platform } = useServices();
  const notes = useStore(quickNotes.store, (state) => state.notes);
  const currentTime = useCurrentTime();
  const deleteNote = useDeleteNote();
  const listRef = useRef<FlatList<QuickNote>>(null);
  const hasNotes = notes.length > 0;

  const pasteNote = (): void =>
    feedback.runAction(async () => {
      const text = await platform.clipboard.getText();
      const isRepeated = quickNotes.store.getState().notes[0]?.text === text;
      const error = isRepeated ? "repeated" : validateNoteText(text);
      if (error) {
        feedback.showMessage(
          t(`pasteErrors.${error}`, { maxLength: MAX_TEXT_LENGTH }),
        );
        return;
      }
      const createdAt = platform.clock.getCurrentTime();
      await quickNotes.addNote({ id: createId(), text, createdAt });
      listRef.current?.scrollToOffset({ offset: 0 });
    });

  return (
    <TabScreen title={t("common:tabs.QuickNotes")}>
      <FlatList
        ref={listRef}
        data={notes}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            currentTime={currentTime}
            onDelete={() => deleteNote(item)}
          />
        )}
        ListHeaderComponent={
          hasNotes ? (
            <AppText variant="secondary" color="secondaryText">
              {t("hint")}
            </AppText>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            picture={<SelectionIllustration />}
            title={t("empty.title")}
            message={t("empty.message")}
          >
            <Button
              icon="content-paste"
              label={t("paste")}
              onPress={pasteNote}
            />
          </EmptyState>
        }
        contentContainerStyle={[styles.content, hasNotes && styles.clearOfFab]}
      />
      {hasNotes && (
        <Fab
          extended
          icon="content-paste"
          label={t("paste")}
          onPress={pasteNote}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.lg },
  clearOfFab: { paddingBottom: FAB_CLEARANCE },
});
