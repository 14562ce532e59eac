import { screen, userEvent } from "@testing-library/react-native";

import type { TestServices } from "./createTestServices";
import { pressButton } from "./pressButton";
import { renderApp } from "./renderApp";
import { waitForTabTransition } from "./waitForTabTransition";

/** Mounts the app on its Settings tab, and presses the row that `rowName` matches. */
export async function openSettings(
  services: TestServices,
  rowName?: RegExp,
): Promise<void> {
  await renderApp(services);
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await waitForTabTransition();
  if (rowName) await pressButton(rowName);
}
