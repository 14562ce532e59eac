import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { IconTile } from "@/common/components/IconTile";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useServices } from "@/common/services/useServices";

import type { ListedApp } from "../domain/appList";

const ICON_SIZE = 40;

interface ExcludedAppRowProps {
  app: ListedApp;
  onChange: (packageName: string, isExcluded: boolean) => void;
}

export function ExcludedAppRow({
  app: { packageName, label, iconUri, isInstalled },
  onChange,
}: ExcludedAppRowProps): ReactNode {
  const { t } = useTranslation("settings");
  const isExcluded = useStore(useServices().settings.store, (settings) =>
    settings.excludedPackages.includes(packageName),
  );
  return (
    <SwitchRow
      leading={
        iconUri ? (
          <Image aria-hidden source={iconUri} style={styles.icon} />
        ) : (
          <IconTile name="android" size={ICON_SIZE} />
        )
      }
      title={label}
      description={isInstalled ? undefined : t("excludedApps.notInstalled")}
      checked={isExcluded}
      onChange={(checked) => onChange(packageName, checked)}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZE, height: ICON_SIZE },
});
