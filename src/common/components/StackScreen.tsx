import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCloseScreen } from "@/common/navigation/useCloseScreen";
import { SPACING } from "@/common/theme/metrics";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Screen } from "./Screen";

interface StackScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  actions,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          color="text"
          label={t("back")}
          onPress={closeScreen}
        />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1 },
});
