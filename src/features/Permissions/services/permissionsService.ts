import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";
import type { SystemStatus } from "@/platform/systemAccess";

export interface PermissionsService {
  store: StoreApi<SystemStatus>;
  refreshStatus: () => Promise<void>;
}

export async function createPermissionsService({
  platform,
}: CoreServices): Promise<PermissionsService> {
  const { systemAccess, appLifecycle, crashReporter } = platform;
  const initialStatus = await systemAccess.getStatus();
  const store = createStore<SystemStatus>(() => initialStatus);

  const refreshStatus = async (): Promise<void> => {
    store.setState(await systemAccess.getStatus());
  };

  systemAccess.onStatusChanged((status) => store.setState(status));
  // Android announces no change of the overlay or notification permission.
  appLifecycle.onForegroundChanged(() => {
    refreshStatus().catch(crashReporter.reportError);
  });

  return { store, refreshStatus };
}
