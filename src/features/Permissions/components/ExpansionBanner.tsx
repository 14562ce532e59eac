import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/common/components/Notice";

import { useRequestPermission } from "../services/useRequestPermission";
import { useResumeExpansion } from "../services/useResumeExpansion";
import { useExpansionStatus } from "../services/useSystemStatus";
import { EXPANSION_STATUS_ICONS } from "./statusIcons";

/** Says why triggers do not expand. Draws nothing while they do. */
export function ExpansionBanner(): ReactNode {
  const { t } = useTranslation("permissions");
  const navigation = useNavigation();
  const status = useExpansionStatus();
  const requestPermission = useRequestPermission();
  const resumeExpansion = useResumeExpansion();
  if (status === "on") return null;

  const pressHandlers = {
    off: () => requestPermission("accessibility"),
    stopped: () => navigation.navigate("Permissions"),
    paused: resumeExpansion,
  };
  return (
    <Notice
      tone={status === "paused" ? "info" : "warning"}
      icon={EXPANSION_STATUS_ICONS[status]}
      text={t(`banner.${status}`)}
      onPress={pressHandlers[status]}
    />
  );
}
