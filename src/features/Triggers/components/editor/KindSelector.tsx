import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import type { Entry } from "../../domain/models";
import { CONTENT_ICONS } from "../contentIcons";

const KINDS = ["text", "image", "pdf", "file", "link"] as const;

interface KindSelectorProps {
  selectedKind: Entry["kind"];
  onSelect: (kind: Entry["kind"]) => void;
}

export function KindSelector({
  selectedKind,
  onSelect,
}: KindSelectorProps): ReactNode {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={t("entry.kind")} style={styles.group}>
      {KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        const color = isSelected ? "onPrimary" : "text";
        return (
          <TouchableRipple
            key={kind}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.content}>
              <Icon name={CONTENT_ICONS[kind]} size={20} color={color} />
              <AppText variant="badge" color={color}>
                {t(`kinds.${kind}`)}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minWidth: "19%",
    minHeight: TOUCH_TARGET_SIZE,
    padding: 6,
    borderRadius: RADIUS.card - SPACING.xs,
  },
  selected: { backgroundColor: colors.primary },
  content: { alignItems: "center", gap: 2 },
}));
