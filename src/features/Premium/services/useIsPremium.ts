import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

export function useIsPremium(): boolean {
  return useStore(useServices().premium.store, (state) => state.premium);
}
