import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { SwitchIndicator } from "@/common/components/SwitchIndicator";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppMark } from "./AppMark";

interface SystemSwitchDrawingProps {
  pageTitle: string;
  switchLabel: string;
  isOn: boolean;
}

/** A page of the system settings, with the switch that the user must turn on. */
export function SystemSwitchDrawing({
  pageTitle,
  switchLabel,
  isOn,
}: SystemSwitchDrawingProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.drawing}>
      <Card padded style={styles.page}>
        <View style={styles.row}>
          <Icon name="arrow-left" size={18} />
          <AppText
            allowFontScaling={false}
            variant="label"
            color="secondaryText"
          >
            {pageTitle}
          </AppText>
        </View>
        <View style={[styles.row, styles.placeholderRow]}>
          <View style={styles.placeholderIcon} />
          <View style={styles.placeholderText} />
        </View>
      </Card>
      <View style={[styles.row, styles.switchRow]}>
        <AppMark />
        <AppText allowFontScaling={false} variant="strong" style={styles.label}>
          {switchLabel}
        </AppText>
        <SwitchIndicator checked={isOn} />
      </View>
      <View style={[styles.marker, isOn && styles.checkMarker]}>
        <Icon
          name={isOn ? "check-bold" : "gesture-tap"}
          size={26}
          color="background"
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawing: { width: 300, maxWidth: "100%", alignSelf: "center" },
  page: { height: 168, marginHorizontal: 20, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  placeholderRow: { opacity: 0.7 },
  placeholderIcon: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.cardOutline,
  },
  placeholderText: {
    width: 110,
    height: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.cardOutline,
  },
  switchRow: {
    position: "absolute",
    top: 46,
    left: 0,
    right: 0,
    height: 68,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.inputBackground,
    boxShadow: `0 10px 24px ${colors.primary}33`,
  },
  label: { flex: 1 },
  marker: {
    position: "absolute",
    top: 98,
    right: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  checkMarker: { backgroundColor: colors.success },
}));
