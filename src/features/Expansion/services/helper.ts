import { TRY_IT_URL } from "../domain/tryItUrl";
import { buildHelper } from "../domain/viewModels";
import {
  type CreatePresentation,
  type EngineServices,
  runHandler,
} from "./engineServices";

export interface Helper {
  /** Without `text`, a helper that is already open keeps what it holds. */
  openHelper: (text?: string) => Promise<void>;
  takeHelperText: () => string | null;
}

/** The floating field with a Copy button. The engine expands in it like in any other. */
export function createHelper(
  services: EngineServices,
  createPresentation: CreatePresentation,
): Helper {
  const { textExpander, clipboard } = services.platform;
  let openRequestId: number | null = null;
  let unshownText: string | null = null;

  const openHelper = async (text?: string): Promise<void> => {
    if (text === undefined && openRequestId !== null) return;
    const model = buildHelper(createPresentation(), text ?? "");
    if (await textExpander.showOverlay(model)) {
      openRequestId = model.requestId;
      return;
    }
    unshownText = text ?? null;
    await textExpander.openApp(TRY_IT_URL);
  };

  textExpander.addListener("onHelperRequested", () =>
    runHandler(services, openHelper),
  );
  textExpander.addListener("onOverlayAction", (action) =>
    runHandler(services, async () => {
      if (action.requestId !== openRequestId) return;
      // Copying nothing would only erase the clipboard.
      if (action.type === "confirm" && action.values[0])
        await clipboard.setText(action.values[0]);
      openRequestId = null;
      await textExpander.hideOverlay("helper");
    }),
  );

  return {
    openHelper,
    takeHelperText: () => {
      const text = unshownText;
      unshownText = null;
      return text;
    },
  };
}
