import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { useServices } from "@/common/services/useServices";

import { MAX_FAILED_ATTEMPTS } from "../domain/lockRules";
import { useLockoutSeconds } from "../services/useLockoutSeconds";
import { ForgottenPinDialog } from "./ForgottenPinDialog";
import { PinEntry } from "./PinEntry";

interface PinVerificationProps {
  title: string;
  onVerified: () => void;
  onBiometricsPress?: () => void;
}

/** Asks for the current PIN, and checks it at its last digit. */
export function PinVerification({
  title,
  onVerified,
  onBiometricsPress,
}: PinVerificationProps): ReactNode {
  const { t } = useTranslation("lock");
  const { lock, platform } = useServices();
  const credential = useStore(lock.pin.store, (state) => state.credential);
  const failedAttemptCount = useStore(
    lock.pin.store,
    (state) => state.failedAttemptCount,
  );
  const lockoutSeconds = useLockoutSeconds();
  const [pin, setPin] = useState("");
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  // A failure is shown inline, because snackbars are hidden while the app is locked.
  const submitPin = async (enteredPin: string): Promise<void> => {
    setHasStorageFailed(false);
    try {
      if (await lock.pin.verifyPin(enteredPin)) onVerified();
      else platform.haptics.playEffect("reject");
    } catch (error) {
      platform.crashReporter.reportError(error);
      setHasStorageFailed(true);
    }
    setPin("");
  };

  const changePin = (nextPin: string): void => {
    if (!credential) return;
    setPin(nextPin);
    if (nextPin.length === credential.pinLength) void submitPin(nextPin);
  };

  const getErrorText = (): string | undefined => {
    if (!credential) return t("verification.pinUnreadable");
    if (lockoutSeconds > 0)
      return t("verification.lockout", { count: lockoutSeconds });
    if (hasStorageFailed) return t("verification.storageFailed");
    if (failedAttemptCount === 0) return undefined;
    return t("verification.wrongPin", {
      count: MAX_FAILED_ATTEMPTS - failedAttemptCount,
    });
  };

  return (
    <>
      <PinEntry
        icon="lock-outline"
        title={title}
        pin={pin}
        pinLength={credential?.pinLength}
        error={getErrorText()}
        disabled={lockoutSeconds > 0}
        onPinChange={changePin}
        onBiometricsPress={onBiometricsPress}
        footer={
          <Button
            variant="text"
            label={t("forgottenPin.title")}
            onPress={() => setIsHelpOpen(true)}
          />
        }
      />
      {isHelpOpen && (
        <ForgottenPinDialog onDismiss={() => setIsHelpOpen(false)} />
      )}
    </>
  );
}
