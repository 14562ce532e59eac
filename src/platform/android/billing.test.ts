import { createUnavailableBilling } from "./billing";

test("has no product", async () => {
  expect(await createUnavailableBilling().getProduct()).toBeNull();
});

test.each(["buy", "restore"])("%s reports storeUnavailable", async (method) => {
  expect(await createUnavailableBilling()[method]()).toEqual({
    status: "storeUnavailable",
  });
});
