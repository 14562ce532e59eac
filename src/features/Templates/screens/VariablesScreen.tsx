import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { EmptyState } from "@/common/components/EmptyState";
import { Fab, FAB_CLEARANCE } from "@/common/components/Fab";
import { ScrollContent } from "@/common/components/ScrollContent";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";
import { normalizeKeyword } from "@/common/utils/text";

import { VariableDialog } from "../components/VariableDialog";
import { VariableRow } from "../components/VariableRow";
import type { Variable } from "../domain/variable";
import type { VariablesService } from "../services/variablesService";

interface VariablesScreenProps {
  /** The number of triggers that use each variable, by normalized name. */
  usageCounts: ReadonlyMap<string, number>;
  saveVariable: VariablesService["saveVariable"];
}

export function VariablesScreen({
  usageCounts,
  saveVariable,
}: VariablesScreenProps): ReactNode {
  const { t } = useTranslation(["templates", "common"]);
  const { variables: variablesService, feedback, platform } = useServices();
  const variables = useStore(
    variablesService.store,
    (state) => state.variables,
  );
  const [dialog, setDialog] = useState<{ variable?: Variable } | null>(null);
  const editedVariable = dialog?.variable;
  const openCreateDialog = (): void => setDialog({});
  const closeDialog = (): void => setDialog(null);
  const getUsageCount = ({ name }: Variable): number =>
    usageCounts.get(normalizeKeyword(name)) ?? 0;

  const deleteVariable = (variable: Variable): void =>
    feedback.runAction(async () => {
      const confirmed = await feedback.requestConfirmation({
        title: t("variables.deleteTitle", { name: variable.name }),
        message: t("variables.deleteMessage", {
          count: getUsageCount(variable),
        }),
        confirmLabel: t("common:delete"),
        destructive: true,
      });
      if (!confirmed) return;
      await variablesService.deleteVariable(variable.id);
      platform.haptics.playEffect("delete");
      closeDialog();
    });

  return (
    <StackScreen title={t("variables.title")}>
      {variables.length === 0 ? (
        <ScrollContent>
          <EmptyState
            picture="variable"
            title={t("variables.emptyTitle")}
            message={t("variables.description")}
          >
            <Button label={t("variables.create")} onPress={openCreateDialog} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <>
          <ScrollContent>
            <AppText color="secondaryText">{t("variables.listHint")}</AppText>
            <Card style={styles.list}>
              {variables.map((variable) => (
                <VariableRow
                  key={variable.id}
                  variable={variable}
                  value={t("variables.usageCount", {
                    count: getUsageCount(variable),
                  })}
                  onPress={() => setDialog({ variable })}
                />
              ))}
            </Card>
          </ScrollContent>
          <Fab
            extended
            icon="plus"
            label={t("variables.create")}
            onPress={openCreateDialog}
          />
        </>
      )}
      {dialog && (
        <VariableDialog
          variable={editedVariable}
          saveVariable={saveVariable}
          onSaved={closeDialog}
          onDelete={editedVariable && (() => deleteVariable(editedVariable))}
          onClose={closeDialog}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: FAB_CLEARANCE } });
