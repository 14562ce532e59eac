import { createContext } from "react";

/** True while the lock screen is up; whatever draws above it must hide. */
export const AppLockedContext = createContext(false);
