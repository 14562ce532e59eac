import type { HttpRequest, HttpResponse } from "../fileTransfer";

interface XmlHttpOptions {
  body?: FormData;
  responseType?: "text" | "arraybuffer";
}

/** Unlike `fetch`, streams a form's file parts and reports upload progress. */
export function sendXmlHttpRequest(
  { method, url, headers, signal, onProgress }: HttpRequest,
  { body, responseType = "text" }: XmlHttpOptions = {},
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);

    const progressSource = body ? request.upload : request;
    progressSource.onprogress = ({ loaded, total }) =>
      onProgress(loaded, total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error(`${method} request failed`));
    // React Native reports a socket timeout here, even with no `timeout` set.
    request.ontimeout = () => reject(new Error(`${method} request timed out`));
    request.onabort = () => reject(new Error(`${method} request was aborted`));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

export async function requestText(
  request: HttpRequest,
  body?: FormData,
): Promise<HttpResponse> {
  const { status, responseText } = await sendXmlHttpRequest(request, { body });
  return { status, body: responseText };
}
