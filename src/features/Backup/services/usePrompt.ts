import { useEffect, useRef, useState } from "react";

interface OpenPrompt<Details> {
  details: Details;
  resolve: (confirmed: boolean) => void;
}

/**
 * Lets asynchronous work wait for a dialog that the caller renders from the
 * first item. Unmounting declines, so that the work never waits forever.
 */
export function usePrompt<Details>(): [
  OpenPrompt<Details> | null,
  (details: Details) => Promise<boolean>,
] {
  const [prompt, setPrompt] = useState<OpenPrompt<Details> | null>(null);
  const lifetime = useRef<AbortSignal>(null);
  useEffect(() => {
    const controller = new AbortController();
    lifetime.current = controller.signal;
    return () => controller.abort();
  }, []);

  const openPrompt = (details: Details): Promise<boolean> =>
    new Promise<boolean>((resolve) => {
      if (lifetime.current?.aborted) resolve(false);
      lifetime.current?.addEventListener("abort", () => resolve(false));
      setPrompt({ details, resolve });
    }).finally(() => setPrompt(null));

  return [prompt, openPrompt];
}
