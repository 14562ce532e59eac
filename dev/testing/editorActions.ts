import type { Trigger } from "@/features/Triggers/domain/models";
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";

import { settlePendingWork } from "../fakes/fakeClock";
import { addTriggers } from "./buildTrigger";
import { createTestServices, type TestServices } from "./createTestServices";
import { pressButton } from "./pressButton";
import { renderApp } from "./renderApp";

export async function pressControl(
  role: "button" | "checkbox" | "radio" | "switch",
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses a button twice before React renders, as on a busy JS thread. */
export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
    await settlePendingWork();
  });
}

/** Leaves the app for `elapsedMs`, then returns to it. */
export function resumeAppAfter(
  { platform }: TestServices,
  elapsedMs: number,
): Promise<void> {
  return act(async () => {
    platform.device.foregroundChanges.emit(false);
    await settlePendingWork();
    await platform.clock.advanceTime(elapsedMs);
    platform.device.foregroundChanges.emit(true);
    await settlePendingWork();
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Mounts the app on `triggers` and opens the first one, or else a new trigger. */
export async function renderTriggerEditor(
  triggers: Trigger[] = [],
  { premium = false } = {},
): Promise<TestServices> {
  const services = await createTestServices({ premium });
  await services.settings.update({ adsConsent: false });
  await addTriggers(services, triggers);
  await renderApp(services);
  const [firstTrigger] = triggers;
  await userEvent.press(
    await screen.findByText(firstTrigger?.keyword ?? "Create"),
  );
  return services;
}

/** Saves the open editor, and resolves to the stored trigger with `keyword`. */
export async function submitTrigger(
  { library }: TestServices,
  keyword: string,
): Promise<Trigger | undefined> {
  await pressButton("Save");
  await screen.findByRole("tab", { name: "Triggers" });
  return library.store.getState().triggersByNormalizedKeyword.get(keyword);
}
