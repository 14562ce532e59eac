import { File } from "expo-file-system";

import type { FileTransfer } from "../fileTransfer";
import { requestText } from "./xmlHttpRequest";

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () =>
      reject(new Error("download was aborted")),
    );
  });
}

export function createAndroidFileTransfer(): FileTransfer {
  return {
    sendRequest: requestText,
    uploadFiles: (request, parts) => {
      const form = new FormData();
      for (const { fieldName, uri } of parts) {
        // React Native streams a part that has a `uri`; the DOM types lack it.
        const part = { uri, name: "part", type: "application/octet-stream" };
        form.append(fieldName, part as unknown as Blob);
      }
      return requestText(request, form);
    },
    downloadFile: async (request, destinationUri) => {
      const { url, headers, signal, onProgress } = request;
      const destination = new File(destinationUri);
      destination.parentDirectory.create({
        intermediates: true,
        idempotent: true,
      });
      try {
        const task = File.createDownloadTask(url, destination, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress(bytesWritten, totalBytes),
        });
        // The task never settles when it is canceled between two reads.
        await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
        return { status: 200, body: "" };
      } catch (error) {
        // expo-file-system reports a refusal only in the error's text.
        const status = /HTTP (\d{3})\b/.exec(String(error))?.[1];
        if (!status) throw error;
        return { status: Number(status), body: "" };
      }
    },
  };
}
