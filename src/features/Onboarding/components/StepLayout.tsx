import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { ScrollContent } from "@/common/components/ScrollContent";
import { SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";

import type { Step } from "../domain/steps";
import { StepIndicator } from "./StepIndicator";

const SHORT_WINDOW_HEIGHT = 720;

interface StepLayoutProps {
  step: Step;
  picture: ReactNode;
  /** Drops `picture` in a short window, where it would push the content out of view. */
  isPictureOptional?: boolean;
  /** The buttons, the primary one first. */
  actions: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  picture,
  isPictureOptional = false,
  actions,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation("onboarding");
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const headlineStyle = isShortWindow && styles.compactHeadline;
  return (
    <>
      <ScrollContent>
        <View style={styles.content}>
          {!(isShortWindow && isPictureOptional) && (
            <View style={styles.picture}>{picture}</View>
          )}
          <View accessible role="heading">
            <AppText
              variant="display"
              maxFontSizeMultiplier={1.2}
              style={headlineStyle}
            >
              {t(`${step}.headline`)}
            </AppText>
            <AppText
              variant="display"
              color="primary"
              maxFontSizeMultiplier={1.2}
              style={[headlineStyle, styles.emphasis]}
            >
              {t(`${step}.emphasis`)}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollContent>
      <StepIndicator step={step} />
      <View style={styles.actions}>{actions}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  picture: {
    flexGrow: 1,
    maxHeight: 260,
    justifyContent: "center",
    paddingTop: SPACING.sm,
  },
  emphasis: { fontWeight: "500" },
  compactHeadline: { fontSize: 28, lineHeight: 34 },
  // The height of two buttons keeps the primary one in place on every step.
  actions: {
    minHeight: 2 * TOUCH_TARGET_SIZE + SPACING.xs,
    gap: SPACING.xs,
    marginHorizontal: SPACING.xl,
    marginVertical: SPACING.sm,
  },
});
