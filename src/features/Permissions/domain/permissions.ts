import type { SystemStatus } from "@/platform/systemAccess";

export const PERMISSIONS = [
  "accessibility",
  "overlay",
  "notifications",
] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** `stopped`: the service's switch is on, but the system is not running it. */
export type PermissionStatus = "on" | "off" | "stopped";

export type ExpansionStatus = PermissionStatus | "paused";

export function getPermissionStatus(
  systemStatus: SystemStatus,
  permission: Permission,
): PermissionStatus {
  switch (permission) {
    case "accessibility":
      if (!systemStatus.accessibilityEnabled) return "off";
      return systemStatus.serviceConnected ? "on" : "stopped";
    case "overlay":
      return systemStatus.overlayPermitted ? "on" : "off";
    case "notifications":
      return systemStatus.notificationsEnabled ? "on" : "off";
  }
}

export function countActivePermissions(systemStatus: SystemStatus): number {
  return PERMISSIONS.filter(
    (permission) => getPermissionStatus(systemStatus, permission) === "on",
  ).length;
}

/** The service's status outranks `isPaused`, since resuming would not start it. */
export function getExpansionStatus(
  systemStatus: SystemStatus,
  isPaused: boolean,
): ExpansionStatus {
  const serviceStatus = getPermissionStatus(systemStatus, "accessibility");
  return serviceStatus === "on" && isPaused ? "paused" : serviceStatus;
}
