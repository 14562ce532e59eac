import type { ZodMiniType } from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createTaskQueue } from "@/common/utils/taskQueue";
import type { KeyValueStorage } from "@/platform/keyValueStorage";

export interface PersistedStore<State> {
  store: StoreApi<State>;
  load: () => Promise<void>;
  /** Publishes `changes` once they are stored; on failure the state is kept. */
  update: (changes: Partial<State>) => Promise<void>;
}

/** `schema` must give each field a fallback: parsing `{}` yields the defaults. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodMiniType<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => schema.parse({}));
  const enqueueTask = createTaskQueue();
  return {
    store,
    load: () =>
      enqueueTask(async () => {
        const json = await storage.getItem(key);
        store.setState(schema.parse(JSON.parse(json ?? "{}")));
      }),
    update: (changes) =>
      enqueueTask(async () => {
        await storage.setItem(
          key,
          JSON.stringify({ ...store.getState(), ...changes }),
        );
        store.setState(changes);
      }),
  };
}
