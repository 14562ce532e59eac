import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";

import { createDuplicateDraft } from "../domain/createDuplicateDraft";
import type { Trigger } from "../domain/models";
import { planTriggerMove } from "../domain/planTriggerMove";
import {
  planTriggersUpdate,
  type TriggerUpdate,
} from "../domain/planTriggersUpdate";
import { saveTrigger } from "./saveTrigger";

interface TriggerActions {
  /** Opens the editor, or the Paywall at the free limit. */
  createTrigger: (initialFields: TriggerUpdate) => void;
  editTrigger: (triggerId: string) => void;
  duplicateTrigger: (trigger: Trigger) => void;
  moveTrigger: (triggerId: string, offset: number) => void;
  updateTriggers: (
    triggerIds: readonly string[],
    update: TriggerUpdate,
  ) => void;
}

export function useTriggerActions(): TriggerActions {
  const { t } = useTranslation("triggerList");
  const navigation = useNavigation();
  const services = useServices();
  const { library, premium, feedback } = services;

  const editTrigger = (triggerId: string): void =>
    navigation.navigate("TriggerEditor", { triggerId });

  return {
    editTrigger,
    createTrigger: (initialFields) => {
      const triggerCount = library.store.getState().triggers.size;
      if (premium.allowsCount("triggerLimit", triggerCount, triggerCount + 1))
        navigation.navigate("TriggerEditor", initialFields);
      else navigation.navigate("Paywall", { reason: "triggerLimit" });
    },
    duplicateTrigger: (trigger) =>
      feedback.runAction(async () => {
        const draft = createDuplicateDraft(
          library.store.getState(),
          trigger,
          t("duplicate.copyMarker"),
        );
        const result = await saveTrigger(services, draft);
        if (result.status === "invalid")
          throw new Error(`Duplicate of trigger ${trigger.id} is invalid`);
        if (result.status === "limitReached") {
          navigation.navigate("Paywall", { reason: result.limit });
          return;
        }
        feedback.showMessage(t("duplicate.done", { keyword: draft.keyword }), {
          label: t("duplicate.edit"),
          onPress: () => editTrigger(draft.id),
        });
      }),
    moveTrigger: (triggerId, offset) =>
      feedback.runAction(() =>
        library.commitChange((state) =>
          planTriggerMove(state, triggerId, offset),
        ),
      ),
    updateTriggers: (triggerIds, update) =>
      feedback.runAction(() =>
        library.commitChange((state) =>
          planTriggersUpdate(state, triggerIds, update),
        ),
      ),
  };
}
