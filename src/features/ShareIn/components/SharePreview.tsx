import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { IconButton } from "@/common/components/IconButton";
import { IconTile } from "@/common/components/IconTile";
import { Row } from "@/common/components/Row";
import { formatFileSize } from "@/common/utils/formatFileSize";
import { truncateText } from "@/common/utils/text";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import { CONTENT_ICONS } from "@/features/Triggers/components/contentIcons";
import { FilePreview } from "@/features/Triggers/components/FilePreview";
import {
  type Entry,
  type EntryContent,
  type FileContent,
  isFileEntry,
} from "@/features/Triggers/domain/models";

const MAX_PREVIEW_LENGTH = 1000;

interface SharePreviewProps {
  entries: readonly Entry[];
  /** Draws a sole file as a row, without its thumbnail. */
  compact: boolean;
  onRemove: (entryId: string) => void;
}

/** Shared text is stored escaped, so its template holds only text segments. */
function unescapeTemplate(template: string): string {
  return parseTemplate(template)
    .map((segment) => (segment.type === "text" ? segment.text : ""))
    .join("");
}

export function SharePreview({
  entries,
  compact,
  onRemove,
}: SharePreviewProps): ReactNode {
  const { t, i18n } = useTranslation("shareIn");
  const [firstEntry] = entries;
  const hasSeveralFiles = entries.length > 1;
  if (firstEntry && !isFileEntry(firstEntry))
    return <TextPreview entry={firstEntry} />;
  if (firstEntry && !hasSeveralFiles && !compact)
    return <FilePreview content={firstEntry} />;

  return (
    <Card>
      {entries.filter(isFileEntry).map(({ id, kind, fileName, sizeBytes }) => (
        <Row
          key={id}
          leading={<IconTile name={CONTENT_ICONS[kind]} />}
          title={fileName}
          description={formatFileSize(sizeBytes, i18n.language)}
          trailing={
            hasSeveralFiles && (
              <IconButton
                icon="close"
                label={t("removeFile", { fileName })}
                onPress={() => onRemove(id)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

function TextPreview({
  entry,
}: {
  entry: Exclude<EntryContent, FileContent>;
}): ReactNode {
  const text = entry.kind === "link" ? entry.url : unescapeTemplate(entry.text);
  return (
    <Card padded style={styles.textCard}>
      <IconTile name={CONTENT_ICONS[entry.kind]} />
      <AppText variant="code" numberOfLines={6} style={styles.text}>
        {truncateText(text.trim(), MAX_PREVIEW_LENGTH)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  textCard: { flexDirection: "row" },
  text: { flex: 1, minWidth: 0, alignSelf: "center" },
});
