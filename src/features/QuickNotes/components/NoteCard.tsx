import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { IconButton } from "@/common/components/IconButton";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { truncateText } from "@/common/utils/text";
import { escapeTemplate } from "@/features/Templates/domain/writeTemplate";

import { formatNoteTime } from "../domain/formatNoteTime";
import type { QuickNote } from "../domain/quickNote";

const MAX_EXCERPT_LENGTH = 240;
const MAX_EXCERPT_LINE_COUNT = 6;

interface NoteCardProps {
  note: QuickNote;
  currentTime: number;
  onDelete: () => void;
}

export function NoteCard({
  note,
  currentTime,
  onDelete,
}: NoteCardProps): ReactNode {
  const { t, i18n } = useTranslation(["quickNotes", "common"]);
  const navigation = useNavigation();
  const { feedback, platform } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = note.text.trim();
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH)
    .split("\n", MAX_EXCERPT_LINE_COUNT)
    .join("\n");
  const isTruncated = excerpt !== text;

  const convertNote = (): void =>
    navigation.navigate("TriggerEditor", {
      triggerId: note.id,
      initialText: escapeTemplate(note.text),
    });

  const copyNote = (): void =>
    feedback.runAction(async () => {
      await platform.clipboard.setText(note.text);
      feedback.showMessage(t("common:copied"));
    });

  return (
    <Card>
      <View accessible style={styles.content}>
        <AppText>{isTruncated && !isExpanded ? `${excerpt}…` : text}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatNoteTime(note.createdAt, currentTime, i18n)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="lightning-bolt-outline"
          label={t("convert")}
          onPress={convertNote}
        />
        <View style={styles.iconActions}>
          {isTruncated && (
            <IconButton
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              label={t(isExpanded ? "showLess" : "showMore")}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <IconButton
            icon="content-copy"
            label={t("common:copy")}
            onPress={copyNote}
          />
          <IconButton
            icon="trash-can-outline"
            label={t("common:delete")}
            onPress={onDelete}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: 14 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingBottom: 2,
  },
  iconActions: { flexDirection: "row", marginLeft: "auto" },
});
