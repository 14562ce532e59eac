import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

import { createAndroidBiometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: jest.requireActual("expo-local-authentication").SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { title: "Unlock Longhand", cancelLabel: "Use PIN" };

test.each([
  ["NONE", false],
  ["SECRET", false],
  ["BIOMETRIC_WEAK", true],
  ["BIOMETRIC_STRONG", true],
])("at enrolled level %s, isAvailable is %s", async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await createAndroidBiometrics().isAvailable()).toBe(expected);
});

test.each([{ success: true }, { success: false, error: "user_cancel" }])(
  "authenticate resolves to $success",
  async (result) => {
    authenticateAsync.mockResolvedValue(result);

    expect(await createAndroidBiometrics().authenticate(PROMPT)).toBe(
      result.success,
    );
  },
);

test("does not accept the device's own PIN", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await createAndroidBiometrics().authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: "Unlock Longhand",
    cancelLabel: "Use PIN",
    disableDeviceFallback: true,
  });
});
