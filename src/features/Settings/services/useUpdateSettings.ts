import { useServices } from "@/common/services/useServices";
import type { Settings } from "@/common/settings/settings";

/** Returns an event handler that stores `changes` and reports a failed write. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, feedback } = useServices();
  return (changes) => feedback.runAction(() => settings.update(changes));
}
