export interface CrashReporter {
  /** Never throws, and never transmits the error's message. */
  reportError: (error: unknown) => void;
}
