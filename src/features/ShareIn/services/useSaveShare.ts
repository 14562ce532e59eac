import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";
import type { Trigger, TriggerDraft } from "@/features/Triggers/domain/models";
import type { KeywordError } from "@/features/Triggers/domain/validateTrigger";
import { saveTrigger } from "@/features/Triggers/services/saveTrigger";

interface ShareSaver {
  isSaving: boolean;
  /** `replacedTrigger`, the trigger before the save, makes the message offer Undo. */
  saveShare: (draft: TriggerDraft, replacedTrigger?: Trigger) => void;
}

/** The share stays queued unless its trigger is saved. */
export function useSaveShare(
  shareId: string,
  onKeywordError: (error: KeywordError) => void,
): ShareSaver {
  const { t } = useTranslation(["shareIn", "common"]);
  const navigation = useNavigation();
  const services = useServices();
  const { library, shareIn, feedback } = services;
  const [isSaving, setIsSaving] = useState(false);

  const restoreEntries = ({ id, entries }: Trigger): void =>
    feedback.runAction(() =>
      library.commitChange(({ triggers }) => {
        const trigger = triggers.get(id);
        return { savedTriggers: trigger ? [{ ...trigger, entries }] : [] };
      }),
    );

  const saveShare: ShareSaver["saveShare"] = (draft, replacedTrigger) =>
    feedback.runAction(async () => {
      setIsSaving(true);
      const result = await saveTrigger(services, draft).finally(() =>
        setIsSaving(false),
      );
      if (result.status === "limitReached") {
        navigation.navigate("Paywall", { reason: result.limit });
        return;
      }
      if (result.status === "invalid") {
        if (!result.errors.keyword)
          throw new Error(
            `Draft has invalid ${Object.keys(result.errors).join()}`,
          );
        onKeywordError(result.errors.keyword);
        return;
      }
      shareIn.removeShare(shareId);
      feedback.showMessage(
        t("saved", { keyword: draft.keyword }),
        replacedTrigger && {
          label: t("common:undo"),
          onPress: () => restoreEntries(replacedTrigger),
        },
      );
    });

  return { isSaving, saveShare };
}
