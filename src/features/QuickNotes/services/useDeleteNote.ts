import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import type { QuickNote } from "../domain/quickNote";

interface UndoBatch {
  messageId: number | undefined;
  notes: readonly QuickNote[];
}

/**
 * Returns a function that deletes a note and offers Undo. One Undo covers every
 * note deleted while its message shows, because the second tap of a double tap
 * lands on the next note.
 */
export function useDeleteNote(): (note: QuickNote) => void {
  const { t } = useTranslation(["quickNotes", "common"]);
  const { quickNotes, feedback, platform } = useServices();
  const batchRef = useRef<UndoBatch | null>(null);
  const getMessageId = (): number | undefined =>
    feedback.store.getState().message?.id;

  return (note) =>
    feedback.runAction(async () => {
      await quickNotes.deleteNote(note.id);
      platform.haptics.playEffect("delete");
      const batch = batchRef.current;
      const earlierNotes =
        batch && batch.messageId === getMessageId() ? batch.notes : [];
      const notes = [...earlierNotes.filter(({ id }) => id !== note.id), note];
      feedback.showMessage(t("deleted", { count: notes.length }), {
        label: t("common:undo"),
        onPress: () =>
          feedback.runAction(() => Promise.all(notes.map(quickNotes.addNote))),
      });
      batchRef.current = { messageId: getMessageId(), notes };
    });
}
