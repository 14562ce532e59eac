import { requireNativeModule } from "expo";
import { PermissionsAndroid, Platform } from "react-native";

import { createAndroidSystemAccess } from "./systemAccess";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

function createAdapter(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createAndroidSystemAccess();
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ["getStatus", []],
  ["openSettings", ["battery"]],
  ["listLaunchableApps", []],
  ["setWindowSecure", [true]],
])("forwards %s to the native module", async (name, parameters) => {
  const nativeFunction = jest.fn().mockResolvedValue("result");
  const adapter = createAdapter({ [name]: nativeFunction });

  await expect(adapter[name](...parameters)).resolves.toBe("result");
  expect(nativeFunction).toHaveBeenCalledWith(...parameters);
});

test("subscribes a listener to native status changes", () => {
  const addListener = jest.fn();
  const listener = jest.fn();

  createAdapter({ addListener }).onStatusChanged(listener);

  expect(addListener).toHaveBeenCalledWith("onStatusChanged", listener);
});

test("removes the status subscription on unsubscribe", () => {
  const remove = jest.fn();
  const adapter = createAdapter({ addListener: () => ({ remove }) });
  const unsubscribe = adapter.onStatusChanged(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

describe("requestNotificationPermission", () => {
  async function requestPermission({
    apiLevel = 33,
    isGranted = false,
    dialogResult = "granted",
  }) {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(isGranted);
    const request = jest
      .spyOn(PermissionsAndroid, "request")
      .mockResolvedValue(dialogResult);
    const openSettings = jest.fn();
    await createAdapter({ openSettings }).requestNotificationPermission();
    return { request, openSettings };
  }

  test("shows the system dialog from Android 13", async () => {
    const { request } = await requestPermission({ apiLevel: 33 });

    expect(request).toHaveBeenCalledWith(
      "android.permission.POST_NOTIFICATIONS",
    );
  });

  test.each(["granted", "denied"])(
    "opens no settings page after the answer %s",
    async (dialogResult) => {
      const { openSettings } = await requestPermission({ dialogResult });

      expect(openSettings).not.toHaveBeenCalled();
    },
  );

  test.each([
    ["Android has no such permission", { apiLevel: 32 }],
    ["the permission is already granted", { isGranted: true }],
    ["Android suppresses the dialog", { dialogResult: "never_ask_again" }],
  ])("opens the settings page when %s", async (_condition, options) => {
    const { openSettings } = await requestPermission(options);

    expect(openSettings).toHaveBeenCalledWith("notifications");
  });
});
