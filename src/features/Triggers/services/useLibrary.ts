import { useStore } from "zustand";

import { useServices } from "@/common/services/useServices";

import type { LibraryState } from "../domain/libraryState";

export function useLibrary<Value>(
  selector: (state: LibraryState) => Value,
): Value {
  return useStore(useServices().library.store, selector);
}
