import type { IconName } from "@/common/components/Icon";

import type { ExpansionStatus } from "../domain/permissions";

export const EXPANSION_STATUS_ICONS: Record<ExpansionStatus, IconName> = {
  on: "shield-check",
  off: "flash-off",
  stopped: "alert-outline",
  paused: "pause-circle-outline",
};
