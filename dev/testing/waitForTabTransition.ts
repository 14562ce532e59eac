import { setTimeout as waitForDelay } from "node:timers/promises";

import { act } from "@testing-library/react-native";

const MOCK_ANIMATION_DURATION_MS = 16;
const TAB_CLEANUP_DELAY_MS = 32;

/**
 * The tab navigator sets state on a timer after it mounts or changes tab. React
 * warns when that timer fires outside `act`.
 */
export async function waitForTabTransition(): Promise<void> {
  await act(async () => {
    await waitForDelay(MOCK_ANIMATION_DURATION_MS + 1);
    await waitForDelay(TAB_CLEANUP_DELAY_MS + 1);
  });
}
