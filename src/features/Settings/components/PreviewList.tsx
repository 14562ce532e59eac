import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";

interface PreviewListProps<Item> {
  items: readonly Item[];
  maxRowCount: number;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** A card with the first items of a list, and the count of the rest. */
export function PreviewList<Item>({
  items,
  maxRowCount,
  renderItem,
}: PreviewListProps<Item>): ReactNode {
  const { t } = useTranslation("settings");
  const remainingCount = items.length - maxRowCount;
  return (
    <Card padded>
      {items.slice(0, maxRowCount).map(renderItem)}
      {remainingCount > 0 && (
        <AppText variant="secondary" color="secondaryText">
          {t("prefix.remaining", { remainingCount })}
        </AppText>
      )}
    </Card>
  );
}
