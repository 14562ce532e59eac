import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { FeatureItem } from "@/common/components/FeatureItem";
import { Notice } from "@/common/components/Notice";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { useCloseScreen } from "@/common/navigation/useCloseScreen";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";

import { HelpRow } from "../components/HelpRow";
import { usePermissionStatus } from "../services/useSystemStatus";

const DISCLOSURE_POINTS = [
  { name: "reads", icon: "form-textbox" },
  { name: "local", icon: "cellphone-lock" },
  { name: "ignores", icon: "eye-off-outline" },
] as const;

/** The only screen that opens the system's accessibility settings. */
export function AccessibilityDisclosureScreen(): ReactNode {
  const { t } = useTranslation("permissions");
  const { platform, feedback } = useServices();
  const closeScreen = useCloseScreen();
  const status = usePermissionStatus("accessibility");

  const acceptDisclosure = (): void => {
    closeScreen();
    feedback.runAction(() =>
      platform.systemAccess.openSettings("accessibility"),
    );
  };

  return (
    <StackScreen title={t("disclosure.title")}>
      <ScrollContent>
        <AppText>{t("disclosure.purpose")}</AppText>
        <Card padded style={styles.points}>
          {DISCLOSURE_POINTS.map(({ name, icon }) => (
            <FeatureItem
              key={name}
              icon={icon}
              title={t(`disclosure.${name}.title`)}
              description={t(`disclosure.${name}.description`)}
            />
          ))}
        </Card>
        <Notice
          icon="toggle-switch-outline"
          text={t(`disclosure.instruction.${status}`)}
        />
        {status === "off" && (
          <Card>
            <HelpRow topic="restricted" />
          </Card>
        )}
      </ScrollContent>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label={t("disclosure.decline")}
          onPress={closeScreen}
          style={styles.action}
        />
        <Button
          label={t("disclosure.agree")}
          onPress={acceptDisclosure}
          style={styles.action}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  points: { gap: SPACING.lg },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  action: { flexGrow: 1 },
});
