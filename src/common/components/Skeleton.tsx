import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { Card } from "./Card";

/** Card-shaped placeholders for a list that is loading. */
export function Skeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padded style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.shortLine]} />
            <View style={[styles.block, styles.longLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: SPACING.sm },
  block: { borderRadius: RADIUS.input, backgroundColor: colors.cardOutline },
  tile: { width: 40, height: 40 },
  shortLine: { width: "35%", height: 12 },
  longLine: { width: "75%", height: 12 },
}));
