import { addBreadcrumb, flush, setExtra } from "@sentry/react-native";
import { sql } from "drizzle-orm";

import { createTestServices } from "../../../dev/testing/createTestServices";
import { createAndroidCrashReporter } from "./crashReporter";

const TYPED_TEXT = "meet me at the harbor";
const TRIGGER_CONTENT = "https://bank.example/iban-ES91:21:45";
const FILE_NAME = "divorce-papers.pdf";
const USER_TEXT_PATTERN = /harbor|iban|divorce/;
const HERMES_FRAMES = [
  "    at saveTrigger (address at index.android.bundle:1:902)",
  "    at apply (native)",
  "    at onPress (address at index.android.bundle:1:4410)",
].join("\n");

// Importing Sentry starts a 5-second interval, which would keep Jest from exiting.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers();
  const sentry = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return sentry;
});

// The real client and transport run; only `fetch` is replaced, so nothing is sent.
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
ErrorUtils.setGlobalHandler(jest.fn());

beforeEach(() => {
  fetchMock.mockReset();
  fetchMock.mockResolvedValue({ status: 200, headers: new Map() });
});

function createReporter() {
  return createAndroidCrashReporter({
    dsn: "http://key@127.0.0.1/1",
    appVersion: "1.2.3",
  });
}

function buildHermesError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return error;
}

async function readRequestBody() {
  await flush();
  expect(fetchMock).toHaveBeenCalledTimes(1);
  return fetchMock.mock.calls[0][1].body;
}

async function readSentEvent() {
  return JSON.parse((await readRequestBody()).split("\n").at(-1));
}

test("sends nothing without a DSN", async () => {
  createAndroidCrashReporter({
    dsn: undefined,
    appVersion: "1.2.3",
  }).reportError(new Error("failure"));

  await flush();

  expect(fetchMock).not.toHaveBeenCalled();
});

test("sends the error type, the stack and the versions, and no other field", async () => {
  createReporter().reportError(buildHermesError(TYPED_TEXT));

  const frame = {
    filename: "app:///index.android.bundle",
    lineno: 1,
    in_app: true,
  };
  expect(await readSentEvent()).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    level: "error",
    platform: "javascript",
    release: "app.longhand@1.2.3",
    environment: expect.any(String),
    sdk: expect.objectContaining({ version: expect.any(String) }),
    exception: {
      values: [
        {
          type: "TypeError",
          stacktrace: {
            frames: [
              { ...frame, function: "onPress", colno: 4411 },
              { ...frame, function: "saveTrigger", colno: 903 },
            ],
          },
        },
      ],
    },
  });
});

test.each([
  ["a message", new Error(`${TYPED_TEXT} ${TRIGGER_CONTENT} ${FILE_NAME}`)],
  [
    "message lines that look like frames",
    buildHermesError(
      `failure\n    at ${FILE_NAME} (address at index.android.bundle:1:7)\n${TRIGGER_CONTENT}`,
    ),
  ],
  [
    "a message that was replaced after the stack was captured",
    Object.assign(
      buildHermesError(
        `\n    at ${FILE_NAME} (address at index.android.bundle:1:7)`,
      ),
      { message: "replaced" },
    ),
  ],
  ["a cause", new Error("failure", { cause: new Error(TYPED_TEXT) })],
  ["a property", Object.assign(new Error("failure"), { uri: FILE_NAME })],
  ["an error's name", Object.assign(new Error("failure"), { name: FILE_NAME })],
  ["a thrown string", TYPED_TEXT],
  ["a thrown object", { name: FILE_NAME, [TYPED_TEXT]: TRIGGER_CONTENT }],
])("omits user text in %s", async (_description, error) => {
  createReporter().reportError(error);

  expect(await readRequestBody()).not.toMatch(USER_TEXT_PATTERN);
});

test("omits the parameters of a failed query", async () => {
  const { database } = await createTestServices();
  const text = `${TYPED_TEXT}\n${TRIGGER_CONTENT}\n    at ${FILE_NAME}:1:2`;
  const error = await database
    .runTransaction((transaction) =>
      transaction.select({ text: sql`${text}` }).from(sql`missing_table`),
    )
    .catch((queryError) => queryError);
  expect(error.stack).toContain(text);

  createReporter().reportError(error);

  expect(await readRequestBody()).not.toMatch(USER_TEXT_PATTERN);
});

test("omits breadcrumbs and scope data", async () => {
  const reporter = createReporter();
  addBreadcrumb({ message: TYPED_TEXT });
  setExtra("file", FILE_NAME);

  reporter.reportError(new Error("failure"));

  expect(await readRequestBody()).not.toMatch(USER_TEXT_PATTERN);
});

describe("an uncaught error", () => {
  beforeEach(async () => {
    createReporter();
    await ErrorUtils.getGlobalHandler()(buildHermesError(TYPED_TEXT), true);
  });

  test("is reported as fatal", async () => {
    expect(await readSentEvent()).toMatchObject({
      level: "fatal",
      exception: { values: [{ type: "TypeError" }] },
    });
  });

  test("omits user text", async () => {
    expect(await readRequestBody()).not.toMatch(USER_TEXT_PATTERN);
  });
});

test("drops an event without a retry when Sentry is unreachable", async () => {
  fetchMock.mockRejectedValue(new TypeError("Network request failed"));

  createReporter().reportError(new Error("failure"));
  await flush();

  expect(fetchMock).toHaveBeenCalledTimes(1);
});
