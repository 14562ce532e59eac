import { screen, userEvent } from "@testing-library/react-native";

import type { TestServices } from "./createTestServices";
import { renderApp } from "./renderApp";

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** Mounts the app on its Settings tab, and presses the row that `rowName` matches. */
export async function openSettings(
  services: TestServices,
  rowName?: RegExp,
): Promise<void> {
  await renderApp(services);
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  if (rowName) await pressButton(rowName);
}
