import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { useServices } from "@/common/services/useServices";

import {
  isValidPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from "../domain/lockRules";
import { PinEntry } from "./PinEntry";

interface PinSetupProps {
  onConfirmed: (pin: string) => void;
}

/** Asks for a new PIN twice. */
export function PinSetup({ onConfirmed }: PinSetupProps): ReactNode {
  const { t } = useTranslation("lock");
  const { haptics } = useServices().platform;
  const [pin, setPin] = useState("");
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const startConfirmation = (): void => {
    setChosenPin(pin);
    setPin("");
  };

  if (chosenPin === null) {
    return (
      <PinEntry
        icon="lock-plus-outline"
        title={t("setup.title", { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
        hint={t("setup.warning")}
        error={hasMismatch ? t("setup.mismatch") : undefined}
        pin={pin}
        onPinChange={setPin}
        footer={
          <Button
            label={t("setup.continue")}
            disabled={!isValidPin(pin)}
            onPress={startConfirmation}
          />
        }
      />
    );
  }

  const changeConfirmation = (nextPin: string): void => {
    setPin(nextPin);
    if (nextPin === chosenPin) {
      onConfirmed(chosenPin);
    } else if (nextPin.length === chosenPin.length) {
      haptics.playEffect("reject");
      setHasMismatch(true);
      setChosenPin(null);
      setPin("");
    }
  };

  return (
    <PinEntry
      icon="lock-check-outline"
      title={t("setup.confirmTitle")}
      hint={t("setup.warning")}
      pin={pin}
      pinLength={chosenPin.length}
      onPinChange={changeConfirmation}
    />
  );
}
