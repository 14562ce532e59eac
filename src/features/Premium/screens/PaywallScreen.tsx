import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import {
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppLockedContext } from "@/common/components/AppLockedContext";
import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { FeatureItem } from "@/common/components/FeatureItem";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/navigation/routes";
import { useCloseScreen } from "@/common/navigation/useCloseScreen";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { createStylesHook, useColors } from "@/common/theme/useTheme";

import { PurchaseActions } from "../components/PurchaseActions";
import { FREE_ENTRY_LIMIT, FREE_TRIGGER_LIMIT } from "../domain/freeLimits";
import { useIsPremium } from "../services/useIsPremium";

const BENEFITS = [
  { name: "unlimited", icon: "infinity" },
  { name: "templates", icon: "form-textbox" },
  { name: "temporary", icon: "timer-sand" },
  { name: "backup", icon: "cloud-lock-outline" },
  { name: "noAds", icon: "advertisements-off" },
] as const;

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactNode {
  const { t } = useTranslation(["premium", "common"]);
  const { feedback } = useServices();
  const styles = useStyles();
  const colors = useColors();
  const isFocused = useIsFocused();
  const isAppLocked = use(AppLockedContext);
  const isPremium = useIsPremium();
  const [wasPremiumOnOpen] = useState(isPremium);
  const showsOwnedPlan = isPremium && wasPremiumOnOpen;
  const closePaywall = useCloseScreen();

  // Follows the entitlement, so that a pending purchase also closes the screen.
  // Only the top screen can close, so it waits until this one has the focus.
  const finishPurchase = useEffectEvent(() => {
    feedback.showMessage(t("unlocked"));
    closePaywall();
  });
  useEffect(() => {
    if (isPremium && !wasPremiumOnOpen && isFocused) finishPurchase();
  }, [isPremium, wasPremiumOnOpen, isFocused]);

  const reasonText = t(`reasons.${route.params?.reason ?? "none"}`, {
    triggerLimit: FREE_TRIGGER_LIMIT,
    entryLimit: FREE_ENTRY_LIMIT,
  });

  return (
    <Screen edges={["left", "right", "bottom"]}>
      {isFocused && !isAppLocked && <StatusBar style="light" />}
      <SafeAreaView edges={["top"]} style={styles.topBar}>
        <IconButton
          icon="close"
          color="onGradient"
          label={t("common:close")}
          onPress={closePaywall}
        />
      </SafeAreaView>
      <ScrollView contentContainerStyle={styles.content}>
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          style={styles.hero}
        >
          <Icon name="crown-outline" size={48} color="onGradient" />
          <AppText
            role="heading"
            variant="display"
            color="onGradient"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {t("titleStart")}
            <AppText
              variant="display"
              color="onGradient"
              style={[styles.title, styles.planName]}
            >
              {t("badge")}
            </AppText>
          </AppText>
          <AppText color="onGradient">
            {showsOwnedPlan ? t("owned") : reasonText}
          </AppText>
        </LinearGradient>
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <FeatureItem
              key={name}
              icon={icon}
              title={t(`benefits.${name}.title`)}
              description={t(`benefits.${name}.description`)}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {showsOwnedPlan ? (
          <Button label={t("common:done")} onPress={closePaywall} />
        ) : (
          <PurchaseActions />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  topBar: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.gradientStart,
  },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
  },
  title: { fontSize: 32, lineHeight: 40 },
  planName: { fontWeight: "500" },
  benefits: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
}));
