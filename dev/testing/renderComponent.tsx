import { ModalLayer } from "@/common/components/ModalLayer";
import { FeedbackHost } from "@/common/feedback/FeedbackHost";
import { ServicesContext } from "@/common/services/useServices";
import { ThemeProvider } from "@/common/theme/ThemeProvider";
import { render } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import type { TestServices } from "./createTestServices";

/** Mounts `element` alone on `services`, with no navigator and no lock gate. */
export async function renderComponent(
  services: TestServices,
  element: ReactNode,
): Promise<void> {
  await render(
    <I18nextProvider i18n={services.i18n}>
      <ThemeProvider settings={services.settings}>
        <ServicesContext value={services}>
          <ModalLayer>
            {element}
            <FeedbackHost />
          </ModalLayer>
        </ServicesContext>
      </ThemeProvider>
    </I18nextProvider>,
  );
}
