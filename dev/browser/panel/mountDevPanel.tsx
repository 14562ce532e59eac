import { AppProviders } from "@/app/AppProviders";
import { ServicesContext } from "@/common/services/useServices";
import { createRoot } from "react-dom/client";

import { DevPanel } from "./DevPanel";
import type { PreviewServices } from "./previewServices";

/** Mounts the simulated host app and the dev controls beside the app, in their own root. */
export function mountDevPanel(services: PreviewServices): void {
  const panel = Object.assign(document.createElement("div"), {
    id: "dev-panel",
  });
  const button = Object.assign(document.createElement("button"), {
    id: "dev-button",
    textContent: "Dev",
  });
  button.onclick = () => panel.classList.toggle("open");
  document.documentElement.append(panel, button);

  // A narrow window shows either the app or the panel.
  const { systemAccess, textExpander } = services.platform;
  systemAccess.store.subscribe(({ openedPage }, previousState) => {
    if (openedPage !== previousState.openedPage)
      panel.classList.toggle("open", openedPage !== null);
  });
  textExpander.store.subscribe(({ helperField }, previousState) => {
    if (helperField && !previousState.helperField) panel.classList.add("open");
  });

  createRoot(panel).render(
    <AppProviders shell={services}>
      <ServicesContext value={services}>
        <DevPanel showApp={() => panel.classList.remove("open")} />
      </ServicesContext>
    </AppProviders>,
  );
}
