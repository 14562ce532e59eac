import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/common/services/useServices";

const UPDATE_INTERVAL_MS = 30_000;

/** The wall-clock time, kept current while the screen is focused. */
export function useCurrentTime(): number {
  const { clock } = useServices().platform;
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
      updateTime();
      const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return currentTime;
}
