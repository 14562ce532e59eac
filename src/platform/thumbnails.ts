export interface Thumbnails {
  /**
   * Resolves to an image URI for an image file or the first page of a PDF, or
   * to null when the file is protected or damaged.
   */
  getThumbnailUri: (
    uri: string,
    kind: "image" | "pdf",
  ) => Promise<string | null>;
}
