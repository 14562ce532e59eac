export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_DURATION_MS = 30_000;
export const BACKGROUND_TIMEOUT_MS = 60_000;

export interface PinAttempts {
  /** Wrong PINs since the last correct one or the last lockout. */
  failedAttemptCount: number;
  /** On the monotonic clock, which counts from boot; 0 for no lockout. */
  lockoutEndsAtMs: number;
}

export const NO_FAILED_ATTEMPTS: PinAttempts = {
  failedAttemptCount: 0,
  lockoutEndsAtMs: 0,
};

export function isValidPin(pin: string): boolean {
  return (
    /^\d+$/.test(pin) &&
    pin.length >= MIN_PIN_LENGTH &&
    pin.length <= MAX_PIN_LENGTH
  );
}

export function addFailedAttempt(
  { failedAttemptCount }: PinAttempts,
  elapsedRealtimeMs: number,
): PinAttempts {
  return failedAttemptCount + 1 < MAX_FAILED_ATTEMPTS
    ? { failedAttemptCount: failedAttemptCount + 1, lockoutEndsAtMs: 0 }
    : {
        failedAttemptCount: 0,
        lockoutEndsAtMs: elapsedRealtimeMs + LOCKOUT_DURATION_MS,
      };
}

/** A reboot resets the monotonic clock, which leaves the lockout's start in the future. */
export function isLockoutFromEarlierBoot(
  { lockoutEndsAtMs }: PinAttempts,
  elapsedRealtimeMs: number,
): boolean {
  return lockoutEndsAtMs - LOCKOUT_DURATION_MS > elapsedRealtimeMs;
}
