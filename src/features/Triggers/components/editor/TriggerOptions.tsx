import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { SwitchRow } from "@/common/components/SwitchRow";
import type { TextFieldHandle } from "@/common/components/TextField";

import type { TriggerDraft } from "../../domain/models";
import { useLibrary } from "../../services/useLibrary";
import { CategoryPicker } from "../CategoryPicker";
import { UsesSetting } from "./UsesSetting";

interface TriggerOptionsProps {
  draft: TriggerDraft;
  onChange: (fields: Partial<TriggerDraft>) => void;
  usesFieldRef: Ref<TextFieldHandle>;
}

export function TriggerOptions({
  draft,
  onChange,
  usesFieldRef,
}: TriggerOptionsProps): ReactNode {
  const { t } = useTranslation(["editor", "triggers"]);
  const category = useLibrary(({ categories }) =>
    categories.find(({ id }) => id === draft.categoryId),
  );
  const [isPickingCategory, setIsPickingCategory] = useState(false);

  return (
    <Card>
      <Row
        icon="tag-outline"
        title={t("triggers:category.title")}
        value={category ? undefined : t("trigger.noCategory")}
        badge={category && <Badge label={category.name} />}
        trailing={<Icon name="chevron-down" size={22} />}
        onPress={() => setIsPickingCategory(true)}
      />
      <SwitchRow
        icon="star-outline"
        title={t("trigger.favorite")}
        checked={draft.favorite}
        onChange={(favorite) => onChange({ favorite })}
      />
      <UsesSetting
        title={t("trigger.temporary")}
        description={t("trigger.temporaryDescription")}
        remainingUses={draft.remainingUses}
        onChange={(remainingUses) => onChange({ remainingUses })}
        fieldRef={usesFieldRef}
      />
      {isPickingCategory && (
        <CategoryPicker
          selectedId={category?.id ?? null}
          onSelect={(categoryId) => onChange({ categoryId })}
          onClose={() => setIsPickingCategory(false)}
        />
      )}
    </Card>
  );
}
