import { requireNativeModule } from "expo";

import { createAndroidTextExpander } from "./textExpander";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

function createAdapter(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createAndroidTextExpander();
}

test("loads the native module named TextExpander", () => {
  createAdapter({});

  expect(requireNativeModule).toHaveBeenLastCalledWith("TextExpander");
});

test.each([
  ["configureService", { enabled: true }],
  ["readField", 7],
  ["applyEdit", { fieldId: 7 }],
  ["focusField", 7],
  ["showOverlay", { kind: "list" }],
  ["hideOverlay", "list"],
  ["showNotification", { kind: "picker" }],
  ["cancelNotification", "picker"],
  ["shareFile", { requestId: 3 }],
  ["openApp", "longhand://try-it"],
])("forwards %s to the native module", async (name, argument) => {
  const nativeFunction = jest.fn().mockResolvedValue("result");
  const adapter = createAdapter({ [name]: nativeFunction });

  await expect(adapter[name](argument)).resolves.toBe("result");
  expect(nativeFunction).toHaveBeenCalledWith(argument);
});

test("subscribes a listener to the named native event", () => {
  const addListener = jest.fn();
  const listener = jest.fn();

  createAdapter({ addListener }).addListener("onFieldLost", listener);

  expect(addListener).toHaveBeenCalledWith("onFieldLost", listener);
});

test("removes the native subscription on unsubscribe", () => {
  const remove = jest.fn();
  const adapter = createAdapter({ addListener: () => ({ remove }) });
  const unsubscribe = adapter.addListener("onFieldLost", jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
