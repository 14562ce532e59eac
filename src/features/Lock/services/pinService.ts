import * as z from "zod/mini";
import type { StoreApi } from "zustand/vanilla";

import { createPersistedStore } from "@/common/settings/persistedStore";
import { createTaskQueue } from "@/common/utils/taskQueue";
import type { Platform } from "@/platform/platform";

import {
  addFailedAttempt,
  isLockoutFromEarlierBoot,
  isValidPin,
  LOCKOUT_DURATION_MS,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  NO_FAILED_ATTEMPTS,
} from "../domain/lockRules";

const SALT_SIZE_BYTES = 16;

const pinStateSchema = z.object({
  credential: z.catch(
    z.nullable(
      z.object({ pinHash: z.string(), salt: z.string(), pinLength: z.int() }),
    ),
    null,
  ),
  failedAttemptCount: z.catch(z.int(), 0),
  lockoutEndsAtMs: z.catch(z.number(), 0),
});

/** The PIN's salted hash and the count of wrong attempts, in secure storage. */
export interface PinService {
  store: StoreApi<z.infer<typeof pinStateSchema>>;
  savePin: (pin: string) => Promise<void>;
  deletePin: () => Promise<void>;
  /**
   * False for any `pin` during a lockout. Rejects, for the correct `pin` too,
   * when the attempt cannot be stored: uncounted attempts would be unlimited.
   */
  verifyPin: (pin: string) => Promise<boolean>;
  resetAttempts: () => Promise<void>;
  getRemainingLockoutMs: () => number;
}

export async function createPinService({
  clock,
  cryptography,
  secureStorage,
}: Platform): Promise<PinService> {
  const { store, load, update } = createPersistedStore(
    secureStorage,
    "pin",
    pinStateSchema,
  );
  await load();
  if (isLockoutFromEarlierBoot(store.getState(), clock.getElapsedRealtime()))
    await update({ lockoutEndsAtMs: LOCKOUT_DURATION_MS });

  const enqueueAttempt = createTaskQueue();

  const hashPin = async (pin: string, salt: string): Promise<string> =>
    z.util.uint8ArrayToHex(
      await cryptography.computeSha256(new TextEncoder().encode(salt + pin)),
    );

  const getRemainingLockoutMs = (): number =>
    Math.max(0, store.getState().lockoutEndsAtMs - clock.getElapsedRealtime());

  return {
    store,
    getRemainingLockoutMs,
    savePin: async (pin) => {
      if (!isValidPin(pin)) {
        throw new RangeError(
          `pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
        );
      }
      const salt = z.util.uint8ArrayToHex(
        cryptography.getRandomBytes(SALT_SIZE_BYTES),
      );
      const pinHash = await hashPin(pin, salt);
      await update({
        credential: { pinHash, salt, pinLength: pin.length },
        ...NO_FAILED_ATTEMPTS,
      });
    },
    deletePin: () => update({ credential: null, ...NO_FAILED_ATTEMPTS }),
    resetAttempts: () => update(NO_FAILED_ATTEMPTS),
    verifyPin: (pin) =>
      enqueueAttempt(async () => {
        const { credential, ...attempts } = store.getState();
        if (!credential || getRemainingLockoutMs() > 0) return false;

        const isCorrect =
          (await hashPin(pin, credential.salt)) === credential.pinHash;
        await update(
          isCorrect
            ? NO_FAILED_ATTEMPTS
            : addFailedAttempt(attempts, clock.getElapsedRealtime()),
        );
        return isCorrect;
      }),
  };
}
