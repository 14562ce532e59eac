import { useEffect } from "react";

import { useServices } from "@/common/services/useServices";

/** Delivers the text of a helper that could not be shown, also to a screen already open. */
export function useHelperText(onText: (text: string) => void): void {
  const { expansion, platform } = useServices();
  useEffect(() => {
    const deliverText = (): void => {
      const text = expansion.takeHelperText();
      if (text) onText(text);
    };
    deliverText();
    return platform.links.onUrlReceived(deliverText);
  }, [expansion, platform, onText]);
}
