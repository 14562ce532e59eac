import type {
  SystemAccess,
  SystemSettingsPage,
  SystemStatus,
} from "@/platform/systemAccess";
import { createStore, type StoreApi } from "zustand/vanilla";

export const GRANTED_STATUS: SystemStatus = {
  accessibilityEnabled: true,
  serviceConnected: true,
  overlayPermitted: true,
  notificationsEnabled: true,
};

export const FRESH_INSTALL_STATUS: SystemStatus = {
  accessibilityEnabled: false,
  serviceConnected: false,
  overlayPermitted: false,
  notificationsEnabled: false,
};

export const HOST_PACKAGE_NAME = "com.example.messages";

const LAUNCHABLE_APPS = [
  { packageName: "com.example.bank", label: "Bank", iconUri: null },
  { packageName: "com.example.browser", label: "Browser", iconUri: null },
  { packageName: "com.example.mail", label: "Mail", iconUri: null },
  { packageName: HOST_PACKAGE_NAME, label: "Messages", iconUri: null },
  { packageName: "com.example.terminal", label: "Terminal", iconUri: null },
];

export interface FakeSystemAccess extends SystemAccess {
  statusStore: StoreApi<SystemStatus>;
  store: StoreApi<{
    openedPage: SystemSettingsPage | null;
    isWindowSecure: boolean;
  }>;
}

export function createFakeSystemAccess(): FakeSystemAccess {
  const statusStore = createStore<SystemStatus>(() => FRESH_INSTALL_STATUS);
  const store: FakeSystemAccess["store"] = createStore(() => ({
    openedPage: null as SystemSettingsPage | null,
    isWindowSecure: false,
  }));
  return {
    statusStore,
    store,
    getStatus: async () => statusStore.getState(),
    onStatusChanged: (listener) =>
      statusStore.subscribe((status) => listener(status)),
    openSettings: async (openedPage) => store.setState({ openedPage }),
    requestNotificationPermission: async () =>
      store.setState({ openedPage: "notifications" }),
    listLaunchableApps: async () => LAUNCHABLE_APPS,
    setWindowSecure: async (isWindowSecure) =>
      store.setState({ isWindowSecure }),
  };
}
