import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";

import type { Permission } from "../domain/permissions";
import { useRequestPermission } from "../services/useRequestPermission";
import { usePermissionStatus } from "../services/useSystemStatus";

const PERMISSION_ICONS: Record<Permission, IconName> = {
  accessibility: "human",
  overlay: "layers-outline",
  notifications: "bell-outline",
};

export function PermissionRow({
  permission,
}: {
  permission: Permission;
}): ReactNode {
  const { t } = useTranslation("permissions");
  const status = usePermissionStatus(permission);
  const requestPermission = useRequestPermission();
  return (
    <Row
      icon={PERMISSION_ICONS[permission]}
      title={t(`${permission}.title`)}
      description={t(`${permission}.description`)}
      value={t(`permissionStatus.${status}`)}
      valueColor={status === "on" ? "success" : "warning"}
      onPress={() => requestPermission(permission)}
    />
  );
}
