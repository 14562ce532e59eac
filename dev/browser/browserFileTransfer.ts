import {
  requestText,
  sendXmlHttpRequest,
} from "@/platform/android/xmlHttpRequest";
import type { FileSystem } from "@/platform/fileSystem";
import type { FileTransfer } from "@/platform/fileTransfer";

/** Real requests, with bodies that pass through memory. */
export function createBrowserFileTransfer(
  fileSystem: FileSystem,
): FileTransfer {
  return {
    sendRequest: requestText,
    uploadFiles: async (request, parts) => {
      const form = new FormData();
      for (const { fieldName, uri } of parts) {
        const bytes = await fileSystem.readBytes(uri);
        form.append(fieldName, new Blob([bytes.slice()]));
      }
      return requestText(request, form);
    },
    downloadFile: async (request, destinationUri) => {
      const result = await sendXmlHttpRequest(request, {
        responseType: "arraybuffer",
      });
      if (result.status === 200) {
        const bytes = new Uint8Array(result.response as ArrayBuffer);
        await fileSystem.writeBytes(destinationUri, bytes);
      }
      return { status: result.status, body: "" };
    },
  };
}
