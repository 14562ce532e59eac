import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { SPACING } from "@/common/theme/metrics";
import { truncateText } from "@/common/utils/text";

import type { SkippedSnippet, SkipReason } from "../domain/sourceFile";

const MAX_EXCERPT_LENGTH = 160;
const REASON_ICONS: Partial<Record<SkipReason, IconName>> = {
  shell: "console",
  script: "script-text-outline",
  regex: "regex",
  clipboard: "clipboard-outline",
  random: "dice-multiple-outline",
  html: "code-tags",
  image: "image-outline",
  keyPress: "keyboard-return",
  date: "calendar-outline",
  otherFile: "file-outline",
  alreadyImported: "check",
  keptStored: "call-split",
  needsPremium: "crown-outline",
};

function getExcerpt(text: string): string {
  return truncateText(text.trim(), MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
}

export function SkippedCard({
  snippet: { keyword, sourceText, reason },
}: {
  snippet: SkippedSnippet;
}): ReactNode {
  const { t } = useTranslation("importExport");
  const excerpt = getExcerpt(sourceText);
  return (
    <Card accessible style={styles.card}>
      <IconTile name={REASON_ICONS[reason] ?? "alert-outline"} />
      <View style={styles.labels}>
        <AppText variant="keyword" numberOfLines={2}>
          {getExcerpt(keyword) || t("preview.noKeyword")}
        </AppText>
        {excerpt !== "" && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
            {excerpt}
          </AppText>
        )}
        <AppText
          variant="label"
          color={reason === "alreadyImported" ? "success" : "warning"}
          style={styles.reason}
        >
          {t(`reasons.${reason}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
  reason: { marginTop: SPACING.xs },
});
