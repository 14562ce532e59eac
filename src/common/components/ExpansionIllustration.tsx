import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";

/** A keyword turning into a message. */
export function ExpansionIllustration({
  keyword,
}: {
  keyword: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.keywordRow}>
        <Card style={styles.keywordCard}>
          <AppText
            allowFontScaling={false}
            variant="keyword"
            color="primary"
            style={styles.keyword}
          >
            {keyword}
          </AppText>
        </Card>
        <Icon name="arrow-down-right" size={34} color="primary" />
      </View>
      <View style={styles.bubble}>
        <AppText
          allowFontScaling={false}
          color="onPrimary"
          style={styles.bubbleText}
        >
          {t("sampleExpansion")}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  illustration: { width: 280, alignSelf: "center", gap: SPACING.lg },
  keywordRow: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xl },
  keywordCard: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    transform: [{ rotate: "-4deg" }],
  },
  keyword: { fontSize: 26, lineHeight: 34 },
  bubble: {
    alignSelf: "flex-end",
    paddingHorizontal: 22,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
    boxShadow: `0 10px 24px ${colors.primary}40`,
  },
  bubbleText: { fontSize: 18, lineHeight: 25 },
}));
