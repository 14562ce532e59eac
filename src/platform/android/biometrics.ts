import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

import type { Biometrics } from "../biometrics";

export function createAndroidBiometrics(): Biometrics {
  return {
    isAvailable: async () =>
      (await getEnrolledLevelAsync()) >= SecurityLevel.BIOMETRIC_WEAK,
    authenticate: async ({ title, cancelLabel }) => {
      const result = await authenticateAsync({
        promptMessage: title,
        cancelLabel,
        // The fallback is the app's PIN. The device's PIN must not open the app.
        disableDeviceFallback: true,
      });
      return result.success;
    },
  };
}
