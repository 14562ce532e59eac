import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Badge } from "@/common/components/Badge";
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
import { PressableCard } from "../PressableCard";

interface EntryRowProps {
  entry: Entry;
  /** The drag handle, or an indent when there is nothing to reorder. */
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
    <PressableCard
      leading={leading}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={t("entries.menu", { title: getEntryTitle(entry) })}
          onPress={onOpenMenu}
        />
      }
      onPress={onPress}
    >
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
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  lines: {
    minHeight: 64,
    justifyContent: "center",
    paddingVertical: SPACING.md,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: 6 },
  summaryText: { flex: 1 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
