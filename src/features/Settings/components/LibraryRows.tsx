import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Row } from "@/common/components/Row";
import { useServices } from "@/common/services/useServices";
import { PremiumBadge } from "@/features/Premium/components/PremiumBadge";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

export function LibraryRows(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const categoryCount = useLibrary((state) => state.categories.length);
  const variableCount = useStore(
    useServices().variables.store,
    (state) => state.variables.length,
  );

  return (
    <>
      <Row
        icon="tag-outline"
        title={t("categories")}
        value={String(categoryCount)}
        onPress={() => navigation.navigate("Categories")}
      />
      <Row
        icon="variable"
        title={t("variables")}
        value={String(variableCount)}
        onPress={() => navigation.navigate("Variables")}
      />
      <Row
        icon="swap-vertical"
        title={t("importExport")}
        onPress={() => navigation.navigate("ImportExport")}
      />
      <Row
        icon="cloud-upload-outline"
        title={t("backup")}
        badge={<PremiumBadge />}
        onPress={() =>
          isPremium
            ? navigation.navigate("Backup")
            : navigation.navigate("Paywall", { reason: "backup" })
        }
      />
    </>
  );
}
