import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { FeatureItem } from "@/common/components/FeatureItem";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { RecoveryCodeCard } from "../components/RecoveryCodeCard";

const ADVICE = [
  { name: "keep", icon: "notebook-edit-outline" },
  { name: "private", icon: "eye-off-outline" },
  { name: "lost", icon: "lock-alert-outline" },
] as const;

/** Reached only once the device has a code. */
export function RecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation("backup");
  const { account } = useServices().backup;
  const code = useStore(account.store, (state) => state.recoveryCode);

  return (
    <StackScreen title={t("code.title")}>
      <ScrollContent>
        <AppText color="secondaryText">{t("code.intro")}</AppText>
        {code !== null && <RecoveryCodeCard code={code} />}
        {ADVICE.map(({ name, icon }) => (
          <FeatureItem
            key={name}
            icon={icon}
            title={t(`code.${name}Title`)}
            description={t(`code.${name}Description`)}
          />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
