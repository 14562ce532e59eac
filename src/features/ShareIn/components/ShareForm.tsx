import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/common/components/Button";
import { Chip } from "@/common/components/Chip";
import { Notice } from "@/common/components/Notice";
import { ScrollContent } from "@/common/components/ScrollContent";
import { Section } from "@/common/components/Section";
import { StackScreen } from "@/common/components/StackScreen";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { KeywordField } from "@/features/Triggers/components/KeywordField";
import type { KeywordError } from "@/features/Triggers/domain/validateTrigger";
import { useLibrary } from "@/features/Triggers/services/useLibrary";

import { insertSharedEntries } from "../domain/insertSharedEntries";
import type { ShareContents } from "../domain/share";
import { useSaveShare } from "../services/useSaveShare";
import { EntryPlacement } from "./EntryPlacement";
import { FailureNotices } from "./FailureNotices";
import { KeywordNotice } from "./KeywordNotice";
import { SharePreview } from "./SharePreview";
import { TriggerSearch } from "./TriggerSearch";

// Leaves room for the first search results above the keyboard.
const KEYBOARD_OFFSET = 160;

type Destination =
  | { type: "new" }
  | { type: "existing"; triggerId?: string; replacedEntryId: string | null };

const NO_TRIGGER_CHOSEN = { type: "existing", replacedEntryId: null } as const;

interface ShareFormProps {
  shareId: string;
  contents: ShareContents;
  queuedShareCount: number;
}

export function ShareForm({
  shareId,
  contents,
  queuedShareCount,
}: ShareFormProps): ReactNode {
  const { t } = useTranslation(["shareIn", "common"]);
  const { feedback } = useServices();
  const prefix = useLibrary((state) => state.prefix);
  const triggers = useLibrary((state) => state.triggers);
  const [entries, setEntries] = useState(contents.entries);
  const [label, setLabel] = useState("");
  const [keyword, setKeyword] = useState(prefix);
  const [keywordError, setKeywordError] = useState<KeywordError>();
  const [destination, setDestination] = useState<Destination>({ type: "new" });
  const keywordRef = useRef<TextFieldHandle>(null);
  const { isSaving, saveShare } = useSaveShare(shareId, (error) => {
    setKeywordError(error);
    keywordRef.current?.focus();
  });
  const selectTrigger = (triggerId: string): void =>
    setDestination({ ...NO_TRIGGER_CHOSEN, triggerId });
  const chosenTrigger =
    destination.type === "existing" && destination.triggerId
      ? triggers.get(destination.triggerId)
      : undefined;

  const handleSave = (): void => {
    const labeledEntries = entries.map((entry) => ({
      ...entry,
      label: label.trim(),
    }));
    if (destination.type === "new") {
      saveShare({
        id: shareId,
        keyword: keyword.trim(),
        categoryId: null,
        favorite: false,
        remainingUses: null,
        entries: labeledEntries,
      });
    } else if (chosenTrigger) {
      const { replacedEntryId } = destination;
      const nextEntries = insertSharedEntries(
        chosenTrigger.entries,
        labeledEntries,
        replacedEntryId,
      );
      saveShare(
        { ...chosenTrigger, entries: nextEntries },
        replacedEntryId === null ? undefined : chosenTrigger,
      );
    } else {
      feedback.showMessage(t("chooseTrigger"));
    }
  };

  const isSearching = destination.type === "existing" && !chosenTrigger;

  return (
    <StackScreen
      title={t("title")}
      actions={
        <Button
          label={t("common:save")}
          disabled={isSaving}
          onPress={handleSave}
        />
      }
    >
      <ScrollContent keyboardOffset={KEYBOARD_OFFSET}>
        {queuedShareCount > 0 && (
          <Notice
            icon="tray-full"
            text={t("queued", { count: queuedShareCount })}
          />
        )}
        <FailureNotices failures={contents.failures} />
        <SharePreview
          entries={entries}
          compact={destination.type === "existing"}
          onRemove={(entryId) =>
            setEntries(entries.filter(({ id }) => id !== entryId))
          }
        />
        <Section title={t("destination.title")}>
          {triggers.size > 0 && (
            <View role="radiogroup" style={styles.destinations}>
              <Chip
                label={t("destination.new")}
                selected={destination.type === "new"}
                onPress={() => setDestination({ type: "new" })}
              />
              <Chip
                label={t("destination.existing")}
                selected={destination.type === "existing"}
                onPress={() => setDestination(NO_TRIGGER_CHOSEN)}
              />
            </View>
          )}
          {destination.type === "new" && (
            <>
              <KeywordField
                ref={keywordRef}
                value={keyword}
                error={keywordError}
                onChangeText={(text) => {
                  setKeyword(text);
                  setKeywordError(undefined);
                }}
                onSubmitEditing={handleSave}
              />
              <KeywordNotice
                shareId={shareId}
                keyword={keyword.trim()}
                onSelectTrigger={selectTrigger}
              />
            </>
          )}
          {isSearching && <TriggerSearch onSelect={selectTrigger} />}
          {destination.type === "existing" && chosenTrigger && (
            <EntryPlacement
              trigger={chosenTrigger}
              sharedEntryCount={entries.length}
              replacedEntryId={destination.replacedEntryId}
              onSelect={(replacedEntryId) =>
                setDestination({ ...destination, replacedEntryId })
              }
              onChangeTrigger={() => setDestination(NO_TRIGGER_CHOSEN)}
            />
          )}
        </Section>
        {entries.length === 1 && !isSearching && (
          <TextField
            label={t("label.title")}
            hint={t("label.hint")}
            value={label}
            onChangeText={setLabel}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  destinations: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
  },
});
