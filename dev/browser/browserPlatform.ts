import { createAndroidCryptography } from "@/platform/android/cryptography";
import { openSqlConnection } from "@/platform/android/sqlConnection";

import { createFakeAdBanner, type FakeAds } from "../fakes/FakeAdBanner";
import { createFakeFileSystem } from "../fakes/fakeFileSystem";
import { createFakePlatform, type FakePlatform } from "../fakes/fakePlatform";
import { type BrowserClock, createBrowserClock } from "./browserClock";
import {
  createBrowserFileExporter,
  createBrowserFilePicker,
} from "./browserFiles";
import { createBrowserFileTransfer } from "./browserFileTransfer";
import {
  createLocalStorage,
  indexedDbFileStore,
  persistFakeState,
} from "./browserStorage";
import { createBrowserThumbnails } from "./browserThumbnails";

export type BrowserPlatform = FakePlatform & {
  clock: BrowserClock;
  ads: FakeAds;
};

/** The fakes, with storage that survives a reload, real SQLite and the real server. */
export function createBrowserPlatform(): BrowserPlatform {
  const clock = createBrowserClock();
  const fileSystem = createFakeFileSystem(indexedDbFileStore);
  const platform = createFakePlatform({ openSqlConnection, clock, fileSystem });
  persistFakeState("status", platform.systemAccess.statusStore);
  persistFakeState("billing", platform.billing.store);

  const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: "numeric",
  }).resolvedOptions();
  platform.device.store.setState({
    locale: { languageTag: locale, uses24HourClock: !hour12 },
  });

  const ads = createFakeAdBanner();
  return {
    ...platform,
    ads,
    AdBanner: ads.AdBanner,
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? platform.apiUrl,
    clock,
    crashReporter: { reportError: console.error },
    cryptography: createAndroidCryptography(),
    fileExporter: createBrowserFileExporter(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    fileTransfer: createBrowserFileTransfer(fileSystem),
    isSystemDark: () => matchMedia("(prefers-color-scheme: dark)").matches,
    keyValueStorage: createLocalStorage("app"),
    secureStorage: createLocalStorage("secure"),
    thumbnails: createBrowserThumbnails(fileSystem),
  };
}
