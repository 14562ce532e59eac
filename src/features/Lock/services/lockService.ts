import { createStore, type StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";

interface LockState {
  lockMode: "none" | "pin" | "biometric";
}

export interface LockService {
  store: StoreApi<LockState>;
}

// TODO: not built yet.
export function createLockService(
  _services: CoreServices,
): Promise<LockService> {
  return Promise.resolve({
    store: createStore<LockState>(() => ({ lockMode: "none" })),
  });
}
