import { act } from "@testing-library/react-native";

import { createTestServices } from "../../../dev/testing/createTestServices";
import { renderComponent } from "../../../dev/testing/renderComponent";
import { AppLockedContext } from "./AppLockedContext";
import { Snackbar } from "./Snackbar";

afterEach(() => jest.useRealTimers());

it.each([
  [false, 1],
  [true, 0],
])(
  "with isLocked %s, calls onDismiss %i times within a minute",
  async (isLocked, expectedCallCount) => {
    const services = await createTestServices();
    const onDismiss = jest.fn();
    jest.useFakeTimers();
    await renderComponent(
      services,
      <AppLockedContext value={isLocked}>
        <Snackbar text="Backup failed" onDismiss={onDismiss} />
      </AppLockedContext>,
    );
    await act(() => jest.advanceTimersByTime(60_000));
    expect(onDismiss).toHaveBeenCalledTimes(expectedCallCount);
  },
);
