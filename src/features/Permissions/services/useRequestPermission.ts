import { useNavigation } from "@react-navigation/native";

import { useServices } from "@/common/services/useServices";

import type { Permission } from "../domain/permissions";

/** Returns an event handler that leads to the system's switch for a permission. */
export function useRequestPermission(): (permission: Permission) => void {
  const { platform, permissions, feedback } = useServices();
  const navigation = useNavigation();

  return (permission) => {
    switch (permission) {
      case "accessibility":
        // Google Play requires the disclosure before the accessibility settings.
        navigation.navigate("AccessibilityDisclosure");
        break;
      case "overlay":
        feedback.runAction(() => platform.systemAccess.openSettings("overlay"));
        break;
      case "notifications":
        feedback.runAction(async () => {
          await platform.systemAccess.requestNotificationPermission();
          await permissions.refreshStatus();
        });
    }
  };
}
