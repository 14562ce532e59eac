import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Row } from "@/common/components/Row";
import { useServices } from "@/common/services/useServices";
import { AdsConsentRow } from "@/features/Premium/components/AdsConsentRow";

export function PrivacyRows(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const lockMode = useStore(
    useServices().lock.store,
    (state) => state.lockMode,
  );

  return (
    <>
      <Row
        icon="lock-outline"
        title={t("lock.title")}
        value={t(`lock.${lockMode}`)}
        onPress={() => navigation.navigate("LockSettings")}
      />
      <AdsConsentRow />
    </>
  );
}
