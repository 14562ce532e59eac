import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/common/services/useServices";
import type { Platform } from "@/platform/platform";

import {
  createServices,
  createShellServices,
  type ShellServices,
} from "./createServices";

type Startup =
  { status: "loading" | "failed" } | { status: "ready"; services: Services };

/** Lives as long as the JS runtime, which outlasts the Activity. */
export interface Runtime {
  shell: ShellServices;
  store: StoreApi<{ startup: Startup }>;
  /** Never rejects. Call it again to retry after a failure. */
  startServices: () => Promise<void>;
}

export function createRuntime(platform: Platform): Runtime {
  const shell = createShellServices(platform);
  const store = createStore<{ startup: Startup }>(() => ({
    startup: { status: "loading" },
  }));
  return {
    shell,
    store,
    startServices: async () => {
      store.setState({ startup: { status: "loading" } });
      try {
        store.setState({
          startup: { status: "ready", services: await createServices(shell) },
        });
      } catch (error) {
        platform.crashReporter.reportError(error);
        store.setState({ startup: { status: "failed" } });
      }
    },
  };
}
