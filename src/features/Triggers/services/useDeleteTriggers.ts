import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import { findReferringTriggers } from "../domain/references";

const MAX_LISTED_KEYWORD_COUNT = 10;

/** Returns a function that asks, deletes, and resolves to whether it deleted. */
export function useDeleteTriggers(): (
  triggerIds: readonly string[],
) => Promise<boolean> {
  const { t } = useTranslation(["triggers", "common"]);
  const { library, feedback, platform } = useServices();

  return async (triggerIds) => {
    const state = library.store.getState();
    const count = triggerIds.length;
    const referringKeywords = findReferringTriggers(
      state,
      new Set(triggerIds),
    ).map(({ keyword }) => keyword);
    const paragraphs: string[] = [t("deletion.message", { count })];
    if (referringKeywords.length > 0) {
      const keywords = referringKeywords.slice(0, MAX_LISTED_KEYWORD_COUNT);
      if (keywords.length < referringKeywords.length) keywords.push("…");
      paragraphs.push(
        t("deletion.references", {
          count: referringKeywords.length,
          keywords: keywords.join(", "),
        }),
      );
    }

    const confirmed = await feedback.requestConfirmation({
      title: t("deletion.title", {
        count,
        keyword: state.triggers.get(triggerIds[0] ?? "")?.keyword ?? "",
      }),
      message: paragraphs.join("\n\n"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!confirmed) return false;
    await library.commitChange(() => ({ deletedTriggerIds: triggerIds }));
    platform.haptics.playEffect("delete");
    return true;
  };
}
