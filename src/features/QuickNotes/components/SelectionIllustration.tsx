import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

/** Selected text under the system's selection menu. */
export function SelectionIllustration(): ReactNode {
  const { t } = useTranslation(["quickNotes", "common"]);
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.menu}>
        <AppText allowFontScaling={false} color="secondaryText">
          {t("common:copy")}
        </AppText>
        <View style={styles.menuItem}>
          <AppText allowFontScaling={false} variant="strong" color="onPrimary">
            {t("illustration.menuItem")}
          </AppText>
        </View>
      </Card>
      <View style={styles.selection}>
        <AppText allowFontScaling={false} variant="title">
          {t("illustration.selectedText")}
        </AppText>
        <View style={[styles.handle, styles.startHandle]} />
        <View style={[styles.handle, styles.endHandle]} />
      </View>
    </View>
  );
}

const HANDLE_SIZE = 18;

const useStyles = createStylesHook((colors) => ({
  illustration: {
    alignItems: "center",
    gap: SPACING.md,
    paddingBottom: HANDLE_SIZE,
  },
  menu: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: 6,
    paddingLeft: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: `0 10px 24px ${colors.primary}30`,
  },
  menuItem: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  selection: { padding: SPACING.xs, backgroundColor: `${colors.primary}33` },
  handle: {
    position: "absolute",
    bottom: -HANDLE_SIZE,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: colors.primary,
  },
  startHandle: { left: -HANDLE_SIZE, borderTopRightRadius: 0 },
  endHandle: { right: -HANDLE_SIZE, borderTopLeftRadius: 0 },
}));
