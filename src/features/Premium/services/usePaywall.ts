import { useEffect, useState } from "react";

import { useServices } from "@/common/services/useServices";
import type { BuyResult, Product, RestoreResult } from "@/platform/billing";

type BillingStatus = BuyResult["status"] | RestoreResult["status"];

/** Why the last request did not grant Premium. */
export type PaywallOutcome = Exclude<BillingStatus, "purchased">;

type BillingRequest = "product" | "buy" | "restore";

interface Paywall {
  /** Null while it loads, and when the store is unavailable. */
  product: Product | null;
  activeRequest: BillingRequest | null;
  outcome: PaywallOutcome | null;
  reloadProduct: () => void;
  buyPremium: () => void;
  restorePurchases: () => void;
}

export function usePaywall(): Paywall {
  const { feedback, platform, premium } = useServices();
  const [product, setProduct] = useState<Product | null>(null);
  const [outcome, setOutcome] = useState<PaywallOutcome | null>(null);
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(
    "product",
  );

  useEffect(() => {
    if (activeRequest !== "product") return;
    void platform.billing
      .getProduct()
      .catch((error: unknown) => {
        platform.crashReporter.reportError(error);
        return null;
      })
      .then((loadedProduct) => {
        setProduct(loadedProduct);
        setOutcome(loadedProduct ? null : "storeUnavailable");
        setActiveRequest(null);
      });
  }, [activeRequest, platform]);

  const runRequest = (
    request: BillingRequest,
    sendRequest: () => Promise<BillingStatus>,
  ): void => {
    setOutcome(null);
    setActiveRequest(request);
    feedback.runAction(async () => {
      const status = await sendRequest().finally(() => setActiveRequest(null));
      if (status !== "purchased") setOutcome(status);
    });
  };

  return {
    product,
    activeRequest,
    outcome,
    reloadProduct: () => setActiveRequest("product"),
    buyPremium: () => runRequest("buy", premium.buyPremium),
    restorePurchases: () => runRequest("restore", premium.restorePurchases),
  };
}
