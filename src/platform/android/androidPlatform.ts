import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Appearance } from "react-native";

import type { Platform } from "../platform";
import { UnavailableAdBanner } from "./adBanner";
import { parseApiUrl } from "./apiUrl";
import { createAndroidArchiver } from "./archiver";
import { createUnavailableBilling } from "./billing";
import { createAndroidBiometrics } from "./biometrics";
import { createAndroidClock } from "./clock";
import { createAndroidCrashReporter } from "./crashReporter";
import { createAndroidCryptography } from "./cryptography";
import {
  appLifecycle,
  backButton,
  clipboard,
  createNetworkState,
  getDeviceLocale,
  haptics,
  keepScreenOn,
  links,
  secureStorage,
} from "./deviceAdapters";
import { createAndroidFileExporter } from "./fileExporter";
import { createAndroidFilePicker } from "./filePicker";
import { createAndroidFileSystem } from "./fileSystem";
import { createAndroidFileTransfer } from "./fileTransfer";
import { createAndroidShareReceiver } from "./shareReceiver";
import { openSqlConnection } from "./sqlConnection";
import { createAndroidSystemAccess } from "./systemAccess";
import { createAndroidTextExpander } from "./textExpander";
import { createAndroidThumbnails } from "./thumbnails";

export function createAndroidPlatform(): Platform {
  const appVersion = Constants.expoConfig?.version ?? "unknown";
  return {
    AdBanner: UnavailableAdBanner,
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    appLifecycle,
    appVersion,
    archiver: createAndroidArchiver(),
    backButton,
    billing: createUnavailableBilling(),
    biometrics: createAndroidBiometrics(),
    clipboard,
    clock: createAndroidClock(),
    crashReporter: createAndroidCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      appVersion,
    }),
    cryptography: createAndroidCryptography(),
    fileExporter: createAndroidFileExporter(),
    filePicker: createAndroidFilePicker(),
    fileSystem: createAndroidFileSystem(),
    fileTransfer: createAndroidFileTransfer(),
    getDeviceLocale,
    haptics,
    isSystemDark: () => Appearance.getColorScheme() === "dark",
    keepScreenOn,
    keyValueStorage: AsyncStorage,
    links,
    networkState: createNetworkState(),
    openSqlConnection,
    secureStorage,
    shareReceiver: createAndroidShareReceiver(),
    systemAccess: createAndroidSystemAccess(),
    textExpander: createAndroidTextExpander(),
    thumbnails: createAndroidThumbnails(),
  };
}
