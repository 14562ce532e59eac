import type { KeyValueStorage } from "@/platform/keyValueStorage";
import { del, get, keys, set } from "idb-keyval";
import type { StoreApi } from "zustand/vanilla";

import type { FileStore } from "../fakes/fakeFileSystem";

export const indexedDbFileStore: FileStore = {
  get,
  set,
  delete: del,
  keys: () => keys<string>(),
};

export function createLocalStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  };
}

/** Makes the state of a fake survive a reload, as a device's would. */
export function persistFakeState<State>(
  name: string,
  store: StoreApi<State>,
): void {
  const key = `device:${name}`;
  store.setState(
    JSON.parse(localStorage.getItem(key) ?? "{}") as Partial<State>,
  );
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}
