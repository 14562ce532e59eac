import { PermissionsAndroid, Platform } from "react-native";

import type { SystemAccess } from "../systemAccess";
import { getTextExpanderModule } from "./textExpanderModule";

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Resolves to false when Android has no permission dialog to show. */
async function showNotificationDialog(): Promise<boolean> {
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  if (
    Number(Platform.Version) < NOTIFICATION_PERMISSION_API_LEVEL ||
    (await PermissionsAndroid.check(permission))
  ) {
    return false;
  }
  return (await PermissionsAndroid.request(permission)) !== "never_ask_again";
}

export function createAndroidSystemAccess(): SystemAccess {
  const nativeModule = getTextExpanderModule();

  return {
    getStatus: () => nativeModule.getStatus(),
    onStatusChanged: (listener) => {
      const subscription = nativeModule.addListener(
        "onStatusChanged",
        listener,
      );
      return () => {
        subscription.remove();
      };
    },
    openSettings: (page) => nativeModule.openSettings(page),
    requestNotificationPermission: async () => {
      if (!(await showNotificationDialog())) {
        await nativeModule.openSettings("notifications");
      }
    },
    listLaunchableApps: () => nativeModule.listLaunchableApps(),
    setWindowSecure: (secure) => nativeModule.setWindowSecure(secure),
  };
}
