import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { createTestServices } from "../../../../dev/testing/createTestServices";
import { enterPin, pressDigits } from "../../../../dev/testing/enterPin";
import { renderComponent } from "../../../../dev/testing/renderComponent";
import { LockSettingsScreen } from "./LockSettingsScreen";

const PIN = "4829";
const Stack = createNativeStackNavigator();

async function renderLockSettings({ pin, biometrics = "accepts" } = {}) {
  const services = await createTestServices();
  services.platform.device.store.setState({ biometrics });
  if (pin) await services.lock.setPin(pin);
  await renderComponent(
    services,
    <NavigationContainer
      initialState={{ routes: [{ name: "Tabs" }, { name: "LockSettings" }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return services;
}

async function pressControl(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function choosePin(pin, confirmation = pin) {
  await pressDigits(pin);
  await pressControl("Continue");
  await enterPin(confirmation);
}

describe("setting a PIN", () => {
  async function startSetup() {
    const services = await renderLockSettings();
    await pressControl("Set a PIN");
    return services;
  }

  it("turns the lock on", async () => {
    const { lock } = await startSetup();
    await choosePin("13579");
    await screen.findByText("Lock is on");
    expect(await lock.pin.verifyPin("13579")).toBe(true);
  });

  it("warns that a forgotten PIN has no bypass", async () => {
    await startSetup();
    expect(screen.getByText(/forgotten PIN can't be reset/)).toBeVisible();
  });

  it("requires 4 digits", async () => {
    await startSetup();
    await pressDigits("135");
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("ignores a ninth digit", async () => {
    await startSetup();
    await pressDigits("123456789");
    expect(screen.getByLabelText("8 digits entered")).toBeVisible();
  });

  it("sets no lock when the confirmation differs", async () => {
    const { lock } = await startSetup();
    await choosePin("1357", "1358");
    expect(screen.getByText(/PINs didn't match/)).toBeVisible();
    expect(lock.store.getState().lockMode).toBe("none");
  });

  it("returns to the overview on Back", async () => {
    await startSetup();
    await pressControl("Back");
    expect(screen.getByText("Lock is off")).toBeVisible();
  });

  it("reports a PIN that cannot be stored", async () => {
    const { platform } = await startSetup();
    jest
      .spyOn(platform.secureStorage, "setItem")
      .mockRejectedValue(new Error("write failed"));
    await choosePin("1357");
    expect(await screen.findByText(/That didn't work/)).toBeVisible();
  });
});

describe("with a lock set", () => {
  it.each([
    ["Change PIN", "button"],
    ["Remove lock", "button"],
    [/Fingerprint or face/, "switch"],
  ])("%s goes no further after a wrong PIN", async (name, role) => {
    const { lock } = await renderLockSettings({ pin: PIN });
    await pressControl(name, role);
    await enterPin("0000");
    expect(screen.getByText("Enter your current PIN")).toBeVisible();
    expect(lock.store.getState().lockMode).toBe("pin");
  });

  it("changes the PIN", async () => {
    const { lock } = await renderLockSettings({ pin: PIN });
    await pressControl("Change PIN");
    await enterPin(PIN);
    await choosePin("246810");
    await screen.findByText("PIN saved");
    expect(await lock.pin.verifyPin("246810")).toBe(true);
  });

  it("removes the lock", async () => {
    await renderLockSettings({ pin: PIN });
    await pressControl("Remove lock");
    await enterPin(PIN);
    expect(await screen.findByText("Lock is off")).toBeVisible();
  });

  it("turns biometrics on", async () => {
    const { lock } = await renderLockSettings({ pin: PIN });
    await pressControl(/Fingerprint or face/, "switch");
    await enterPin(PIN);
    expect(lock.store.getState().lockMode).toBe("biometric");
  });

  it("turns biometrics off", async () => {
    const { lock } = await renderLockSettings({ pin: PIN });
    await act(lock.enableBiometrics);
    await pressControl(/Fingerprint or face/, "switch");
    await enterPin(PIN);
    expect(lock.store.getState().lockMode).toBe("pin");
  });

  it("disables biometrics on a device that has none enrolled", async () => {
    await renderLockSettings({ pin: PIN, biometrics: "unavailable" });
    expect(
      await screen.findByRole("switch", { name: /phone's settings first/ }),
    ).toBeDisabled();
  });
});
