export interface HttpRequest {
  method: "GET" | "POST" | "DELETE";
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called as bytes move. `totalBytes` is 0 or less when it is unknown. */
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface FilePart {
  fieldName: string;
  uri: string;
}

/**
 * HTTP requests whose bodies stream from and to files. A call resolves for any
 * status, and rejects when the connection fails or `signal` aborts.
 */
export interface FileTransfer {
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
  /** Sends `parts` as `multipart/form-data`. */
  uploadFiles: (
    request: HttpRequest,
    parts: FilePart[],
  ) => Promise<HttpResponse>;
  /** Saves the body of a successful GET. The response's `body` is always empty. */
  downloadFile: (
    request: HttpRequest,
    destinationUri: string,
  ) => Promise<HttpResponse>;
}
