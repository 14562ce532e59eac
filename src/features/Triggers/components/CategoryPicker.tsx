import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RadioRow } from "@/common/components/RadioRow";
import { Row } from "@/common/components/Row";
import { Sheet } from "@/common/components/Sheet";

import { useLibrary } from "../services/useLibrary";
import { CategoryNameDialog } from "./CategoryNameDialog";

interface CategoryPickerProps {
  /** Null selects "No category"; undefined selects nothing. */
  selectedId?: string | null;
  onSelect: (categoryId: string | null) => void;
  onClose: () => void;
}

export function CategoryPicker({
  selectedId,
  onSelect,
  onClose,
}: CategoryPickerProps): ReactNode {
  const { t } = useTranslation("triggers");
  const categories = useLibrary((state) => state.categories);
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating)
    return <CategoryNameDialog onSaved={onSelect} onClose={onClose} />;

  return (
    <Sheet title={t("category.title")} onClose={onClose}>
      {[{ id: null, name: t("category.none") }, ...categories].map(
        ({ id, name }) => (
          <RadioRow
            key={id ?? ""}
            icon={id ? "tag-outline" : "tag-off-outline"}
            title={name}
            checked={id === selectedId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ),
      )}
      <Row
        icon="plus"
        title={t("category.create")}
        trailing={null}
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
