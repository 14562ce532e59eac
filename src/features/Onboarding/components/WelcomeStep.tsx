import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { ExpansionIllustration } from "@/common/components/ExpansionIllustration";
import { FeatureItem } from "@/common/components/FeatureItem";

import { useDemoTrigger } from "../services/useDemoTrigger";
import { StepLayout } from "./StepLayout";

const FEATURES = [
  { name: "apps", icon: "lightning-bolt" },
  { name: "content", icon: "paperclip" },
  { name: "privacy", icon: "shield-check-outline" },
] as const;

export function WelcomeStep({ onNext }: { onNext: () => void }): ReactNode {
  const { t } = useTranslation("onboarding");
  const navigation = useNavigation();
  const { keyword } = useDemoTrigger();
  return (
    <StepLayout
      step="welcome"
      picture={<ExpansionIllustration keyword={keyword} />}
      actions={
        <>
          <Button label={t("welcome.start")} onPress={onNext} />
          <Button
            variant="text"
            label={t("welcome.restore")}
            onPress={() => navigation.navigate("Backup", { intent: "restore" })}
          />
        </>
      }
    >
      {FEATURES.map(({ name, icon }) => (
        <FeatureItem
          key={name}
          icon={icon}
          title={t(`welcome.${name}.title`)}
          description={t(`welcome.${name}.description`)}
        />
      ))}
    </StepLayout>
  );
}
