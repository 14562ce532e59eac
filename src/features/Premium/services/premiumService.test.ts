import {
  createTestServices,
  setPremium,
} from "../../../../dev/testing/createTestServices";

describe("allowsCount", () => {
  it.each([
    ["triggerLimit", 2, 3, true],
    ["triggerLimit", 3, 4, false],
    ["triggerLimit", 9, 9, true],
    ["triggerLimit", 9, 8, true],
    ["entryLimit", 4, 5, true],
    ["entryLimit", 5, 6, false],
  ])(
    "on the free plan, %s from %i to %i is %s",
    async (limit, previousCount, nextCount, expected) => {
      const { premium } = await createTestServices();
      expect(premium.allowsCount(limit, previousCount, nextCount)).toBe(
        expected,
      );
    },
  );

  it("has no limit with premium", async () => {
    const { premium } = await createTestServices({ premium: true });
    expect(premium.allowsCount("triggerLimit", 3, 5000)).toBe(true);
  });
});

describe("the entitlement", () => {
  it("survives a restart with the store unavailable", async () => {
    const { platform, premium } = await createTestServices();
    await premium.buyPremium();
    platform.billing.store.setState({ outcome: "storeUnavailable" });
    const restarted = await createTestServices({ platform });
    expect(restarted.premium.store.getState().premium).toBe(true);
  });

  it("survives a restore that cannot reach the store", async () => {
    const { platform, premium } = await createTestServices({ premium: true });
    platform.billing.store.setState({ outcome: "storeUnavailable" });
    await premium.restorePurchases();
    expect(premium.store.getState().premium).toBe(true);
  });

  it("lapses with no screen mounted", async () => {
    const services = await createTestServices({ premium: true });
    await setPremium(services, false);
    expect(services.premium.store.getState()).toMatchObject({
      premium: false,
      receipt: null,
    });
  });
});
