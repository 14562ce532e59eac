import type { ReactNode } from "react";

// TODO: not built yet.
export function TriggersScreen({
  reminder,
}: {
  reminder: ReactNode;
}): ReactNode {
  return reminder;
}
