import { requireNativeModule } from "expo";

import { createAndroidClock } from "./clock";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

function createAdapter(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createAndroidClock();
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1_700_000_000_000 });
});

afterEach(() => {
  jest.useRealTimers();
});

test("returns the wall-clock time", () => {
  expect(createAdapter({}).getCurrentTime()).toBe(1_700_000_000_000);
});

test("reads the monotonic time from the native module", () => {
  const clock = createAdapter({ getElapsedRealtime: () => 42 });

  expect(clock.getElapsedRealtime()).toBe(42);
});

test("waits natively while JavaScript timers do not fire", async () => {
  const waitForDelay = jest.fn().mockResolvedValue(null);

  await createAdapter({ waitForDelay }).waitForDelay(300);

  expect(waitForDelay).toHaveBeenCalledWith(300);
});
