import * as z from "zod/mini";
import type { StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";
import { createPersistedStore } from "@/common/settings/persistedStore";
import type { BuyResult, Purchase, RestoreResult } from "@/platform/billing";

import { exceedsFreeLimit, type FreeLimit } from "../domain/freeLimits";

const entitlementSchema = z.object({
  premium: z.catch(z.boolean(), false),
  productId: z.catch(z.nullable(z.string()), null),
  receipt: z.catch(z.nullable(z.string()), null),
  verifiedAt: z.catch(z.nullable(z.number()), null),
});

type Entitlement = z.infer<typeof entitlementSchema>;

export interface PremiumService {
  /** Stored on the device, so it holds offline and with no screen mounted. */
  store: StoreApi<Entitlement>;
  /** Whether the current plan allows a count to go from `previousCount` to `nextCount`. */
  allowsCount: (
    limit: FreeLimit,
    previousCount: number,
    nextCount: number,
  ) => boolean;
  buyPremium: () => Promise<BuyResult["status"]>;
  restorePurchases: () => Promise<RestoreResult["status"]>;
}

export async function createPremiumService({
  platform,
}: CoreServices): Promise<PremiumService> {
  const { billing, clock, crashReporter, secureStorage } = platform;
  const entitlement = createPersistedStore(
    secureStorage,
    "entitlement",
    entitlementSchema,
  );
  await entitlement.load();

  const savePurchase = (purchase: Purchase | null): Promise<void> =>
    entitlement.update({
      premium: purchase !== null,
      productId: purchase?.productId ?? null,
      receipt: purchase?.receipt ?? null,
      verifiedAt: clock.getCurrentTime(),
    });

  billing.onEntitlementChange((purchase) => {
    savePurchase(purchase).catch(crashReporter.reportError);
  });

  return {
    store: entitlement.store,
    allowsCount: (limit, previousCount, nextCount) =>
      entitlement.store.getState().premium ||
      !exceedsFreeLimit(limit, previousCount, nextCount),
    buyPremium: async () => {
      const result = await billing.buy();
      if (result.status === "purchased") await savePurchase(result.purchase);
      return result.status;
    },
    restorePurchases: async () => {
      const result = await billing.restore();
      if (result.status === "purchased") await savePurchase(result.purchase);
      return result.status;
    },
  };
}
