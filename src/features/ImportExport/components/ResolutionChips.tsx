import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/common/components/Chip";
import { SPACING } from "@/common/theme/metrics";

import type { Conflict } from "../domain/buildPreview";
import type { ConflictResolution } from "../domain/importedTrigger";
import type { ImportChoices } from "../services/useImportChoices";

const RESOLUTIONS: ConflictResolution[] = ["skip", "replace", "append"];

interface ResolutionChipsProps {
  label: string;
  /** A press resolves all of them. */
  conflicts: readonly Conflict[];
  choices: ImportChoices;
}

export function ResolutionChips({
  label,
  conflicts,
  choices: { freeRules, getResolution, resolveConflicts },
}: ResolutionChipsProps): ReactNode {
  const { t } = useTranslation("importExport");
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {RESOLUTIONS.map((resolution) => {
        const isAllowed = conflicts.some(
          (conflict) =>
            freeRules?.allowsResolution(conflict, resolution) ?? true,
        );
        return (
          <Chip
            key={resolution}
            label={t(`preview.conflict.${resolution}`)}
            trailingIcon={isAllowed ? undefined : "lock"}
            selected={conflicts.every(
              (conflict) => getResolution(conflict) === resolution,
            )}
            onPress={() => resolveConflicts(conflicts, resolution)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginVertical: -SPACING.xs,
  },
});
