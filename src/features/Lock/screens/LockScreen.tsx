import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { useStore } from "zustand";

import { useBackHandler } from "@/common/navigation/useBackHandler";
import { useServices } from "@/common/services/useServices";

import { PinVerification } from "../components/PinVerification";
import { useBiometricsAvailable } from "../services/useBiometricsAvailable";

interface LockScreenProps {
  onUnlock: () => void;
}

export function LockScreen({ onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation("lock");
  const { lock, platform } = useServices();
  const lockMode = useStore(lock.store, (state) => state.lockMode);
  const isBiometricsAvailable = useBiometricsAvailable();
  const offersBiometrics = lockMode === "biometric" && isBiometricsAvailable;

  // Back would otherwise close the hidden screen, and its draft with it.
  useBackHandler(() => BackHandler.exitApp());

  const unlockWithBiometrics = (): void => {
    lock.verifyBiometrics().then((isVerified) => {
      if (isVerified) onUnlock();
    }, platform.crashReporter.reportError);
  };

  const showInitialPrompt = useEffectEvent(unlockWithBiometrics);
  useEffect(() => {
    if (offersBiometrics) showInitialPrompt();
  }, [offersBiometrics]);

  return (
    <PinVerification
      title={t("verification.title")}
      onVerified={onUnlock}
      onBiometricsPress={offersBiometrics ? unlockWithBiometrics : undefined}
    />
  );
}
