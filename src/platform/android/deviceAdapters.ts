// The adapters that are one library call each.
import NetInfo from "@react-native-community/netinfo";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { AppState, BackHandler } from "react-native";

import type { AppLifecycle } from "../appLifecycle";
import type { BackButton } from "../backButton";
import type { Clipboard } from "../clipboard";
import type { DeviceLocale } from "../deviceLocale";
import type { HapticEffect, Haptics } from "../haptics";
import type { KeepScreenOn } from "../keepScreenOn";
import type { KeyValueStorage } from "../keyValueStorage";
import type { Links } from "../links";
import type { NetworkState } from "../networkState";

export const appLifecycle: AppLifecycle = {
  onForegroundChanged: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  interceptPresses: (listener) => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  setText: async (text) => {
    await setStringAsync(text);
  },
};

export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
  };
}

// These constants exist on API 29, and need no VIBRATE permission.
const HAPTIC_CONSTANTS: Record<HapticEffect, AndroidHaptics> = {
  dragStart: AndroidHaptics.Long_Press,
  delete: AndroidHaptics.Context_Click,
  reject: AndroidHaptics.Long_Press,
};

export const haptics: Haptics = {
  playEffect: (effect) =>
    void performAndroidHapticsAsync(HAPTIC_CONSTANTS[effect]),
};

// Both calls reject when the Activity is gone, and its window flag with it.
export const keepScreenOn: KeepScreenOn = () => {
  activateKeepAwakeAsync().catch(() => undefined);
  return () => void deactivateKeepAwake().catch(() => undefined);
};

export const links: Links = {
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  onUrlReceived: (listener) => {
    // The JS runtime outlives the Activity, so a delivered URL is cleared lest
    // the next Activity open it again.
    const deliverUrl = (url: string | null): void => {
      Linking.clearInitialURL();
      if (url) listener(url);
    };
    deliverUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener("url", ({ url }) =>
      deliverUrl(url),
    );
    return () => subscription.remove();
  },
};

// By default NetInfo polls a Google address to test reachability.
export function createNetworkState(): NetworkState {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
  };
}

export const secureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
