import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { shallow } from "zustand/vanilla/shallow";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { TextField, type TextFieldHandle } from "@/common/components/TextField";
import type { ScreenProps } from "@/common/navigation/routes";
import { useDiscardGuard } from "@/common/navigation/useDiscardGuard";
import { useServices } from "@/common/services/useServices";
import { INSERT_BAR_CLEARANCE } from "@/features/Templates/components/InsertButtons";

import { DeleteButton } from "../components/editor/DeleteButton";
import { FileField } from "../components/editor/FileField";
import { KindSelector } from "../components/editor/KindSelector";
import { LinkField } from "../components/editor/LinkField";
import { TemplateField } from "../components/editor/TemplateField";
import { UsesSetting } from "../components/editor/UsesSetting";
import {
  buildFormEntry,
  createEntryForm,
  type EntryForm,
} from "../domain/entryForm";
import { validateEntry } from "../domain/validateTrigger";
import { createTextEntry, isBlankEntry } from "../services/triggerDraftStore";
import { useDeleteEntry } from "../services/useDeleteEntry";

export function EntryEditorScreen({
  route,
}: ScreenProps<"EntryEditor">): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const { triggerDraft, entryFiles } = useServices();
  const [session] = useState(triggerDraft.getState().session);
  if (!session) throw new Error("EntryEditor requires triggerDraft.session");
  const draft = useStore(session.store, (state) => state.draft);
  const draftEntry = draft.entries.find(
    ({ id }) => id === route.params?.entryId,
  );
  const [openedEntry] = useState(() => draftEntry ?? createTextEntry());
  const isNew = isBlankEntry(openedEntry);

  // The other fields follow the draft, in which an expansion can lower the uses.
  const [editedFields, setEditedFields] = useState<Partial<EntryForm>>({});
  const uneditedForm = createEntryForm(draftEntry ?? openedEntry);
  const form = { ...uneditedForm, ...editedFields };
  const updateForm = (fields: Partial<EntryForm>): void =>
    setEditedFields((previousFields) => ({ ...previousFields, ...fields }));
  const closeEditor = useDiscardGuard(
    !shallow({ ...form, kind: uneditedForm.kind }, uneditedForm),
  );
  const deleteEntry = useDeleteEntry(session, closeEditor);
  const { image, pdf, file } = form;
  useEffect(
    () =>
      entryFiles.registerDraft(() =>
        [image, pdf, file].flatMap((content) => content ?? []),
      ),
    [entryFiles, image, pdf, file],
  );

  const [showsErrors, setShowsErrors] = useState(false);
  const [isLoadingFile, setIsLoadingFile] = useState(false);
  const contentRef = useRef<TextFieldHandle>(null);
  const usesRef = useRef<TextFieldHandle>(null);
  const entry = buildFormEntry(form);
  const error = entry && validateEntry(entry);
  const visibleError = showsErrors ? error : null;

  const submitForm = (): void => {
    if (entry && !error) {
      session.saveEntry(entry);
      closeEditor();
      return;
    }
    setShowsErrors(true);
    (error === "usesInvalid" ? usesRef : contentRef).current?.focus();
  };

  const renderContentField = (): ReactNode => {
    switch (form.kind) {
      case "text":
        return (
          <TemplateField
            owner={draft}
            text={form.text}
            error={visibleError}
            onChangeText={(text) => updateForm({ text })}
            fieldRef={contentRef}
          />
        );
      case "link":
        return (
          <LinkField
            url={form.url}
            isInvalid={visibleError === "urlInvalid"}
            onChange={(url) => updateForm({ url })}
            fieldRef={contentRef}
          />
        );
      default:
        return (
          <FileField
            key={form.kind}
            kind={form.kind}
            content={form[form.kind]}
            required={showsErrors}
            isLoading={isLoadingFile}
            onLoadingChange={setIsLoadingFile}
            onChange={(content) =>
              updateForm({ kind: content.kind, [content.kind]: content })
            }
          />
        );
    }
  };

  return (
    <StackScreen
      title={t(isNew ? "entry.createTitle" : "entry.editTitle")}
      actions={
        <Button
          label={t("common:done")}
          disabled={isLoadingFile}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent keyboardOffset={INSERT_BAR_CLEARANCE}>
        {!isNew && !draftEntry && (
          <Notice
            tone="warning"
            icon="timer-sand-complete"
            text={t("entry.usedUp")}
          />
        )}
        <KindSelector
          selectedKind={form.kind}
          onSelect={(kind) => {
            updateForm({ kind });
            setShowsErrors(false);
          }}
        />
        <TextField
          enterKeyHint="next"
          label={t("entry.label")}
          hint={t("entry.labelHint")}
          value={form.label}
          onChangeText={(label) => updateForm({ label })}
          onSubmitEditing={() => contentRef.current?.focus()}
        />
        {renderContentField()}
        <Card>
          <UsesSetting
            title={t("entry.limitUses")}
            remainingUses={form.remainingUses}
            onChange={(remainingUses) => updateForm({ remainingUses })}
            fieldRef={usesRef}
          />
        </Card>
        {!isNew && (
          <DeleteButton
            label={t("entry.delete")}
            onPress={() => deleteEntry(form.id)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
