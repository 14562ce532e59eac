import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { EmptyState } from "@/common/components/EmptyState";
import { Fab } from "@/common/components/Fab";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Row";
import { StackScreen } from "@/common/components/StackScreen";
import { useServices } from "@/common/services/useServices";

import { CategoryNameDialog } from "../components/CategoryNameDialog";
import { listStyles } from "../components/list/listStyles";
import { MenuSheet } from "../components/MenuSheet";
import { planCategoryDeletion } from "../domain/categories";
import type { LibraryState } from "../domain/libraryState";
import type { Category } from "../domain/models";
import { useLibrary } from "../services/useLibrary";

function countTriggersByCategory(
  triggers: LibraryState["triggers"],
): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { categoryId } of triggers.values())
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  return counts;
}

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation(["triggerList", "triggers", "common"]);
  const { library, feedback, platform } = useServices();
  const categories = useLibrary((state) => state.categories);
  const triggers = useLibrary((state) => state.triggers);
  const triggerCounts = useMemo(
    () => countTriggersByCategory(triggers),
    [triggers],
  );
  const [menuCategory, setMenuCategory] = useState<Category | null>(null);
  // Without `category`, the dialog creates one.
  const [dialog, setDialog] = useState<{ category?: Category } | null>(null);

  const deleteCategory = ({ id, name }: Category): void =>
    feedback.runAction(async () => {
      const count = triggerCounts.get(id) ?? 0;
      const confirmed = await feedback.requestConfirmation({
        title: t("categories.deleteTitle", { name }),
        message:
          count === 0
            ? t("categories.deleteEmptyMessage")
            : t("categories.deleteMessage", { count }),
        confirmLabel: t("common:delete"),
        destructive: true,
      });
      if (!confirmed) return;
      await library.commitChange((state) => planCategoryDeletion(state, id));
      platform.haptics.playEffect("delete");
    });

  return (
    <StackScreen title={t("menu.Categories")}>
      <ScrollView contentContainerStyle={listStyles.content}>
        {categories.length === 0 ? (
          <EmptyState
            picture="tag-multiple-outline"
            title={t("categories.emptyTitle")}
            message={t("categories.emptyMessage")}
          >
            <Button
              label={t("triggers:category.create")}
              onPress={() => setDialog({})}
            />
          </EmptyState>
        ) : (
          <Card>
            {categories.map((category) => (
              <Row
                key={category.id}
                icon="tag-outline"
                title={category.name}
                value={t("triggers:triggerCount", {
                  count: triggerCounts.get(category.id) ?? 0,
                })}
                trailing={<Icon name="dots-vertical" />}
                onPress={() => setMenuCategory(category)}
              />
            ))}
          </Card>
        )}
      </ScrollView>
      {categories.length > 0 && (
        <Fab
          extended
          icon="plus"
          label={t("triggers:category.create")}
          onPress={() => setDialog({})}
        />
      )}
      {menuCategory && (
        <MenuSheet
          title={menuCategory.name}
          items={[
            {
              icon: "pencil-outline",
              title: t("categories.rename"),
              onPress: () => setDialog({ category: menuCategory }),
            },
            {
              icon: "trash-can-outline",
              title: t("common:delete"),
              destructive: true,
              onPress: () => deleteCategory(menuCategory),
            },
          ]}
          onClose={() => setMenuCategory(null)}
        />
      )}
      {dialog && (
        <CategoryNameDialog
          category={dialog.category}
          onClose={() => setDialog(null)}
        />
      )}
    </StackScreen>
  );
}
