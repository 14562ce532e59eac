import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { useServices } from "@/common/services/useServices";
import { useSetting } from "@/common/settings/useSetting";
import { SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { useIsPremium } from "../services/useIsPremium";

/** The free plan's banner. It takes no space until an ad has loaded. */
export function AdSlot(): ReactNode {
  return useIsPremium() ? null : <FreePlanAd />;
}

function FreePlanAd(): ReactNode {
  const { AdBanner } = useServices().platform;
  const styles = useStyles();
  const adsConsent = useSetting("adsConsent");
  const [isLoaded, setIsLoaded] = useState(false);

  // Ads are not personalized until the user agrees, so the question can wait for
  // the first one. A build that loads none never asks.
  return (
    <View
      testID="ad-slot"
      aria-hidden={!isLoaded}
      style={isLoaded ? styles.slot : styles.collapsed}
    >
      {isLoaded && adsConsent === null && <AdsConsentQuestion />}
      <View style={styles.banner}>
        <AdBanner
          personalized={adsConsent === true}
          onLoad={() => setIsLoaded(true)}
          onError={() => setIsLoaded(false)}
        />
      </View>
    </View>
  );
}

function AdsConsentQuestion(): ReactNode {
  const { t } = useTranslation("premium");
  const { feedback, settings } = useServices();
  const styles = useStyles();
  const saveConsent = (adsConsent: boolean): void =>
    feedback.runAction(() => settings.update({ adsConsent }));

  return (
    <View style={styles.question}>
      <AppText variant="secondary" style={styles.questionText}>
        {t("ads.question")}
      </AppText>
      <View style={styles.answers}>
        <Button
          variant="text"
          label={t("ads.decline")}
          onPress={() => saveConsent(false)}
        />
        <Button
          variant="text"
          label={t("ads.allow")}
          onPress={() => saveConsent(true)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  collapsed: { height: 0, overflow: "hidden" },
  slot: {
    borderTopWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  banner: { alignItems: "center" },
  question: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.cardOutline,
  },
  questionText: { flexGrow: 1, flexBasis: 150, paddingVertical: SPACING.sm },
  answers: { flexDirection: "row" },
}));
