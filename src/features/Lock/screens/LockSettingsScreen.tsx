import { usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { type LockChange, LockOverview } from "../components/LockOverview";
import { PinSetup } from "../components/PinSetup";
import { PinVerification } from "../components/PinVerification";

type Step =
  { name: "overview" | "setup" } | { name: "verification"; change: LockChange };

export function LockSettingsScreen(): ReactNode {
  const { t } = useTranslation("lock");
  const { feedback, lock } = useServices();
  const [step, setStep] = useState<Step>({ name: "overview" });
  const showOverview = (): void => setStep({ name: "overview" });
  usePreventRemove(step.name !== "overview", showOverview);

  const savePin = (pin: string): void =>
    feedback.runAction(async () => {
      await lock.setPin(pin).finally(showOverview);
      feedback.showMessage(t("settings.pinSaved"));
    });

  const applyChange = (change: LockChange): void => {
    if (change === "changePin") {
      setStep({ name: "setup" });
    } else {
      showOverview();
      feedback.runAction(lock[change]);
    }
  };

  return (
    <StackScreen title={t("settings.title")}>
      {step.name === "overview" && (
        <LockOverview
          onSetPin={() => setStep({ name: "setup" })}
          onRequestChange={(change) =>
            setStep({ name: "verification", change })
          }
        />
      )}
      {step.name === "verification" && (
        <PinVerification
          title={t("verification.currentPinTitle")}
          onVerified={() => applyChange(step.change)}
        />
      )}
      {step.name === "setup" && <PinSetup onConfirmed={savePin} />}
    </StackScreen>
  );
}
