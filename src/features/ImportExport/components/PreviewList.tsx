import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { EmptyState } from "@/common/components/EmptyState";
import type { IconName } from "@/common/components/Icon";
import { Section } from "@/common/components/Section";

import type { Conflict } from "../domain/buildPreview";
import type { ImportedTrigger } from "../domain/importedTrigger";
import type { ColumnMapping, SkippedSnippet } from "../domain/sourceFile";
import type { FilePreview } from "../services/previewFile";
import type { ImportChoices } from "../services/useImportChoices";
import { AddedCard } from "./AddedCard";
import { ConflictCard } from "./ConflictCard";
import { CountTiles, PREVIEW_TABS, type PreviewTab } from "./CountTiles";
import { FileCard } from "./FileCard";
import { listStyles } from "./listStyles";
import { PreviewNotices } from "./PreviewNotices";
import { ResolutionChips } from "./ResolutionChips";
import { SkippedCard } from "./SkippedCard";

type PreviewItem = ImportedTrigger | Conflict | SkippedSnippet;

const EMPTY_ICONS: Record<PreviewTab, IconName> = {
  added: "playlist-remove",
  conflicts: "check-circle-outline",
  skipped: "check-all",
};

interface PreviewListProps {
  preview: FilePreview;
  choices: ImportChoices;
  onChangeColumns: (columns: ColumnMapping) => void;
}

export function PreviewList({
  preview,
  choices,
  onChangeColumns,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation("importExport");
  const [tab, setTab] = useState<PreviewTab>(
    () => PREVIEW_TABS.find((name) => preview[name].length > 0) ?? "added",
  );

  const renderCard = (item: PreviewItem): ReactNode => {
    if ("reason" in item) return <SkippedCard snippet={item} />;
    if ("stored" in item)
      return <ConflictCard conflict={item} choices={choices} />;
    return <AddedCard trigger={item} choices={choices} />;
  };

  const header = (
    <View style={listStyles.header}>
      <FileCard preview={preview} onChangeColumns={onChangeColumns} />
      <CountTiles preview={preview} selectedTab={tab} onSelect={setTab} />
      {tab === "added" && (
        <PreviewNotices preview={preview} choices={choices} />
      )}
      {tab === "conflicts" && preview.conflicts.length > 1 && (
        <Section title={t("preview.conflict.applyToAll")}>
          <ResolutionChips
            label={t("preview.conflict.applyToAll")}
            conflicts={preview.conflicts}
            choices={choices}
          />
        </Section>
      )}
    </View>
  );

  return (
    <FlatList<PreviewItem>
      data={preview[tab]}
      extraData={choices}
      renderItem={({ item }) => <View>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          picture={EMPTY_ICONS[tab]}
          title={t(`preview.emptyTitles.${tab}`)}
          message={t(`preview.emptyMessages.${tab}`)}
        />
      }
      windowSize={7}
      contentContainerStyle={listStyles.content}
    />
  );
}
