import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { Notice } from "@/common/components/Notice";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import type { TextFieldHandle } from "@/common/components/TextField";
import type { ScreenProps } from "@/common/navigation/routes";
import { useDiscardGuard } from "@/common/navigation/useDiscardGuard";
import { useServices } from "@/common/services/useServices";
import { INSERT_BAR_CLEARANCE } from "@/features/Templates/components/InsertButtons";

import { DeleteButton } from "../components/editor/DeleteButton";
import { EntriesSection } from "../components/editor/EntriesSection";
import { TriggerOptions } from "../components/editor/TriggerOptions";
import { KeywordField } from "../components/KeywordField";
import { KeywordOverlapNotice } from "../components/KeywordOverlapNotice";
import { validateKeyword } from "../domain/validateTrigger";
import { saveTrigger } from "../services/saveTrigger";
import {
  findSoleTextEntry,
  hasUnsavedChanges,
} from "../services/triggerDraftStore";
import { useDeleteTriggers } from "../services/useDeleteTriggers";
import { useDraftSession } from "../services/useDraftSession";
import { useLibrary } from "../services/useLibrary";

export function TriggerEditorScreen({
  navigation,
  route,
}: ScreenProps<"TriggerEditor">): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const services = useServices();
  const { feedback } = services;
  const deleteTriggers = useDeleteTriggers();
  const session = useDraftSession(route.params);
  const draft = useStore(session.store, (state) => state.draft);
  const closeEditor = useDiscardGuard(
    useStore(session.store, hasUnsavedChanges),
  );
  const libraryState = useLibrary((state) => state);
  const storedTrigger = libraryState.triggers.get(draft.id);
  const [openedTrigger] = useState(storedTrigger);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const keywordRef = useRef<TextFieldHandle>(null);
  const textRef = useRef<TextFieldHandle>(null);
  const usesRef = useRef<TextFieldHandle>(null);

  // Keyboards append a space to a completed word.
  const keyword = draft.keyword.trim();
  const keywordError = validateKeyword(libraryState, draft.id, keyword);
  const isKeywordIncomplete =
    keywordError === "empty" || keywordError === "missingPrefix";
  const editsInPlace = findSoleTextEntry(draft) !== null;
  const holdsDeletedEntry = openedTrigger?.entries.some(
    ({ id }) =>
      draft.entries.some((entry) => entry.id === id) &&
      !storedTrigger?.entries.some((entry) => entry.id === id),
  );

  const saveDraft = async (): Promise<boolean> => {
    const result = await saveTrigger(services, { ...draft, keyword });
    if (result.status === "limitReached")
      navigation.navigate("Paywall", { reason: result.limit });
    if (result.status === "invalid") {
      setShowsErrors(true);
      if (result.errors.keyword) keywordRef.current?.focus();
      else if (result.errors.entries) textRef.current?.focus();
      else usesRef.current?.focus();
    }
    // In a long list, a new trigger is usually out of sight.
    if (result.status === "saved" && !openedTrigger)
      feedback.showMessage(t("trigger.saved"));
    return result.status === "saved";
  };
  /** Closes the editor once `write` resolves to true. */
  const runFinalWrite = (write: () => Promise<boolean>): void =>
    feedback.runAction(async () => {
      let isWritten = false;
      setIsWriting(true);
      try {
        isWritten = await write();
      } finally {
        if (isWritten) closeEditor();
        else setIsWriting(false);
      }
    });

  const options = (
    <TriggerOptions
      key="options"
      draft={draft}
      onChange={session.updateDraft}
      usesFieldRef={usesRef}
    />
  );
  const entries = (
    <EntriesSection
      key="entries"
      session={session}
      showsErrors={showsErrors}
      textFieldRef={textRef}
      scrollRef={scrollRef}
    />
  );

  return (
    <StackScreen
      title={t(openedTrigger ? "trigger.editTitle" : "trigger.createTitle")}
      actions={
        <Button
          label={t("common:save")}
          disabled={isWriting}
          onPress={() => runFinalWrite(saveDraft)}
        />
      }
    >
      <ScrollContent ref={scrollRef} keyboardOffset={INSERT_BAR_CLEARANCE}>
        {holdsDeletedEntry && !isWriting && (
          <Notice
            tone="warning"
            icon="timer-sand-complete"
            text={t(storedTrigger ? "trigger.entryUsedUp" : "trigger.usedUp")}
          />
        )}
        <KeywordField
          ref={keywordRef}
          autoFocus={!openedTrigger}
          enterKeyHint={editsInPlace ? "next" : "done"}
          submitBehavior={editsInPlace ? "submit" : "blurAndSubmit"}
          value={draft.keyword}
          error={
            keywordError && (showsErrors || !isKeywordIncomplete)
              ? keywordError
              : undefined
          }
          onChangeText={(text) => session.updateDraft({ keyword: text })}
          onSubmitEditing={() => textRef.current?.focus()}
        />
        <KeywordOverlapNotice id={draft.id} keyword={keyword} />
        {/* The text field comes first, so that it fits above the keyboard. */}
        {editsInPlace ? [entries, options] : [options, entries]}
        {openedTrigger && storedTrigger && (
          <DeleteButton
            label={t("trigger.delete")}
            onPress={() => runFinalWrite(() => deleteTriggers([draft.id]))}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
