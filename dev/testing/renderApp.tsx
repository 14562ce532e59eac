import { Root } from "@/app/Root";
import type { Runtime } from "@/app/runtime";
import { render } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";

import type { TestServices } from "./createTestServices";

/** Mounts the whole app on `services`, at its first screen. */
export async function renderApp(services: TestServices): Promise<void> {
  const store: Runtime["store"] = createStore(() => ({
    startup: { status: "ready", services },
  }));
  await render(
    <Root
      runtime={{ shell: services, store, startServices: async () => undefined }}
    />,
  );
}
