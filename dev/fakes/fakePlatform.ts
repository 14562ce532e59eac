import {
  createEventChannel,
  type EventChannel,
} from "@/common/utils/eventChannel";
import type { Clock } from "@/platform/clock";
import type { DeviceLocale } from "@/platform/deviceLocale";
import type { ExternalFile } from "@/platform/filePicker";
import type { FileSystem } from "@/platform/fileSystem";
import type { HapticEffect } from "@/platform/haptics";
import type { Platform } from "@/platform/platform";
import type { SharedContent } from "@/platform/shareReceiver";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createFakeArchiver } from "./fakeArchiver";
import { createFakeBilling, type FakeBilling } from "./fakeBilling";
import { createFakeFileTransfer } from "./fakeFileTransfer";
import { createFakeKeyValueStorage } from "./fakeKeyValueStorage";
import {
  createFakeSystemAccess,
  type FakeSystemAccess,
} from "./fakeSystemAccess";
import {
  createFakeTextExpander,
  type FakeTextExpander,
} from "./fakeTextExpander";
import { createLaunchChannel } from "./launchChannel";
import { NoOpAdBanner } from "./NoOpAdBanner";
import { webCryptography } from "./webCryptography";

interface FakeDeviceState {
  // What the device answers.
  locale: DeviceLocale;
  isOnline: boolean;
  biometrics: "unavailable" | "accepts" | "rejects";
  clipboardText: string;
  pickedFile: ExternalFile | null;
  // What the app last asked of it.
  exportedFile: ExternalFile | null;
  openedUrl: string | null;
  hapticEffect: HapticEffect | null;
  isScreenKeptOn: boolean;
  reportedErrors: unknown[];
}

/** The controls of the simulated device. */
interface FakeDevice {
  store: StoreApi<FakeDeviceState>;
  foregroundChanges: EventChannel<boolean>;
  shares: EventChannel<SharedContent>;
  incomingUrls: EventChannel<string>;
  /** Returns whether the app intercepted the press. */
  pressBack: () => boolean;
}

export interface FakePlatform extends Platform {
  device: FakeDevice;
  billing: FakeBilling;
  systemAccess: FakeSystemAccess;
  textExpander: FakeTextExpander;
}

interface FakePlatformOptions extends Pick<Platform, "openSqlConnection"> {
  clock: Clock;
  fileSystem: FileSystem;
}

const INITIAL_DEVICE_STATE: FakeDeviceState = {
  locale: { languageTag: "en-US", uses24HourClock: false },
  isOnline: true,
  biometrics: "accepts",
  clipboardText: "",
  pickedFile: null,
  exportedFile: null,
  openedUrl: null,
  hapticEffect: null,
  isScreenKeptOn: false,
  reportedErrors: [],
};

/** A freshly installed app on a simulated device. */
export function createFakePlatform({
  openSqlConnection,
  clock,
  fileSystem,
}: FakePlatformOptions): FakePlatform {
  const store = createStore<FakeDeviceState>(() => INITIAL_DEVICE_STATE);
  const foregroundChanges = createEventChannel<boolean>();
  const shares = createLaunchChannel<SharedContent>();
  const incomingUrls = createLaunchChannel<string>();
  const systemAccess = createFakeSystemAccess();
  let backListeners: (() => void)[] = [];

  return {
    device: {
      store,
      foregroundChanges,
      shares,
      incomingUrls,
      pressBack: () => {
        const listener = backListeners.at(-1);
        listener?.();
        return listener !== undefined;
      },
    },
    AdBanner: NoOpAdBanner,
    apiUrl: "http://127.0.0.1:8000",
    appLifecycle: { onForegroundChanged: foregroundChanges.subscribe },
    appVersion: "1.0.0",
    archiver: createFakeArchiver(fileSystem),
    backButton: {
      interceptPresses: (listener) => {
        backListeners.push(listener);
        return () => {
          backListeners = backListeners.filter((other) => other !== listener);
        };
      },
    },
    billing: createFakeBilling(),
    biometrics: {
      isAvailable: async () => store.getState().biometrics !== "unavailable",
      authenticate: async () => store.getState().biometrics === "accepts",
    },
    clipboard: {
      getText: async () => store.getState().clipboardText,
      setText: async (clipboardText) => store.setState({ clipboardText }),
    },
    clock,
    crashReporter: {
      reportError: (error) =>
        store.setState(({ reportedErrors }) => ({
          reportedErrors: [...reportedErrors, error],
        })),
    },
    cryptography: webCryptography,
    fileExporter: {
      shareFile: async (exportedFile) => store.setState({ exportedFile }),
      saveToDirectory: async (file) => {
        const exportedFile = {
          ...file,
          uri: `file:///downloads/${encodeURIComponent(file.name)}`,
        };
        await fileSystem.copyFile(file.uri, exportedFile.uri);
        store.setState({ exportedFile });
        return true;
      },
    },
    filePicker: { pickFile: async () => store.getState().pickedFile },
    fileSystem,
    fileTransfer: createFakeFileTransfer({ fileSystem, clock }),
    getDeviceLocale: () => store.getState().locale,
    haptics: { playEffect: (hapticEffect) => store.setState({ hapticEffect }) },
    isSystemDark: () => false,
    keepScreenOn: () => {
      store.setState({ isScreenKeptOn: true });
      return () => store.setState({ isScreenKeptOn: false });
    },
    keyValueStorage: createFakeKeyValueStorage(),
    links: {
      openUrl: async (openedUrl) => store.setState({ openedUrl }),
      onUrlReceived: incomingUrls.subscribe,
    },
    networkState: { isOnline: async () => store.getState().isOnline },
    openSqlConnection,
    secureStorage: createFakeKeyValueStorage(),
    shareReceiver: { onContentShared: shares.subscribe },
    systemAccess,
    textExpander: createFakeTextExpander({
      clock,
      systemAccess,
      onOpenApp: incomingUrls.emit,
    }),
    thumbnails: { getThumbnailUri: async (uri) => uri },
  };
}
