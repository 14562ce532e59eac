import { setTimeout as waitForDelay } from "node:timers/promises";

import { act } from "@testing-library/react-native";

const MOCK_ANIMATION_DURATION_MS = 16;
const LONGEST_TIMER_DELAY_MS = 50;

/**
 * The tab navigator sets state on a timer after it mounts or changes tab, and
 * so does a virtualized list. React warns when such a timer fires outside `act`.
 */
export async function waitForTabTransition(): Promise<void> {
  await act(async () => {
    await waitForDelay(MOCK_ANIMATION_DURATION_MS + 1);
    await waitForDelay(LONGEST_TIMER_DELAY_MS + 1);
  });
}
