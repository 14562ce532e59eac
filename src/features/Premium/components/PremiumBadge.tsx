import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";

import { useIsPremium } from "../services/useIsPremium";

/** Marks a locked feature. Draws nothing for a premium user. */
export function PremiumBadge(): ReactNode {
  const { t } = useTranslation("premium");
  return useIsPremium() ? null : <Badge icon="lock" label={t("badge")} />;
}
