import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/common/components/Chip";
import { SPACING } from "@/common/theme/metrics";

import { NO_FILTER, type TriggerFilter } from "../../domain/filterTriggers";
import { useLibrary } from "../../services/useLibrary";

interface FilterChipsProps {
  filter: TriggerFilter;
  onChange: (filter: TriggerFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation(["triggerList", "triggers"]);
  const categories = useLibrary((state) => state.categories);
  const categoryOptions =
    categories.length > 0
      ? [...categories, { id: null, name: t("triggers:category.none") }]
      : [];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("filter.label")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t("filter.all")}
        selected={filter.type === "all"}
        onPress={() => onChange(NO_FILTER)}
      />
      <Chip
        icon="star"
        label={t("filter.favorites")}
        selected={filter.type === "favorites"}
        onPress={() => onChange({ type: "favorites" })}
      />
      {categoryOptions.map(({ id, name }) => (
        <Chip
          key={id ?? ""}
          label={name}
          selected={filter.type === "category" && filter.categoryId === id}
          onPress={() => onChange({ type: "category", categoryId: id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
