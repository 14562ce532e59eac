import * as z from "zod/mini";
import type { StoreApi } from "zustand/vanilla";

import type { CoreServices } from "@/common/services/coreServices";
import { createPersistedStore } from "@/common/settings/persistedStore";

import { createPinService, type PinService } from "./pinService";

const lockStateSchema = z.object({
  lockMode: z.catch(z.enum(["none", "pin", "biometric"]), "none"),
});

type LockState = z.infer<typeof lockStateSchema>;

/** The lock's configuration. `LockGate` decides whether the app is locked now. */
export interface LockService {
  store: StoreApi<LockState>;
  pin: Pick<PinService, "store" | "verifyPin" | "getRemainingLockoutMs">;
  /** Turns the lock on, or replaces the PIN of the current lock. */
  setPin: (pin: string) => Promise<void>;
  removeLock: () => Promise<void>;
  /** Changes nothing unless the user passes the biometric prompt. */
  enableBiometrics: () => Promise<void>;
  disableBiometrics: () => Promise<void>;
  /** Shows the biometric prompt, unless biometrics are off or a lockout is running. */
  verifyBiometrics: () => Promise<boolean>;
}

export async function createLockService({
  platform,
  i18n,
}: CoreServices): Promise<LockService> {
  const { biometrics, crashReporter, keyValueStorage, systemAccess } = platform;
  // `lockMode` is stored apart from the PIN. Secure storage reports an item that
  // it cannot decrypt as missing, and that must not turn the lock off.
  const { store, load, update } = createPersistedStore(
    keyValueStorage,
    "lock",
    lockStateSchema,
  );
  const [pinService] = await Promise.all([createPinService(platform), load()]);

  const getLockMode = (): LockState["lockMode"] => store.getState().lockMode;

  const applyWindowSecurity = (): void => {
    systemAccess
      .setWindowSecure(getLockMode() !== "none")
      .catch(crashReporter.reportError);
  };
  applyWindowSecurity();
  store.subscribe(applyWindowSecurity);

  return {
    store,
    pin: pinService,
    // The order of the writes ensures that no failure leaves a lock without a PIN.
    setPin: async (pin) => {
      await pinService.savePin(pin);
      if (getLockMode() === "none") await update({ lockMode: "pin" });
    },
    removeLock: async () => {
      await update({ lockMode: "none" });
      await pinService.deletePin();
    },
    enableBiometrics: async () => {
      if (getLockMode() === "none")
        throw new Error('enableBiometrics requires a PIN; lockMode is "none"');
      const isAuthenticated = await biometrics.authenticate({
        title: i18n.t("lock:biometrics.enableTitle"),
        cancelLabel: i18n.t("cancel"),
      });
      if (isAuthenticated) await update({ lockMode: "biometric" });
    },
    disableBiometrics: async () => {
      if (getLockMode() === "biometric") await update({ lockMode: "pin" });
    },
    verifyBiometrics: async () => {
      if (getLockMode() !== "biometric") return false;
      if (pinService.getRemainingLockoutMs() > 0) return false;
      const isAuthenticated = await biometrics.authenticate({
        title: i18n.t("lock:biometrics.unlockTitle"),
        cancelLabel: i18n.t("lock:biometrics.usePin"),
      });
      if (isAuthenticated) await pinService.resetAttempts();
      return isAuthenticated;
    },
  };
}
