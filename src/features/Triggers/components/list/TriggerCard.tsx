import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Badge } from "@/common/components/Badge";
import { Icon } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";
import { TemplateText } from "@/features/Templates/components/TemplateText";

import type { Trigger } from "../../domain/models";
import { getSummaryTemplate, getTriggerIcon } from "../../domain/summaries";
import { usesPremiumFeatures } from "../../domain/usesPremiumFeatures";
import { useLibrary } from "../../services/useLibrary";
import { CONTENT_ICONS } from "../contentIcons";
import { PressableCard, type PressableCardProps } from "../PressableCard";

interface TriggerCardProps extends Omit<
  PressableCardProps,
  "leading" | "children"
> {
  trigger: Pick<Trigger, "keyword" | "remainingUses" | "entries">;
  categoryName?: string;
}

export function TriggerCard({
  trigger,
  categoryName,
  ...cardProps
}: TriggerCardProps): ReactNode {
  const styles = useStyles();
  const { selected, trailing } = cardProps;
  return (
    <PressableCard {...cardProps}>
      <View style={[styles.content, !trailing && styles.fullWidthContent]}>
        {selected ? (
          <View style={styles.checkTile}>
            <Icon name="check" size={22} color="onPrimary" />
          </View>
        ) : (
          <IconTile name={CONTENT_ICONS[getTriggerIcon(trigger)]} />
        )}
        <View style={styles.lines}>
          <AppText variant="keyword" color="primary">
            {trigger.keyword}
          </AppText>
          <TriggerSummary trigger={trigger} />
          <TriggerDetails trigger={trigger} categoryName={categoryName} />
        </View>
      </View>
    </PressableCard>
  );
}

function TriggerSummary({ trigger }: TriggerCardProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <TemplateText
      variant="secondary"
      color="secondaryText"
      numberOfLines={1}
      template={getSummaryTemplate(trigger, i18n.language)}
    />
  );
}

function TriggerDetails({
  trigger,
  categoryName,
}: TriggerCardProps): ReactNode {
  const { t } = useTranslation(["triggers", "triggerList"]);
  const styles = useStyles();
  const isPremium = useIsPremium();
  const needsPremium = useLibrary(
    (state) => !isPremium && usesPremiumFeatures(state, trigger),
  );
  const { entries } = trigger;
  // The last use of a sole entry also deletes its trigger.
  const remainingUses = Math.min(
    trigger.remainingUses ?? Infinity,
    (entries.length === 1 ? entries[0]?.remainingUses : null) ?? Infinity,
  );

  return (
    <View style={styles.details}>
      {categoryName ? <Badge label={categoryName} /> : null}
      {isPremium && remainingUses !== Infinity && (
        <Badge
          tone="warning"
          icon="timer-sand"
          label={t("usesLeft", { count: remainingUses })}
        />
      )}
      {needsPremium && (
        <Badge
          tone="warning"
          icon="lock"
          label={t("triggerList:needsPremium")}
        />
      )}
      <AppText variant="badge" color="secondaryText" style={styles.entryCount}>
        {t("entryCount", { count: entries.length })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  lines: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: SPACING.md,
  },
  fullWidthContent: { paddingRight: 14 },
  checkTile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: 6,
  },
  entryCount: { paddingVertical: 3, fontWeight: "400" },
}));
