import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/common/components/SwitchRow";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";

import { useIsPremium } from "../services/useIsPremium";

/** Draws nothing for a user who is shown no ads. */
export function AdsConsentRow(): ReactNode {
  const { t } = useTranslation("premium");
  const { feedback, platform, settings } = useServices();
  const adsConsent = useSetting("adsConsent");
  const isPremium = useIsPremium();
  if (isPremium || platform.AdBanner.isUnavailable) return null;

  return (
    <SwitchRow
      icon="bullhorn-outline"
      title={t("ads.settingTitle")}
      description={t("ads.settingDescription")}
      checked={adsConsent === true}
      onChange={(checked) =>
        feedback.runAction(() => settings.update({ adsConsent: checked }))
      }
    />
  );
}
