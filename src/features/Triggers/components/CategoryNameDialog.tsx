import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/common/components/FormDialog";
import { TextField } from "@/common/components/TextField";
import { useServices } from "@/common/services/useServices";
import { createId } from "@/common/utils/createId";

import {
  type CategoryError,
  MAX_CATEGORY_NAME_LENGTH,
  planCategorySave,
  validateCategoryName,
} from "../domain/categories";
import type { Category } from "../domain/models";

interface CategoryNameDialogProps {
  /** The category to rename; without it the dialog creates one. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategoryNameDialog({
  category,
  onSaved,
  onClose,
}: CategoryNameDialogProps): ReactNode {
  const { t } = useTranslation(["triggers", "common"]);
  const { library, feedback } = useServices();
  const [categoryId] = useState(() => category?.id ?? createId());
  const [name, setName] = useState(category?.name ?? "");
  const [error, setError] = useState<CategoryError | null>(null);

  const saveCategory = (): void =>
    feedback.runAction(async () => {
      const nameError = validateCategoryName(
        library.store.getState(),
        categoryId,
        name.trim(),
      );
      setError(nameError);
      if (nameError) return;
      await library.commitChange((state) =>
        planCategorySave(state, categoryId, name.trim()),
      );
      onSaved?.(categoryId);
      onClose();
    });

  return (
    <FormDialog
      title={t(category ? "category.rename" : "category.create")}
      submitLabel={t("common:save")}
      hasUnsavedChanges={name !== (category?.name ?? "")}
      onSubmit={saveCategory}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t("category.name")}
        defaultValue={name}
        error={
          error
            ? t(`category.errors.${error}`, {
                maxLength: MAX_CATEGORY_NAME_LENGTH,
              })
            : undefined
        }
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={saveCategory}
      />
    </FormDialog>
  );
}
