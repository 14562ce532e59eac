import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import type { ScreenProps } from "@/common/navigation/routes";
import { useSetting } from "@/common/settings/useSetting";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";

import { BackupContent } from "../components/BackupContent";
import { LockedBackup } from "../components/LockedBackup";

export function BackupScreen({
  navigation,
  route,
}: ScreenProps<"Backup">): ReactNode {
  const { t } = useTranslation("backup");
  const isPremium = useIsPremium();
  const onboardingCompleted = useSetting("onboardingCompleted");
  const isRestoreOnly = route.params?.intent === "restore";
  const [isRestored, setIsRestored] = useState(false);

  // A restore completes onboarding, and Tabs is a route only after that renders.
  useEffect(() => {
    if (isRestoreOnly && isRestored && onboardingCompleted)
      navigation.reset({ index: 0, routes: [{ name: "Tabs" }] });
  }, [isRestoreOnly, isRestored, onboardingCompleted, navigation]);

  return (
    <StackScreen title={t(isRestoreOnly ? "restoreTitle" : "title")}>
      <ScrollContent>
        {isPremium ? (
          <BackupContent
            isRestoreOnly={isRestoreOnly}
            onRestored={() => setIsRestored(true)}
          />
        ) : (
          <LockedBackup restoresPurchasesFirst={isRestoreOnly} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
