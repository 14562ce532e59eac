import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Row } from "@/common/components/Row";
import { useSetting } from "@/common/settings/useSetting";
import {
  countActivePermissions,
  PERMISSIONS,
} from "@/features/Permissions/domain/permissions";
import { useSystemStatus } from "@/features/Permissions/services/useSystemStatus";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import { useUpdateSettings } from "../services/useUpdateSettings";
import { OptionRow } from "./OptionRow";

const LAYOUT_OPTIONS = [
  { value: "horizontal", icon: "view-column-outline" },
  { value: "vertical", icon: "view-agenda-outline" },
] as const;

export function ExpansionRows(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const prefix = useLibrary((state) => state.prefix);
  const layout = useSetting("layout");
  const excludedCount = useSetting("excludedPackages").length;
  const activeCount = useSystemStatus(countActivePermissions);
  const areAllActive = activeCount === PERMISSIONS.length;

  return (
    <>
      <Row
        icon="shield-check-outline"
        title={t("permissions.title")}
        value={t(areAllActive ? "permissions.allOn" : "permissions.someOn", {
          activeCount,
          totalCount: PERMISSIONS.length,
        })}
        valueColor={areAllActive ? "success" : "warning"}
        onPress={() => navigation.navigate("Permissions")}
      />
      <Row
        icon="pound"
        title={t("prefix.title")}
        badge={
          <AppText variant="keyword" color="primary">
            {prefix}
          </AppText>
        }
        onPress={() => navigation.navigate("Prefix")}
      />
      <OptionRow
        icon="view-agenda-outline"
        title={t("layout.title")}
        options={LAYOUT_OPTIONS.map((option) => ({
          ...option,
          title: t(`layout.${option.value}.title`),
          description: t(`layout.${option.value}.description`),
        }))}
        selectedValue={layout}
        onSelect={(value) => updateSettings({ layout: value })}
      />
      <Row
        icon="cancel"
        title={t("excludedApps.title")}
        value={
          excludedCount === 0 ? t("excludedApps.none") : String(excludedCount)
        }
        onPress={() => navigation.navigate("ExcludedApps")}
      />
    </>
  );
}
