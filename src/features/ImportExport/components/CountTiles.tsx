import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import type { ColorName } from "@/common/theme/palette";
import { createStylesHook } from "@/common/theme/useTheme";

import type { ImportPreview } from "../domain/buildPreview";

export const PREVIEW_TABS = ["added", "conflicts", "skipped"] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

const COUNT_COLORS: Record<PreviewTab, ColorName> = {
  added: "success",
  conflicts: "warning",
  skipped: "error",
};
// Above this, three labels do not fit side by side on a 360 dp screen.
const MAX_ROW_FONT_SCALE = 1.3;

interface CountTilesProps {
  preview: ImportPreview;
  selectedTab: PreviewTab;
  onSelect: (tab: PreviewTab) => void;
}

export function CountTiles({
  preview,
  selectedTab,
  onSelect,
}: CountTilesProps): ReactNode {
  const { t, i18n } = useTranslation("importExport");
  const styles = useStyles();
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;

  return (
    <View role="tablist" style={[styles.tiles, isRow && styles.row]}>
      {PREVIEW_TABS.map((tab) => {
        const total = preview[tab].length;
        const name = t(`preview.tabs.${tab}`);
        const isSelected = tab === selectedTab;
        const countColor = total > 0 ? COUNT_COLORS[tab] : "secondaryText";
        return (
          <TouchableRipple
            key={tab}
            borderless
            role="tab"
            aria-label={t("preview.tabLabel", { name, total })}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[
              styles.tile,
              isRow && styles.rowTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <View style={styles.labels}>
              <AppText
                variant="title"
                color={isSelected ? "onPrimary" : countColor}
              >
                {total.toLocaleString(i18n.language)}
              </AppText>
              <AppText
                variant="label"
                color={isSelected ? "onPrimary" : "secondaryText"}
              >
                {name}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  tile: {
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  rowTile: { flex: 1 },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  labels: { alignItems: "center" },
}));
