import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { StackScreen } from "@/common/components/StackScreen";
import { StatusCard } from "@/common/components/StatusCard";

import { HelpRow } from "../components/HelpRow";
import { PermissionRow } from "../components/PermissionRow";
import { EXPANSION_STATUS_ICONS } from "../components/statusIcons";
import { PERMISSIONS } from "../domain/permissions";
import { useRequestPermission } from "../services/useRequestPermission";
import { useResumeExpansion } from "../services/useResumeExpansion";
import { useExpansionStatus } from "../services/useSystemStatus";

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation("permissions");
  const status = useExpansionStatus();
  const requestPermission = useRequestPermission();
  const resumeExpansion = useResumeExpansion();

  const fixStatus = (): void =>
    status === "paused"
      ? resumeExpansion()
      : requestPermission("accessibility");

  return (
    <StackScreen title={t("title")}>
      <ScrollContent>
        <StatusCard
          icon={EXPANSION_STATUS_ICONS[status]}
          title={t(`status.${status}.title`)}
          description={t(`status.${status}.description`)}
          action={
            status === "on"
              ? undefined
              : { label: t(`status.${status}.action`), onPress: fixStatus }
          }
        />
        <Section title={t("sections.access")}>
          <Card>
            {PERMISSIONS.map((permission) => (
              <PermissionRow key={permission} permission={permission} />
            ))}
          </Card>
        </Section>
        <Section title={t("sections.help")}>
          <Card>
            <HelpRow topic="restricted" />
            <HelpRow topic="battery" />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
