import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusCard } from "@/common/components/StatusCard";
import { FREE_TRIGGER_LIMIT } from "@/features/Premium/domain/freeLimits";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

export function PlanCard(): ReactNode {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const count = useLibrary((state) => state.triggers.size);

  if (isPremium) {
    return (
      <StatusCard
        icon="crown"
        title={t("plan.premium")}
        description={t("plan.premiumUsage", { count })}
      />
    );
  }
  return (
    <StatusCard
      icon="crown-outline"
      title={t("plan.free")}
      description={t(
        count > FREE_TRIGGER_LIMIT ? "plan.overLimitUsage" : "plan.freeUsage",
        { triggerCount: count, limit: FREE_TRIGGER_LIMIT },
      )}
      action={{
        label: t("plan.upgrade"),
        onPress: () => navigation.navigate("Paywall"),
      }}
    />
  );
}
