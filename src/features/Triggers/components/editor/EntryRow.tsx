import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Badge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { SPACING } from "@/common/theme/metrics";
import { PremiumBadge } from "@/features/Premium/components/PremiumBadge";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { TemplateText } from "@/features/Templates/components/TemplateText";

import type { Entry } from "../../domain/models";
import {
  getEntryIcon,
  getEntrySummary,
  getEntryTitle,
} from "../../domain/summaries";
import { CONTENT_ICONS } from "../contentIcons";

interface EntryRowProps {
  entry: Entry;
  /** The drag handle, or an icon when there is nothing to reorder. */
  leading: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function EntryRow({
  entry,
  leading,
  onPress,
  onOpenMenu,
}: EntryRowProps): ReactNode {
  const { t, i18n } = useTranslation(["editor", "triggers"]);
  const isPremium = useIsPremium();
  const { label, remainingUses } = entry;
  const icon = getEntryIcon(entry);
  const hasBadges =
    remainingUses !== null || (icon === "template" && !isPremium);
  const summaryProps = label
    ? ({
        variant: "secondary",
        color: "secondaryText",
        numberOfLines: 1,
      } as const)
    : { numberOfLines: 2 };

  return (
    <Card style={styles.card}>
      {leading}
      <TouchableRipple role="button" onPress={onPress} style={styles.body}>
        <View style={styles.lines}>
          {label !== "" && (
            <AppText variant="strong" numberOfLines={1}>
              {label}
            </AppText>
          )}
          {entry.kind === "text" ? (
            <TemplateText {...summaryProps} template={entry.text} />
          ) : (
            <View style={styles.summary}>
              <Icon name={CONTENT_ICONS[icon]} size={18} color="primary" />
              <AppText {...summaryProps} style={styles.summaryText}>
                {getEntrySummary(entry, i18n.language)}
              </AppText>
            </View>
          )}
          {hasBadges && (
            <View style={styles.badges}>
              {remainingUses !== null && (
                <Badge
                  tone="warning"
                  icon="timer-sand"
                  label={t("triggers:usesLeft", { count: remainingUses })}
                />
              )}
              <PremiumBadge />
            </View>
          )}
        </View>
      </TouchableRipple>
      <IconButton
        icon="dots-vertical"
        label={t("entries.menu", { title: getEntryTitle(entry) })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, minHeight: 64, justifyContent: "center" },
  lines: { paddingVertical: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: 6 },
  summaryText: { flex: 1 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
