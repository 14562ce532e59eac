import { use, useEffect, useEffectEvent } from "react";

import { AppLockedContext } from "@/common/components/AppLockedContext";
import { useServices } from "@/common/services/useServices";

/** Handles the system's Back while the calling component is mounted and `enabled`. */
export function useBackHandler(onBack: () => void, enabled = true): void {
  const { backButton } = useServices().platform;
  const isLocked = use(AppLockedContext);
  const isActive = enabled && !isLocked;
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () =>
      isActive ? backButton.interceptPresses(() => handleBack()) : undefined,
    [backButton, isActive],
  );
}
