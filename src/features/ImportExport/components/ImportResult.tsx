import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Section } from "@/common/components/Section";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import type { SkippedSnippet } from "../domain/sourceFile";
import type { CompletedImport } from "../services/importService";
import { ActionBar } from "./ActionBar";
import { listStyles } from "./listStyles";
import { SkippedCard } from "./SkippedCard";

export interface ImportOutcome extends CompletedImport {
  omitted: readonly SkippedSnippet[];
}

interface ImportResultProps {
  outcome: ImportOutcome;
  onUndone: () => void;
}

export function ImportResult({
  outcome: { triggerCount, variableCount, undoImport, omitted },
  onUndone,
}: ImportResultProps): ReactNode {
  const { t, i18n } = useTranslation(["importExport", "common"]);
  const { feedback } = useServices();
  const navigation = useNavigation();
  const [isUndoing, setIsUndoing] = useState(false);

  const startUndo = (): void =>
    feedback.runAction(async () => {
      setIsUndoing(true);
      await undoImport().finally(() => setIsUndoing(false));
      feedback.showMessage(t("preview.result.undone"));
      onUndone();
    });

  const summary = (
    <EmptyState
      picture="check-bold"
      title={
        triggerCount > 0
          ? t("preview.result.triggers", { count: triggerCount })
          : t("preview.result.variables", { count: variableCount })
      }
      message={t("preview.result.ready")}
    />
  );
  const omittedHeader = (
    <View>
      {summary}
      <Section
        title={t("preview.result.omitted")}
        detail={omitted.length.toLocaleString(i18n.language)}
      >
        {null}
      </Section>
    </View>
  );

  return (
    <StackScreen title={t("preview.result.title")}>
      <FlatList
        data={omitted}
        renderItem={({ item }) => <SkippedCard snippet={item} />}
        ListHeaderComponent={omitted.length > 0 ? omittedHeader : undefined}
        ListEmptyComponent={summary}
        contentContainerStyle={listStyles.content}
      />
      <ActionBar>
        <Button
          label={t("common:done")}
          disabled={isUndoing}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Triggers" }, { pop: true })
          }
        />
        <Button
          variant="text"
          icon="undo"
          label={t("preview.result.undo")}
          loading={isUndoing}
          onPress={startUndo}
        />
      </ActionBar>
    </StackScreen>
  );
}
