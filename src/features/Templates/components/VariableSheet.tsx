import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";
import { useServices } from "@/common/services/useServices";

import type { Variable } from "../domain/variable";
import type { TokenPickerProps } from "./tokenPickerProps";
import { VariableDialog } from "./VariableDialog";
import { VariableRow } from "./VariableRow";

export function VariableSheet({
  onInsert,
  onClose,
}: TokenPickerProps): ReactNode {
  const { t } = useTranslation("templates");
  const { store, saveVariable } = useServices().variables;
  const variables = useStore(store, (state) => state.variables);
  const [isCreating, setIsCreating] = useState(false);
  const insertVariable = ({ name }: Variable): void =>
    onInsert({ type: "variable", name });

  if (isCreating) {
    return (
      <VariableDialog
        saveVariable={saveVariable}
        onSaved={insertVariable}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t("variables.insertTitle")} onClose={onClose}>
      {variables.map((variable) => (
        <VariableRow
          key={variable.id}
          variable={variable}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => insertVariable(variable)}
        />
      ))}
      <Row
        icon="plus-circle-outline"
        title={t("variables.create")}
        description={
          variables.length === 0 ? t("variables.description") : undefined
        }
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
