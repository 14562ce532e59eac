import NetInfo from "@react-native-community/netinfo";
import { setStringAsync } from "expo-clipboard";
import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { setItemAsync } from "expo-secure-store";
import { AppState, BackHandler } from "react-native";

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

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-clipboard");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-linking");
jest.mock("expo-localization");
jest.mock("expo-secure-store");

it.each([
  ["active", true],
  ["background", false],
])("reports the app state %s as isForeground %s", (state, expected) => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  const listener = jest.fn();
  appLifecycle.onForegroundChanged(listener);
  addListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

it("consumes an intercepted Back press", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  backButton.interceptPresses(jest.fn());
  expect(addListener.mock.lastCall[1]()).toBe(true);
});

it("writes text to the clipboard", async () => {
  await clipboard.setText("Best regards");
  expect(setStringAsync).toHaveBeenCalledWith("Best regards");
});

it("reads the first locale and the 24-hour setting", () => {
  getLocales.mockReturnValue([
    { languageTag: "es-MX" },
    { languageTag: "en-US" },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  expect(getDeviceLocale()).toEqual({
    languageTag: "es-MX",
    uses24HourClock: true,
  });
});

it("plays a haptic effect through the view's feedback", () => {
  haptics.playEffect("dragStart");
  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(
    AndroidHaptics.Long_Press,
  );
});

it("lets the screen time out again on release", () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();
  const release = keepScreenOn();
  release();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it("delivers the launch URL to the first listener only", () => {
  Linking.getLinkingURL.mockReturnValue("longhand://try-it");
  Linking.clearInitialURL.mockImplementation(() =>
    Linking.getLinkingURL.mockReturnValue(null),
  );
  const listener = jest.fn();
  links.onUrlReceived(listener);
  links.onUrlReceived(listener);
  expect(listener.mock.calls).toEqual([["longhand://try-it"]]);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as isOnline %s", async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected });
  expect(await createNetworkState().isOnline()).toBe(expected);
});

it("writes a secret to the secure store", async () => {
  await secureStorage.setItem("recoveryCode", "ABCD");
  expect(setItemAsync).toHaveBeenCalledWith("recoveryCode", "ABCD");
});
