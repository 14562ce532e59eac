import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import {
  createTestServices,
  setPremium,
} from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderComponent } from "../../../../dev/testing/renderComponent";
import { PaywallScreen } from "./PaywallScreen";

const BUY = "Buy · $4.99";
const RESTORE = "Restore purchases";
const Stack = createNativeStackNavigator();

async function renderPaywall({ reason, premium, ...billingState } = {}) {
  const services = await createTestServices({ premium });
  services.platform.billing.store.setState(billingState);
  const routes = [{ name: "Draft" }, { name: "Paywall", params: { reason } }];
  await renderComponent(
    services,
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Draft">{() => <Text>Draft</Text>}</Stack.Screen>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return services;
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

function setOutcome({ platform }, outcome) {
  return act(async () => platform.billing.store.setState({ outcome }));
}

it.each([
  ["triggerLimit", "You have used your 3 free triggers."],
  ["entryLimit", "A free trigger holds up to 5 entries."],
  ["templates", "Fill-in templates are part of Premium."],
  ["temporary", "Temporary triggers and entries are part of Premium."],
  ["backup", "Backup and restore are part of Premium."],
  ["import", /This import needs more than/],
  [undefined, /with no limits/],
])("shows the reason %s", async (reason, expectedText) => {
  await renderPaywall({ reason });
  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("offers no purchase to a premium user", async () => {
  await renderPaywall({ premium: true });
  expect(screen.getByText(/Premium is yours/)).toBeVisible();
  expect(screen.queryByRole("button", { name: BUY })).toBeNull();
});

describe("the price", () => {
  it("shows as loading until the store answers", async () => {
    await renderPaywall({ outcome: "loading" });
    expect(await findButton("Getting the price")).toBeBusy();
  });

  it("is replaced by a message when the store is unavailable", async () => {
    await renderPaywall({ outcome: "storeUnavailable" });
    expect(await screen.findByText(/store is unavailable/)).toBeVisible();
  });

  it("loads on a retry", async () => {
    const services = await renderPaywall({ outcome: "storeUnavailable" });
    await setOutcome(services, "purchased");
    await pressButton("Try again");
    expect(await findButton(BUY)).toBeEnabled();
  });
});

describe("Buy", () => {
  it("grants premium and returns to the previous screen", async () => {
    const { premium } = await renderPaywall();
    await pressButton(BUY);
    expect(await screen.findByText("Draft")).toBeVisible();
    expect(premium.store.getState().premium).toBe(true);
  });

  it.each([
    ["pending", /payment is pending/],
    ["canceled", /You were not charged/],
    ["refused", /declined the payment/],
    ["storeUnavailable", /store is unavailable/],
  ])("explains the outcome %s and grants nothing", async (outcome, text) => {
    const services = await renderPaywall();
    await findButton(BUY);
    await setOutcome(services, outcome);
    await pressButton(BUY);
    expect(await screen.findByText(text)).toBeVisible();
    expect(services.premium.store.getState().premium).toBe(false);
  });

  it("disables both buttons while the store works", async () => {
    const services = await renderPaywall();
    await findButton(BUY);
    await setOutcome(services, "loading");
    await pressButton(BUY);
    expect(await findButton(BUY)).toBeDisabled();
    expect(await findButton(RESTORE)).toBeDisabled();
  });

  it("can be repeated after an error", async () => {
    const { platform } = await renderPaywall();
    jest.spyOn(platform.billing, "buy").mockRejectedValue(new Error("failure"));
    await pressButton(BUY);
    await screen.findByText(/That didn't work/);
    expect(await findButton(BUY)).toBeEnabled();
  });

  it("closes the screen when a pending purchase completes", async () => {
    const services = await renderPaywall({ outcome: "pending" });
    await pressButton(BUY);
    await act(() => setPremium(services, true));
    expect(await screen.findByText("Draft")).toBeVisible();
  });
});

describe("Restore purchases", () => {
  it("grants premium and returns to the previous screen", async () => {
    const { premium } = await renderPaywall({ isOwned: true });
    await findButton(BUY);
    await pressButton(RESTORE);
    expect(await screen.findByText("Draft")).toBeVisible();
    expect(premium.store.getState().premium).toBe(true);
  });

  it("says when there is nothing to restore", async () => {
    await renderPaywall();
    await findButton(BUY);
    await pressButton(RESTORE);
    expect(await screen.findByText(/No purchase found/)).toBeVisible();
  });
});
