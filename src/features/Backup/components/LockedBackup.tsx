import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Notice } from "@/common/components/Notice";
import { Skeleton } from "@/common/components/Skeleton";
import { useServices } from "@/common/services/useServices";
import type { RestoreResult } from "@/platform/billing";

type PurchaseCheck = "idle" | "checking" | RestoreResult["status"];

interface LockedBackupProps {
  restoresPurchasesFirst: boolean;
}

/** The Backup screen of a free user, who may own Premium on another device. */
export function LockedBackup({
  restoresPurchasesFirst,
}: LockedBackupProps): ReactNode {
  const { t } = useTranslation(["backup", "common"]);
  const navigation = useNavigation();
  const { premium, platform } = useServices();
  const [purchaseCheck, setPurchaseCheck] = useState<PurchaseCheck>(
    restoresPurchasesFirst ? "checking" : "idle",
  );

  useEffect(() => {
    if (purchaseCheck !== "checking") return;
    premium.restorePurchases().then(setPurchaseCheck, (error: unknown) => {
      platform.crashReporter.reportError(error);
      setPurchaseCheck("storeUnavailable");
    });
  }, [platform, premium, purchaseCheck]);

  const checkPurchase = (): void => setPurchaseCheck("checking");

  if (purchaseCheck === "checking") return <Skeleton rowCount={3} />;
  // The user may own Premium already, so this state does not sell it.
  if (purchaseCheck === "storeUnavailable") {
    return (
      <EmptyState
        picture="store-alert-outline"
        title={t("locked.storeUnavailableTitle")}
        message={t("locked.storeUnavailableMessage")}
      >
        <Button
          icon="refresh"
          label={t("common:retry")}
          onPress={checkPurchase}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {purchaseCheck === "nothingToRestore" && (
        <Notice
          tone="warning"
          icon="store-alert-outline"
          text={t("locked.nothingToRestore")}
        />
      )}
      <EmptyState
        picture="cloud-lock-outline"
        title={t("locked.title")}
        message={t("locked.message")}
      >
        <Button
          icon="crown-outline"
          label={t("locked.seePremium")}
          onPress={() => navigation.navigate("Paywall", { reason: "backup" })}
        />
        <Button
          variant="text"
          label={t("locked.restorePurchases")}
          onPress={checkPurchase}
        />
      </EmptyState>
    </>
  );
}
