import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

import type { RenderContext } from "../domain/renderTemplate";

/** What an expansion would use at this moment, with no prompt answered. */
export function useRenderContext(): RenderContext {
  const { platform, variables } = useServices();
  // Renders the caller again when `findVariableValue` has new results.
  useStore(variables.store);
  return {
    answers: new Map(),
    findVariableValue: variables.findVariableValue,
    timestamp: platform.clock.getCurrentTime(),
    locale: platform.getDeviceLocale(),
  };
}
