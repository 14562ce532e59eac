import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useServices } from "@/common/services/useServices";

import { useCloseScreen } from "./useCloseScreen";

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function
 * that goes back without asking, for use after a save or a delete.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { feedback } = useServices();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    feedback.runAction(async () => {
      const canLeave =
        isGuardDisabled.current || (await feedback.confirmDiscard());
      if (canLeave) navigation.dispatch(data.action);
    });
  });

  return () => {
    isGuardDisabled.current = true;
    closeScreen();
  };
}
