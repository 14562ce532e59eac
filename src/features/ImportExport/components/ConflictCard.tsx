import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { SPACING } from "@/common/theme/metrics";
import { TemplateText } from "@/features/Templates/components/TemplateText";
import type { Entry } from "@/features/Triggers/domain/models";
import { getTriggerSummary } from "@/features/Triggers/domain/summaries";

import type { Conflict } from "../domain/buildPreview";
import type { ImportChoices } from "../services/useImportChoices";
import { createDisplayedEntries } from "./createDisplayedEntries";
import { ResolutionChips } from "./ResolutionChips";

interface ConflictCardProps {
  conflict: Conflict;
  choices: ImportChoices;
}

export function ConflictCard({
  conflict,
  choices,
}: ConflictCardProps): ReactNode {
  const { t } = useTranslation("importExport");
  const { stored, imported } = conflict;
  const resolution = choices.getResolution(conflict);
  return (
    <Card padded style={styles.card}>
      <AppText variant="keyword" color="primary">
        {stored.keyword}
      </AppText>
      <TriggerVersion
        title={t("preview.conflict.stored")}
        entries={stored.entries}
        isDiscarded={resolution === "replace"}
      />
      <TriggerVersion
        title={t("preview.conflict.imported")}
        entries={createDisplayedEntries(imported)}
        isDiscarded={false}
      />
      <ResolutionChips
        label={stored.keyword}
        conflicts={[conflict]}
        choices={choices}
      />
    </Card>
  );
}

interface TriggerVersionProps {
  title: string;
  entries: readonly Entry[];
  isDiscarded: boolean;
}

function TriggerVersion({
  title,
  entries,
  isDiscarded,
}: TriggerVersionProps): ReactNode {
  const { t, i18n } = useTranslation("triggers");
  const [firstEntry] = entries;
  const textProps = {
    variant: "secondary",
    numberOfLines: 2,
    style: isDiscarded && styles.discarded,
  } as const;
  return (
    <View accessible>
      <AppText variant="badge" color="secondaryText">
        {[title, t("entryCount", { count: entries.length })].join(" · ")}
      </AppText>
      {entries.length === 1 && firstEntry?.kind === "text" ? (
        <TemplateText {...textProps} template={firstEntry.text} />
      ) : (
        <AppText {...textProps}>
          {getTriggerSummary({ entries }, i18n.language)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  discarded: { textDecorationLine: "line-through" },
});
