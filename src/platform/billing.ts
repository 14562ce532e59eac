import type { Unsubscribe } from "./subscription";

export interface Product {
  productId: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface Purchase {
  productId: string;
  /** The store's signed purchase record, which the backup server verifies. */
  receipt: string;
}

export type BuyResult =
  | { status: "purchased"; purchase: Purchase }
  | { status: "pending" | "canceled" | "refused" | "storeUnavailable" };

export type RestoreResult =
  | { status: "purchased"; purchase: Purchase }
  | { status: "nothingToRestore" | "storeUnavailable" };

/** The store that sells Premium, a one-time product. */
export interface Billing {
  /** Resolves to null when the store is unavailable. */
  getProduct: () => Promise<Product | null>;
  buy: () => Promise<BuyResult>;
  restore: () => Promise<RestoreResult>;
  /** Reports a pending purchase that completed, or null for a revoked one. */
  onEntitlementChange: (
    listener: (purchase: Purchase | null) => void,
  ) => Unsubscribe;
}
