import { Paths } from "expo-file-system";
import { ShareIntentModule } from "expo-share-intent";

import { createAndroidShareReceiver } from "./shareReceiver";

jest.mock("expo-share-intent", () => ({
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn() },
}));

const COPY_DIRECTORY = "expo-share-intent/123e4567-e89b-42d3-a456-426614174000";
const buildFile = (filePath) => ({
  contentUri: "content://documents/1",
  filePath,
  fileName: "CV #1.pdf",
  mimeType: "application/pdf",
});

const nativeListeners = {};

beforeEach(() => {
  ShareIntentModule.getShareIntent.mockReset();
  ShareIntentModule.addListener.mockImplementation(
    (name, nativeListener) => (nativeListeners[name] = nativeListener),
  );
});

function receiveLaunchShare(eventName, value) {
  ShareIntentModule.getShareIntent.mockImplementation(() =>
    nativeListeners[eventName]({ value }),
  );
  const listener = jest.fn();
  createAndroidShareReceiver().onContentShared(listener);
  return listener.mock.calls[0]?.[0];
}

it("delivers shared text", () => {
  expect(receiveLaunchShare("onChange", { text: "Order shipped" })).toEqual({
    kind: "text",
    text: "Order shipped",
  });
});

it("delivers the cached copy of a file as an encoded URI", () => {
  const files = [
    buildFile(`/data/user/0/app.longhand/cache/${COPY_DIRECTORY}/CV #1.pdf`),
  ];
  expect(receiveLaunchShare("onChange", { files }).files).toEqual([
    {
      uri: `${Paths.cache.uri}${COPY_DIRECTORY}/CV%20%231.pdf`,
      name: "CV #1.pdf",
      mimeType: "application/pdf",
    },
  ]);
});

it("delivers the content URI of a file that the library did not copy", () => {
  expect(
    receiveLaunchShare("onChange", { files: [buildFile(null)] }).files[0].uri,
  ).toBe("content://documents/1");
});

it("delivers the content URI of a cloud document, whose path is not a file", () => {
  const files = [buildFile("/document/acc=1;doc=7")];
  expect(receiveLaunchShare("onChange", { files }).files[0].uri).toBe(
    "content://documents/1",
  );
});

it("does not report a failed copy as a share of its own", () => {
  const message = "cannot retreive absoluteFilePath for content://documents/1";
  expect(receiveLaunchShare("onError", message)).toBeUndefined();
});

it("refuses a path into the app's own storage", () => {
  const filePath =
    "/data/user/0/app.longhand/cache/../files/SQLite/longhand.db";
  const files = [{ ...buildFile(filePath), contentUri: `file://${filePath}` }];
  expect(receiveLaunchShare("onChange", { files })).toEqual({
    kind: "unreadable",
  });
});

it("reports a native error as unreadable", () => {
  expect(receiveLaunchShare("onError", "Cannot get resolver")).toEqual({
    kind: "unreadable",
  });
});

it("delivers a share that preceded the subscription, once", () => {
  const receiver = createAndroidShareReceiver();
  const listener = jest.fn();
  nativeListeners.onChange({ value: { text: "Order shipped" } });
  const unsubscribe = receiver.onContentShared(listener);
  unsubscribe();
  receiver.onContentShared(listener);
  expect(listener.mock.calls).toEqual([
    [{ kind: "text", text: "Order shipped" }],
  ]);
});
