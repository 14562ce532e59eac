import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Screen } from "@/common/components/Screen";
import { useBackHandler } from "@/common/navigation/useBackHandler";

import { DemoStep } from "../components/DemoStep";
import { OnboardingHeader } from "../components/OnboardingHeader";
import { PermissionStep } from "../components/PermissionStep";
import { WelcomeStep } from "../components/WelcomeStep";
import { STEPS } from "../domain/steps";
import { useCompleteOnboarding } from "../services/useCompleteOnboarding";

export function OnboardingScreen(): ReactNode {
  const completeOnboarding = useCompleteOnboarding();
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? "welcome";
  const hasPreviousStep = stepIndex > 0;

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackHandler(showPreviousStep, isFocused && hasPreviousStep);

  const renderStep = (): ReactNode => {
    switch (step) {
      case "welcome":
        return <WelcomeStep onNext={showNextStep} />;
      case "demo":
        return (
          <DemoStep
            onCreateTrigger={() => completeOnboarding("TriggerEditor")}
            onFinish={() => completeOnboarding("Tabs")}
          />
        );
      default:
        return (
          <PermissionStep key={step} permission={step} onNext={showNextStep} />
        );
    }
  };

  return (
    <Screen decorated>
      <OnboardingHeader
        onBack={hasPreviousStep ? showPreviousStep : null}
        onSkip={() => completeOnboarding("Tabs")}
      />
      {renderStep()}
    </Screen>
  );
}
