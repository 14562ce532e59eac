import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";

import { type PaywallOutcome, usePaywall } from "../services/usePaywall";

const OUTCOME_NOTICES: Record<
  PaywallOutcome,
  Pick<ComponentProps<typeof Notice>, "icon" | "tone">
> = {
  pending: { icon: "clock-outline", tone: "info" },
  canceled: { icon: "information-outline", tone: "info" },
  refused: { icon: "credit-card-off-outline", tone: "error" },
  nothingToRestore: { icon: "receipt-text-outline", tone: "info" },
  storeUnavailable: { icon: "store-off-outline", tone: "warning" },
};

/** Buy and Restore purchases, below the outcome of the last request. */
export function PurchaseActions(): ReactNode {
  const { t } = useTranslation(["premium", "common"]);
  const paywall = usePaywall();
  const { product, activeRequest, outcome } = paywall;
  const isLoadingProduct = activeRequest === "product";
  const isRestoring = activeRequest === "restore";

  return (
    <>
      {outcome ? (
        <Notice {...OUTCOME_NOTICES[outcome]} text={t(`outcomes.${outcome}`)} />
      ) : (
        <AppText variant="secondary" color="secondaryText" style={styles.terms}>
          {t("oneTime")}
        </AppText>
      )}
      {product ? (
        <Button
          label={t("buy", { price: product.price })}
          loading={activeRequest === "buy"}
          disabled={isRestoring || outcome === "pending"}
          onPress={paywall.buyPremium}
        />
      ) : (
        <Button
          label={isLoadingProduct ? t("loadingPrice") : t("common:retry")}
          loading={isLoadingProduct}
          disabled={isRestoring}
          onPress={paywall.reloadProduct}
        />
      )}
      <Button
        variant="text"
        label={t("restore")}
        loading={isRestoring}
        disabled={activeRequest !== null && !isRestoring}
        onPress={paywall.restorePurchases}
      />
    </>
  );
}

const styles = StyleSheet.create({ terms: { textAlign: "center" } });
