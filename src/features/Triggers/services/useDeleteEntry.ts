import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import type { DraftSession } from "./triggerDraftStore";

/**
 * Returns a function that asks and deletes. `onDeleted` runs before the next
 * render, so that the Entry editor closes without drawing its entry as missing.
 */
export function useDeleteEntry(
  session: DraftSession,
  onDeleted?: () => void,
): (entryId: string) => void {
  const { t } = useTranslation(["editor", "common"]);
  const { feedback, platform } = useServices();
  return (entryId) =>
    feedback.runAction(async () => {
      const confirmed = await feedback.requestConfirmation({
        title: t("entry.deleteTitle"),
        message: t("entry.deleteMessage"),
        confirmLabel: t("common:delete"),
        destructive: true,
      });
      if (!confirmed) return;
      session.deleteEntry(entryId);
      platform.haptics.playEffect("delete");
      onDeleted?.();
    });
}
