import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";

const ICONS = {
  search: "magnify",
  favorites: "star-outline",
  category: "tag-outline",
} as const;

interface NoResultsProps {
  cause: keyof typeof ICONS;
  onShowAll: () => void;
}

export function NoResults({ cause, onShowAll }: NoResultsProps): ReactNode {
  const { t } = useTranslation("triggerList");
  return (
    <EmptyState
      picture={ICONS[cause]}
      title={t(`noResults.${cause}.title`)}
      message={t(`noResults.${cause}.message`)}
    >
      <Button
        variant="tonal"
        label={t("noResults.showAll")}
        onPress={onShowAll}
      />
    </EmptyState>
  );
}
