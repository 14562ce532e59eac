import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

import type { Settings } from "./settings";

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}
