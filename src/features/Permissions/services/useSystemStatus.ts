import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";
import type { SystemStatus } from "@/platform/systemAccess";

import {
  type ExpansionStatus,
  getExpansionStatus,
  getPermissionStatus,
  type Permission,
  type PermissionStatus,
} from "../domain/permissions";

export function useSystemStatus<Value>(
  selector: (systemStatus: SystemStatus) => Value,
): Value {
  return useStore(useServices().permissions.store, selector);
}

export function usePermissionStatus(permission: Permission): PermissionStatus {
  return useSystemStatus((status) => getPermissionStatus(status, permission));
}

export function useExpansionStatus(): ExpansionStatus {
  const isPaused = useSetting("expansionPaused");
  return useSystemStatus((status) => getExpansionStatus(status, isPaused));
}
