export interface Biometrics {
  /** Whether the device has a sensor with an enrolled fingerprint or face. */
  isAvailable: () => Promise<boolean>;
  authenticate: (prompt: {
    title: string;
    cancelLabel: string;
  }) => Promise<boolean>;
}
