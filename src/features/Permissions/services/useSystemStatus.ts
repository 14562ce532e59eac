import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";
import type { SystemStatus } from "@/platform/systemAccess";

export function useSystemStatus<Value>(
  selector: (systemStatus: SystemStatus) => Value,
): Value {
  return useStore(useServices().permissions.store, selector);
}
