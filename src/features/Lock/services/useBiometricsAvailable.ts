import { useEffect, useState } from "react";

import { useServices } from "@/common/services/useServices";

/** Null until the device has answered. */
export function useBiometricsAvailable(): boolean | null {
  const { appLifecycle, biometrics, crashReporter } = useServices().platform;
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);

  useEffect(() => {
    const refreshAvailability = (): void => {
      biometrics.isAvailable().then(setIsAvailable, crashReporter.reportError);
    };
    refreshAvailability();
    // The user may leave to enroll a fingerprint.
    return appLifecycle.onForegroundChanged(refreshAvailability);
  }, [appLifecycle, biometrics, crashReporter]);

  return isAvailable;
}
