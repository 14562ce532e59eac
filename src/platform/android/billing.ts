import type { Billing } from "../billing";

/** The billing of a build with no store library. It never changes an entitlement. */
export function createUnavailableBilling(): Billing {
  return {
    getProduct: () => Promise.resolve(null),
    buy: () => Promise.resolve({ status: "storeUnavailable" }),
    restore: () => Promise.resolve({ status: "storeUnavailable" }),
    onEntitlementChange: () => () => undefined,
  };
}
