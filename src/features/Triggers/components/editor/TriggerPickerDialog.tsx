import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { EmptyState } from "@/common/components/EmptyState";
import { SearchField } from "@/common/components/SearchField";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { TemplateText } from "@/features/Templates/components/TemplateText";
import type { TokenPickerProps } from "@/features/Templates/components/tokenPickerProps";

import { listInsertableTriggers } from "../../domain/insertableTriggers";
import type { Trigger } from "../../domain/models";
import { formatReference, resolveReference } from "../../domain/references";
import { searchTriggers } from "../../domain/searchTriggers";
import { useLibrary } from "../../services/useLibrary";

const MAX_RESULT_COUNT = 20;

interface TriggerPickerDialogProps extends TokenPickerProps {
  excludedId: string;
}

export function TriggerPickerDialog({
  onClose,
  ...searchProps
}: TriggerPickerDialogProps): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  return (
    <Dialog
      title={t("triggerPicker.title")}
      onDismiss={onClose}
      actions={
        <Button variant="text" label={t("common:cancel")} onPress={onClose} />
      }
    >
      <TriggerSearch {...searchProps} />
    </Dialog>
  );
}

/** Holds the query inside the portal, so that its field never gets a stale value. */
function TriggerSearch({
  excludedId,
  onInsert,
}: Omit<TriggerPickerDialogProps, "onClose">): ReactNode {
  const { t } = useTranslation("editor");
  const state = useLibrary((libraryState) => libraryState);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const triggers = useMemo(
    () => listInsertableTriggers(state, excludedId),
    [state, excludedId],
  );
  const results = useMemo(
    () => searchTriggers(triggers, deferredQuery),
    [triggers, deferredQuery],
  );

  const renderResult = ({ id, keyword }: Trigger): ReactNode => (
    <TouchableRipple
      key={id}
      borderless
      role="button"
      onPress={() =>
        onInsert({
          type: "trigger",
          reference: formatReference(keyword, state.prefix) ?? keyword,
        })
      }
      style={styles.result}
    >
      <View>
        <AppText variant="keyword" color="primary">
          {keyword}
        </AppText>
        <TemplateText
          variant="secondary"
          color="secondaryText"
          numberOfLines={1}
          template={resolveReference(state, keyword)?.text ?? ""}
        />
      </View>
    </TouchableRipple>
  );

  if (triggers.length === 0) {
    return (
      <EmptyState
        picture="lightning-bolt-outline"
        title={t("triggerPicker.emptyTitle")}
        message={t("triggerPicker.emptyMessage")}
      />
    );
  }
  return (
    <>
      <AppText color="secondaryText">{t("triggerPicker.description")}</AppText>
      <SearchField
        label={t("triggerPicker.search")}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.results}>
        {results.slice(0, MAX_RESULT_COUNT).map(renderResult)}
        {results.length === 0 && (
          <EmptyState
            picture="magnify"
            title={t("triggerPicker.noResultsTitle")}
            message={t("triggerPicker.noResultsMessage")}
          />
        )}
        {results.length > MAX_RESULT_COUNT && (
          <AppText color="secondaryText" style={styles.result}>
            {t("triggerPicker.more")}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the search field still while the results change.
  results: { minHeight: 260, marginHorizontal: -SPACING.sm },
  result: { padding: SPACING.sm, borderRadius: RADIUS.input },
});
