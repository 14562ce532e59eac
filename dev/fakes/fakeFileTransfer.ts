import type { Clock } from "@/platform/clock";
import type { FileSystem } from "@/platform/fileSystem";
import type { FileTransfer, HttpRequest } from "@/platform/fileTransfer";
import { strFromU8 } from "fflate";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  buildRefusal,
  createFakeBackupServer,
  type FakeBackupServer,
  type FakeResponse,
  type Refusal,
  type UploadedParts,
} from "./fakeBackupServer";

const CHUNK_COUNT = 4;

interface FakeNetworkState {
  /** The pause before each quarter of a transfer. */
  chunkDelayMs: number;
  /** `disconnect` drops the connection halfway; an error code is a refusal. */
  failure: "disconnect" | Refusal | null;
}

export interface FakeFileTransfer extends FileTransfer {
  store: StoreApi<FakeNetworkState>;
  server: FakeBackupServer;
}

interface FakeFileTransferOptions {
  fileSystem: FileSystem;
  clock: Clock;
  /** Pass another device's server to share its backups. */
  server?: FakeBackupServer;
}

/** Sends every request to an in-memory backup server. */
export function createFakeFileTransfer({
  fileSystem,
  clock,
  server = createFakeBackupServer(clock),
}: FakeFileTransferOptions): FakeFileTransfer {
  const store = createStore<FakeNetworkState>(() => ({
    chunkDelayMs: 0,
    failure: null,
  }));

  const waitForChunk = (delayMs: number, signal: AbortSignal): Promise<void> =>
    new Promise((resolve) => {
      signal.addEventListener("abort", () => resolve());
      void clock.waitForDelay(delayMs).then(resolve);
    });

  const exchangeMessages = async (
    request: HttpRequest,
    parts: UploadedParts = {},
  ): Promise<FakeResponse> => {
    const { chunkDelayMs, failure } = store.getState();
    for (let chunkCount = 1; chunkCount <= CHUNK_COUNT; chunkCount += 1) {
      if (chunkDelayMs > 0) await waitForChunk(chunkDelayMs, request.signal);
      if (request.signal.aborted) throw new Error("request was aborted");
      if (failure === "disconnect" && chunkCount > CHUNK_COUNT / 2)
        throw new Error("connection was reset");
      request.onProgress(chunkCount, CHUNK_COUNT);
    }
    return failure && failure !== "disconnect"
      ? buildRefusal(failure)
      : server.handleRequest(request, parts);
  };

  return {
    store,
    server,
    sendRequest: async (request) => {
      const { status, bytes } = await exchangeMessages(request);
      return { status, body: strFromU8(bytes) };
    },
    uploadFiles: async (request, fileParts) => {
      const parts: UploadedParts = {};
      for (const { fieldName, uri } of fileParts)
        parts[fieldName] = await fileSystem.readBytes(uri);
      const { status, bytes } = await exchangeMessages(request, parts);
      return { status, body: strFromU8(bytes) };
    },
    downloadFile: async (request, destinationUri) => {
      const { status, bytes } = await exchangeMessages(request);
      if (status === 200) await fileSystem.writeBytes(destinationUri, bytes);
      return { status, body: "" };
    },
  };
}
