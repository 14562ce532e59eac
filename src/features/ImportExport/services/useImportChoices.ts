import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/common/services/useServices";
import { useIsPremium } from "@/features/Premium/services/useIsPremium";

import type { Conflict } from "../domain/buildPreview";
import { buildSelection } from "../domain/buildSelection";
import { createFreePlanRules, type FreePlanRules } from "../domain/freePlan";
import type {
  ConflictResolution,
  ImportedTrigger,
} from "../domain/importedTrigger";
import type { ImportSelection } from "../domain/planImport";
import type { FilePreview } from "./previewFile";

export interface ImportChoices {
  /** Null for a premium user, who imports every added trigger. */
  freeRules: FreePlanRules | null;
  selectedTriggers: ReadonlySet<ImportedTrigger>;
  toggleTrigger: (trigger: ImportedTrigger) => void;
  getResolution: (conflict: Conflict) => ConflictResolution;
  resolveConflicts: (
    conflicts: readonly Conflict[],
    resolution: ConflictResolution,
  ) => void;
  /** The triggers that would be added or changed. */
  triggerCount: number;
  getSelection: () => ImportSelection;
  openPaywall: () => void;
}

/** What the user has chosen to import from `preview`, within their plan. */
export function useImportChoices(preview: FilePreview): ImportChoices {
  const { t } = useTranslation("importExport");
  const { feedback } = useServices();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const freeRules = useMemo(
    () => (isPremium ? null : createFreePlanRules(preview)),
    [isPremium, preview],
  );
  const [checkedTriggers, setCheckedTriggers] =
    useState<ReadonlySet<ImportedTrigger>>();
  const [resolutions, setResolutions] = useState<
    ImportSelection["resolutions"]
  >(new Map());

  const selectedTriggers = useMemo(
    () =>
      freeRules
        ? (checkedTriggers ?? freeRules.defaultSelection)
        : new Set(preview.added),
    [freeRules, checkedTriggers, preview],
  );
  const getResolution = ({ imported }: Conflict): ConflictResolution =>
    resolutions.get(imported.normalizedKeyword) ?? "skip";
  const resolvedCount = preview.conflicts.filter(
    (conflict) => getResolution(conflict) !== "skip",
  ).length;

  const openPaywall = (): void =>
    navigation.navigate("Paywall", { reason: "import" });

  const toggleTrigger = (trigger: ImportedTrigger): void => {
    if (!freeRules) return;
    const { allowsTrigger, availableCount } = freeRules;
    const nextTriggers = new Set(selectedTriggers);
    if (nextTriggers.delete(trigger)) setCheckedTriggers(nextTriggers);
    else if (availableCount === 0 || !allowsTrigger(trigger)) openPaywall();
    else if (nextTriggers.size < availableCount)
      setCheckedTriggers(nextTriggers.add(trigger));
    else
      feedback.showMessage(t("preview.free.selectionFull"), {
        label: t("preview.free.upgrade"),
        onPress: openPaywall,
      });
  };

  const resolveConflicts: ImportChoices["resolveConflicts"] = (
    conflicts,
    resolution,
  ) => {
    const allowedConflicts = conflicts.filter(
      (conflict) => freeRules?.allowsResolution(conflict, resolution) ?? true,
    );
    const nextResolutions = new Map(resolutions);
    for (const { imported } of allowedConflicts)
      nextResolutions.set(imported.normalizedKeyword, resolution);
    setResolutions(nextResolutions);
    if (allowedConflicts.length === 0) openPaywall();
  };

  return {
    freeRules,
    selectedTriggers,
    toggleTrigger,
    getResolution,
    resolveConflicts,
    triggerCount: selectedTriggers.size + resolvedCount,
    getSelection: () => buildSelection(preview, selectedTriggers, resolutions),
    openPaywall,
  };
}
