import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";
import { useServices } from "@/common/services/useServices";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

const HELP_TOPICS = {
  restricted: { icon: "help-circle-outline", settingsPage: "appDetails" },
  battery: { icon: "battery-alert-variant-outline", settingsPage: "battery" },
} as const;

const INSTRUCTION_NUMBERS = [1, 2, 3] as const;

interface HelpRowProps {
  topic: keyof typeof HELP_TOPICS;
}

/** Opens a sheet with the instructions for `topic` and a way to its system page. */
export function HelpRow({ topic }: HelpRowProps): ReactNode {
  const { t } = useTranslation("permissions");
  const { platform, feedback } = useServices();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, settingsPage } = HELP_TOPICS[topic];

  // The sheet stays open, so the remaining instructions are there on return.
  const openSettings = (): void =>
    feedback.runAction(() => platform.systemAccess.openSettings(settingsPage));

  return (
    <>
      <Row
        icon={icon}
        title={t(`help.${topic}.question`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t(`help.${topic}.title`)}
          onClose={() => setIsSheetOpen(false)}
        >
          <View style={styles.content}>
            <AppText color="secondaryText">{t(`help.${topic}.cause`)}</AppText>
            {INSTRUCTION_NUMBERS.map((number) => (
              <View key={number} style={styles.instruction}>
                <View style={styles.number}>
                  <AppText variant="label" color="onPrimaryContainer">
                    {number}
                  </AppText>
                </View>
                <AppText style={styles.instructionText}>
                  {t(`help.${topic}.instruction${number}`)}
                </AppText>
              </View>
            ))}
            <Button label={t(`help.${topic}.action`)} onPress={openSettings} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  instruction: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
  },
  instructionText: { flex: 1, paddingTop: 3 },
}));
