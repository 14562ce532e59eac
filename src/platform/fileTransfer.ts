/** HTTP requests whose bodies stream from and to files. */
export type FileTransfer = Record<string, never>;
