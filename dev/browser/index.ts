import "@expo/metro-runtime";

import { startApp } from "@/app/startApp";

import { buildTrigger, addTriggers } from "../testing/buildTrigger";
import { createBrowserPlatform } from "./browserPlatform";
import { loadSampleData } from "./sampleData";

const platform = createBrowserPlatform();
const runtime = startApp(platform);

runtime.store.subscribe(({ startup }) => {
  if (startup.status !== "ready") return;
  const { services } = startup;
  // Browser tests arrange their data through this handle.
  Object.assign(window, {
    longhand: {
      platform,
      services,
      buildTrigger,
      addTriggers,
      loadSampleData: () => loadSampleData(services, platform),
    },
  });
});
