/** A file outside the app's storage, as a picker or another app describes it. */
export interface ExternalFile {
  uri: string;
  name: string;
  mimeType: string | null;
}

export interface FilePicker {
  /** Resolves to the original document, not a copy, or to null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<ExternalFile | null>;
}
