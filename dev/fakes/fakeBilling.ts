import { createId } from "@/common/utils/createId";
import { createEventChannel } from "@/common/utils/eventChannel";
import type { Billing, BuyResult, Purchase } from "@/platform/billing";
import { createStore, type StoreApi } from "zustand/vanilla";

const PRODUCT = { productId: "longhand_premium", price: "$4.99" };

export interface FakeBillingState {
  /** What the next `buy` does. `loading` delays every call until it changes. */
  outcome: BuyResult["status"] | "loading";
  /** Whether the store account owns Premium, for `restore`. */
  isOwned: boolean;
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  /** Grants or revokes Premium from the store's side. */
  setEntitlement: (isOwned: boolean) => void;
}

export function createFakeBilling(): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    outcome: "purchased",
    isOwned: false,
  }));
  const entitlementChanges = createEventChannel<Purchase | null>();
  // The development server accepts a receipt of this form.
  const purchase = {
    productId: PRODUCT.productId,
    receipt: `dev-receipt:${createId()}`,
  };

  const waitForOutcome = (): Promise<BuyResult["status"]> =>
    new Promise((resolve) => {
      const { outcome } = store.getState();
      if (outcome !== "loading") {
        resolve(outcome);
        return;
      }
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve(waitForOutcome());
      });
    });

  return {
    store,
    onEntitlementChange: entitlementChanges.subscribe,
    setEntitlement: (isOwned) => {
      store.setState({ isOwned });
      entitlementChanges.emit(isOwned ? purchase : null);
    },
    getProduct: async () =>
      (await waitForOutcome()) === "storeUnavailable" ? null : PRODUCT,
    buy: async () => {
      const status = await waitForOutcome();
      if (status !== "purchased") return { status };
      store.setState({ isOwned: true });
      return { status, purchase };
    },
    restore: async () => {
      if ((await waitForOutcome()) === "storeUnavailable")
        return { status: "storeUnavailable" };
      return store.getState().isOwned
        ? { status: "purchased", purchase }
        : { status: "nothingToRestore" };
    },
  };
}
