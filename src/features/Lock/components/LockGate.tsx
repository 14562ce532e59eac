import type { ReactNode } from "react";

// TODO: not built yet.
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
