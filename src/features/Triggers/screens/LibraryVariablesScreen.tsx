import { type ReactNode, useMemo } from "react";

import { useServices } from "@/common/services/useServices";
import { VariablesScreen } from "@/features/Templates/screens/VariablesScreen";

import { countVariableUsage } from "../domain/variableUsage";
import { saveLibraryVariable } from "../services/saveLibraryVariable";
import { useLibrary } from "../services/useLibrary";

/** Connects the Variables screen to the triggers, which Templates cannot import. */
export function LibraryVariablesScreen(): ReactNode {
  const services = useServices();
  const triggers = useLibrary((state) => state.triggers);
  const usageCounts = useMemo(
    () => countVariableUsage(triggers.values()),
    [triggers],
  );
  return (
    <VariablesScreen
      usageCounts={usageCounts}
      saveVariable={(variable) => saveLibraryVariable(services, variable)}
    />
  );
}
