import "@expo/metro-runtime";

import { startApp } from "@/app/startApp";

import { addTriggers, buildTrigger } from "../testing/buildTrigger";
import { createBrowserPlatform } from "./browserPlatform";
import { mountDevPanel } from "./panel/mountDevPanel";
import { loadSampleData } from "./sampleData";

const platform = createBrowserPlatform();
const runtime = startApp(platform);

// Escape stands in for Android's Back.
document.addEventListener(
  "keydown",
  ({ key }) => {
    if (key === "Escape") platform.device.pressBack();
  },
  { capture: true },
);

document.addEventListener("visibilitychange", () =>
  platform.device.foregroundChanges.emit(!document.hidden),
);

runtime.store.subscribe(({ startup }) => {
  if (startup.status !== "ready") return;
  const services = { ...startup.services, platform };
  mountDevPanel(services);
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
