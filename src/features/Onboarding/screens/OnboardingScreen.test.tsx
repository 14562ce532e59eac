import { act, screen } from "@testing-library/react-native";

import { FRESH_INSTALL_STATUS } from "../../../../dev/fakes/fakeSystemAccess";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import {
  createTestServices,
  type TestServices,
} from "../../../../dev/testing/createTestServices";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderApp } from "../../../../dev/testing/renderApp";

const DEMO_STEP_NUMBER = 5;

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
  services.platform.systemAccess.statusStore.setState(FRESH_INSTALL_STATUS);
  await services.settings.update({ onboardingCompleted: false });
});

async function openStep(stepNumber: number) {
  await renderApp(services);
  for (let current = 1; current < stepNumber; current += 1)
    await pressButton(current === 1 ? "Get started" : "Not now");
}

const pressSystemBack = () =>
  act(async () => services.platform.device.pressBack());

it("leads from Skip to the Triggers tab with its banner", async () => {
  await openStep(1);
  await pressButton("Skip");
  expect(
    await screen.findByText("Expansion is off, tap to enable"),
  ).toBeOnTheScreen();
});

it.each([
  [2, ["Turn on expansion"], null],
  [2, ["Turn on expansion", "Decline"], null],
  [2, ["Turn on expansion", "Agree"], "accessibility"],
  [3, ["Allow suggestions"], "overlay"],
  [4, ["Allow notifications"], "notifications"],
])(
  "on step %i, %j makes openedPage %s",
  async (stepNumber, names, expected) => {
    await openStep(stepNumber);
    for (const name of names) await pressButton(name);
    const { openedPage } = services.platform.systemAccess.store.getState();
    expect(openedPage).toBe(expected);
  },
);

it.each([
  [2, { accessibilityEnabled: true, serviceConnected: true }],
  [3, { overlayPermitted: true }],
  [4, { notificationsEnabled: true }],
])("step %i offers Continue after %j", async (stepNumber, changes) => {
  await openStep(stepNumber);
  await act(async () =>
    services.platform.systemAccess.statusStore.setState(changes),
  );
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});

it("offers help when the service is still off after a request", async () => {
  await openStep(2);
  await pressButton("Turn on expansion");
  await pressButton("Agree");
  expect(screen.getByText("Is the switch grayed out?")).toBeOnTheScreen();
});

describe("the system's Back", () => {
  it("shows the previous step", async () => {
    await openStep(3);
    await pressSystemBack();
    expect(screen.getByLabelText("Step 2 of 5")).toBeOnTheScreen();
  });

  it("is left to the system on the first step", async () => {
    await openStep(1);
    expect(await pressSystemBack()).toBe(false);
  });

  it("is left to the navigator while the disclosure is open", async () => {
    await openStep(2);
    await pressButton("Turn on expansion");
    expect(await pressSystemBack()).toBe(false);
  });
});

describe("the demonstration step", () => {
  async function expandDemoTrigger() {
    await openStep(DEMO_STEP_NUMBER);
    await pressButton("Type ::sig for me");
    await act(() => services.platform.clock.advanceTime(1000));
  }

  it("expands without any permission", async () => {
    await expandDemoTrigger();
    expect(screen.getByLabelText("Type here")).toHaveDisplayValue(
      "Best regards,\nAna Ruiz",
    );
  });

  it("explains Backspace after the expansion", async () => {
    await expandDemoTrigger();
    expect(screen.getByText(/Press Backspace/)).toBeOnTheScreen();
  });

  it("stores no trigger", async () => {
    await expandDemoTrigger();
    expect(services.library.store.getState().triggers.size).toBe(0);
  });

  it("opens the Trigger editor above the tabs", async () => {
    await openStep(DEMO_STEP_NUMBER);
    await pressButton("Create my first trigger");
    expect(await screen.findByLabelText("Keyword")).toBeOnTheScreen();
    await pressButton("Back");
    expect(await screen.findByText("No triggers yet")).toBeOnTheScreen();
  });

  it("ends with Done when the library has a trigger", async () => {
    await addTriggers(services, [buildTrigger("::addr")]);
    await openStep(DEMO_STEP_NUMBER);
    await pressButton("Done");
    expect(await screen.findByText("::addr")).toBeOnTheScreen();
  });
});
