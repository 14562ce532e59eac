import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import type { DraftSession } from "./triggerDraftStore";

/** Returns a function that asks, deletes, and resolves to whether it deleted. */
export function useDeleteEntry(
  session: DraftSession,
): (entryId: string) => Promise<boolean> {
  const { t } = useTranslation(["editor", "common"]);
  const { feedback, platform } = useServices();
  return async (entryId) => {
    const confirmed = await feedback.requestConfirmation({
      title: t("entry.deleteTitle"),
      message: t("entry.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!confirmed) return false;
    session.deleteEntry(entryId);
    platform.haptics.playEffect("delete");
    return true;
  };
}
