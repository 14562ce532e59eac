import { File } from "expo-file-system";

import { createAndroidFileTransfer } from "./fileTransfer";

jest.mock("expo-file-system", () => ({
  File: class {
    static createDownloadTask = jest.fn();
    parentDirectory = { create: jest.fn() };
    constructor(uri) {
      this.uri = uri;
    }
  },
}));

const PART = { fieldName: "data.json", uri: "file:///cache/data.json" };
const DESTINATION_URI = "file:///cache/backup.zip";
const fileTransfer = createAndroidFileTransfer();
let xmlHttpRequest;

function buildRequest(overrides) {
  return {
    method: "POST",
    url: "https://backup.example/backups",
    headers: { Authorization: "Bearer token" },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => {
  xmlHttpRequest = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => xmlHttpRequest.onabort(),
  };
  global.XMLHttpRequest = jest.fn(() => xmlHttpRequest);
  global.FormData = require("react-native/Libraries/Network/FormData").default;
});

describe("sendRequest", () => {
  test("sends the headers", () => {
    fileTransfer.sendRequest(buildRequest());

    expect(xmlHttpRequest.setRequestHeader).toHaveBeenCalledWith(
      "Authorization",
      "Bearer token",
    );
  });

  test("resolves to the status and body of a refusal", async () => {
    const response = fileTransfer.sendRequest(buildRequest());
    Object.assign(xmlHttpRequest, { status: 403, responseText: "{}" }).onload();

    expect(await response).toEqual({ status: 403, body: "{}" });
  });

  test.each(["onerror", "ontimeout"])("rejects on %s", async (handler) => {
    const response = fileTransfer.sendRequest(buildRequest());
    xmlHttpRequest[handler]();

    await expect(response).rejects.toThrow("POST request");
  });

  test("rejects when signal aborts", async () => {
    const controller = new AbortController();
    const response = fileTransfer.sendRequest(
      buildRequest({ signal: controller.signal }),
    );
    controller.abort();

    await expect(response).rejects.toThrow("aborted");
  });
});

describe("uploadFiles", () => {
  test("sends each file as a uri part", () => {
    fileTransfer.uploadFiles(buildRequest(), [PART]);

    const [form] = xmlHttpRequest.send.mock.lastCall;
    expect(form.getParts()).toMatchObject([PART]);
  });

  test("reports upload progress", () => {
    const request = buildRequest();
    fileTransfer.uploadFiles(request, [PART]);
    xmlHttpRequest.upload.onprogress({ loaded: 1, total: 4 });

    expect(request.onProgress).toHaveBeenCalledWith(1, 4);
  });
});

describe("downloadFile", () => {
  function mockDownload(download) {
    File.createDownloadTask.mockImplementation((_url, _file, options) => ({
      downloadAsync: async () => download(options),
    }));
  }

  test("downloads to destinationUri with the headers and the signal", async () => {
    mockDownload(() => undefined);
    const request = buildRequest();
    await fileTransfer.downloadFile(request, DESTINATION_URI);

    expect(File.createDownloadTask.mock.lastCall).toMatchObject([
      request.url,
      { uri: DESTINATION_URI },
      { headers: request.headers, signal: request.signal },
    ]);
  });

  test("reports download progress", async () => {
    mockDownload(({ onProgress }) =>
      onProgress({ bytesWritten: 1, totalBytes: 4 }),
    );
    const request = buildRequest();
    await fileTransfer.downloadFile(request, DESTINATION_URI);

    expect(request.onProgress).toHaveBeenCalledWith(1, 4);
  });

  test("reads the status of a refusal from the error's text", async () => {
    mockDownload(() => {
      throw new Error("Unable to download a file: HTTP 404");
    });

    expect(
      await fileTransfer.downloadFile(buildRequest(), DESTINATION_URI),
    ).toEqual({ status: 404, body: "" });
  });

  test("rejects when signal aborts, even if the task never settles", async () => {
    mockDownload(() => new Promise(() => undefined));
    const controller = new AbortController();
    const response = fileTransfer.downloadFile(
      buildRequest({ signal: controller.signal }),
      DESTINATION_URI,
    );
    controller.abort();

    await expect(response).rejects.toThrow("aborted");
  });

  test("rejects when the connection fails", async () => {
    mockDownload(() => {
      throw new Error("Unable to resolve host");
    });

    await expect(
      fileTransfer.downloadFile(buildRequest(), DESTINATION_URI),
    ).rejects.toThrow("resolve host");
  });
});
