import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

import type { Platform } from "@/platform/platform";

import { createRuntime, type Runtime } from "./runtime";

export function startApp(platform: Platform): Runtime {
  const runtime = createRuntime(platform);
  void runtime.startServices();

  // The accessibility service starts this bundle with no Activity. Loading the
  // root lazily keeps it from evaluating any screen.
  const Root = lazy(async () => ({ default: (await import("./Root")).Root }));
  registerRootComponent(() => (
    <Suspense>
      <Root runtime={runtime} />
    </Suspense>
  ));
  return runtime;
}
