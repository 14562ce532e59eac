import { act, fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { BackHandler, Keyboard, Text, TextInput } from "react-native";

import { Sheet } from "@/common/components/Sheet";

import { createTestServices } from "../../../../dev/testing/createTestServices";
import { enterPin, pressDigits } from "../../../../dev/testing/enterPin";
import { renderComponent } from "../../../../dev/testing/renderComponent";
import { LockGate } from "./LockGate";

const PIN = "4829";
const CONTENT = <Text>Library</Text>;

afterEach(() => jest.restoreAllMocks());

async function createLockedServices() {
  const services = await createTestServices();
  await services.lock.setPin(PIN);
  return services;
}

function renderGate(services, content = CONTENT) {
  return renderComponent(services, <LockGate>{content}</LockGate>);
}

async function renderLockedGate(content = CONTENT) {
  const services = await createLockedServices();
  await renderGate(services, content);
  return services;
}

async function renderUnlockedGate(content = CONTENT) {
  const services = await renderLockedGate(content);
  await enterPin(PIN);
  return services;
}

function setForeground({ platform }, isForeground) {
  return act(() => platform.device.foregroundChanges.emit(isForeground));
}

async function stayInBackground(services, durationMs) {
  await setForeground(services, false);
  await act(() => services.platform.clock.advanceTime(durationMs));
  await setForeground(services, true);
}

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await enterPin("0000");
}

describe("at launch", () => {
  it("shows the content when no lock is set", async () => {
    await renderGate(await createTestServices());
    expect(screen.getByText("Library")).toBeVisible();
  });

  it("hides the content from sight and from TalkBack", async () => {
    await renderLockedGate();
    expect(screen.queryByText("Library")).toBeNull();
    expect(
      screen.getByText("Library", { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it("shows the content after the correct PIN", async () => {
    await renderUnlockedGate();
    expect(await screen.findByText("Library")).toBeVisible();
  });

  it("locks a new Activity of the same runtime", async () => {
    const services = await renderUnlockedGate();
    await screen.unmount();
    await renderGate(services);
    expect(screen.getByText("Enter your PIN")).toBeVisible();
  });
});

describe("in the background", () => {
  it("hides the content at once", async () => {
    await setForeground(await renderUnlockedGate(), false);
    expect(screen.queryByText("Library")).toBeNull();
  });

  it("dismisses the keyboard", async () => {
    const services = await renderUnlockedGate();
    const dismiss = jest.spyOn(Keyboard, "dismiss");
    await setForeground(services, false);
    expect(dismiss).toHaveBeenCalled();
  });

  it("unmounts a sheet, which has its own window", async () => {
    const sheet = (
      <Sheet title="Menu" onClose={jest.fn()}>
        {CONTENT}
      </Sheet>
    );
    const services = await renderUnlockedGate(sheet);
    await screen.findByText("Menu");
    await setForeground(services, false);
    expect(
      screen.queryByText("Menu", { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("on return", () => {
  it("stays unlocked before 60 seconds", async () => {
    await stayInBackground(await renderUnlockedGate(), 59_999);
    expect(screen.getByText("Library")).toBeVisible();
  });

  it("locks after 60 seconds", async () => {
    await stayInBackground(await renderUnlockedGate(), 60_000);
    expect(screen.getByText("Enter your PIN")).toBeVisible();
  });

  it("does not add up separate absences", async () => {
    const services = await renderUnlockedGate();
    await stayInBackground(services, 40_000);
    await stayInBackground(services, 40_000);
    expect(screen.getByText("Library")).toBeVisible();
  });

  it("stays locked after a short absence", async () => {
    await stayInBackground(await renderLockedGate(), 1000);
    expect(screen.queryByText("Library")).toBeNull();
  });

  it("never locks without a lock", async () => {
    const services = await createTestServices();
    await renderGate(services);
    await stayInBackground(services, 3_600_000);
    expect(screen.getByText("Library")).toBeVisible();
  });

  it("shows the content in no commit before the lock screen", async () => {
    const services = await createLockedServices();
    const onCommit = jest.fn();
    await renderComponent(
      services,
      <Profiler id="gate" onRender={() => onCommit()}>
        <LockGate>{CONTENT}</LockGate>
      </Profiler>,
    );
    await enterPin(PIN);
    onCommit.mockReset();
    onCommit.mockImplementation(() => screen.queryByText("Library") !== null);

    await stayInBackground(services, 61_000);

    expect(onCommit).toHaveReturnedWith(false);
    expect(onCommit).not.toHaveReturnedWith(true);
  });

  it("keeps a draft", async () => {
    const services = await renderUnlockedGate(<TextInput aria-label="Draft" />);
    await fireEvent.changeText(screen.getByLabelText("Draft"), "Dear Ana");
    await stayInBackground(services, 61_000);
    await enterPin(PIN);
    expect(screen.getByLabelText("Draft")).toHaveDisplayValue("Dear Ana");
  });
});

describe("the lock screen", () => {
  it("reports a wrong PIN with the remaining attempts", async () => {
    await renderLockedGate();
    await enterWrongPins(1);
    expect(screen.getByText("Wrong PIN. 4 tries left.")).toBeVisible();
  });

  it("plays a haptic effect for a wrong PIN", async () => {
    const { platform } = await renderLockedGate();
    await enterWrongPins(1);
    expect(platform.device.store.getState().hapticEffect).toBe("reject");
  });

  it("deletes the last digit", async () => {
    await renderLockedGate();
    await pressDigits("487");
    await fireEvent.press(screen.getByLabelText("Delete last digit"));
    await pressDigits("29");
    expect(await screen.findByText("Library")).toBeVisible();
  });

  it("disables the keys and counts down during a lockout", async () => {
    const { platform } = await renderLockedGate();
    await enterWrongPins(5);
    await act(() => platform.clock.advanceTime(10_000));
    expect(screen.getByText(/Try again in 20 seconds/)).toBeVisible();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  it("accepts the PIN once the lockout has ended", async () => {
    const { platform } = await renderLockedGate();
    await enterWrongPins(5);
    await act(() => platform.clock.advanceTime(30_000));
    await enterPin(PIN);
    expect(screen.getByText("Library")).toBeVisible();
  });

  it("stays locked when secure storage fails", async () => {
    const { platform } = await renderLockedGate();
    jest
      .spyOn(platform.secureStorage, "setItem")
      .mockRejectedValue(new Error("write failed"));
    await enterPin(PIN);
    expect(screen.getByText(/PIN could not be checked/)).toBeVisible();
    expect(screen.queryByText("Library")).toBeNull();
  });

  it("leaves the app on Back", async () => {
    const { platform } = await renderLockedGate();
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    await act(() => platform.device.pressBack());
    expect(exitApp).toHaveBeenCalled();
  });

  it("opens the app's system page from the forgotten PIN help", async () => {
    const { platform } = await renderLockedGate();
    await fireEvent.press(screen.getByLabelText("Forgot your PIN?"));
    await fireEvent.press(screen.getByLabelText("Open App info"));
    expect(platform.systemAccess.store.getState().openedPage).toBe(
      "appDetails",
    );
  });
});

describe("with biometrics", () => {
  const BIOMETRICS_KEY = "Unlock with fingerprint or face";

  async function renderBiometricGate(biometrics) {
    const services = await createLockedServices();
    await services.lock.enableBiometrics();
    services.platform.device.store.setState({ biometrics });
    await renderGate(services);
    return services;
  }

  it("prompts at once", async () => {
    await renderBiometricGate("accepts");
    expect(await screen.findByText("Library")).toBeVisible();
  });

  it("stays locked when the prompt fails", async () => {
    await renderBiometricGate("rejects");
    await fireEvent.press(await screen.findByLabelText(BIOMETRICS_KEY));
    expect(screen.queryByText("Library")).toBeNull();
  });

  it("prompts again from the fingerprint key", async () => {
    const { platform } = await renderBiometricGate("rejects");
    const key = await screen.findByLabelText(BIOMETRICS_KEY);
    platform.device.store.setState({ biometrics: "accepts" });
    await fireEvent.press(key);
    expect(await screen.findByText("Library")).toBeVisible();
  });

  it("accepts the PIN when the sensor is unavailable", async () => {
    await renderBiometricGate("unavailable");
    await enterPin(PIN);
    expect(screen.getByText("Library")).toBeVisible();
  });
});
