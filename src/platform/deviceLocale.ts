export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  uses24HourClock: boolean;
}
